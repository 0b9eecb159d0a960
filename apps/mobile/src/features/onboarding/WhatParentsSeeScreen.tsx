import type { ReactElement } from 'react';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { SectionHeader } from '../../components/SectionHeader';
import { StackScreen } from '../../components/StackScreen';
import { useParentsText } from '../help/use-parents-text';
import { FactList } from './FactList';
import { formatSpokenFacts, hiddenFacts, visibleFacts } from './facts';

export function WhatParentsSeeScreen(): ReactElement {
  const parentsText = useParentsText();
  const visibleTitle = `What ${parentsText} can see`;
  const hiddenTitle = `What ${parentsText} cannot see`;
  const spokenText = `${formatSpokenFacts(visibleTitle, visibleFacts)} ${formatSpokenFacts(hiddenTitle, hiddenFacts)}`;

  return (
    <StackScreen title="What parents can see" action={<ReadAloudButton text={spokenText} />}>
      <SectionHeader icon="eye" title={visibleTitle} />
      <FactList facts={visibleFacts} />
      <SectionHeader icon="eye-slash" title={hiddenTitle} />
      <FactList facts={hiddenFacts} />
    </StackScreen>
  );
}
