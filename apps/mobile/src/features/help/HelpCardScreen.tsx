import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { getDisplayedHelpCard } from '@daily-routine/domain/help-card/displayed-card';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import type { ReactElement } from 'react';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { StackScreen } from '../../components/StackScreen';
import { useKeepAwake } from '../../components/use-keep-awake';
import { HelpCardView } from '../support-plan/HelpCardView';
import { FirstContactButton } from './calls/FirstContactButton';

interface HelpCardLayoutProps {
  state: HouseholdState;
  onBack?: () => void;
}

/** Takes `state` as a prop, so that it also works after the session has ended. */
export function HelpCardLayout({ state, onBack }: HelpCardLayoutProps): ReactElement {
  useKeepAwake();
  const card = getDisplayedHelpCard(state);
  const spokenText = [card.headline, ...card.lines.map(({ text }) => text)].join('\n');
  return (
    <StackScreen
      title="My help card"
      action={<ReadAloudButton text={spokenText} />}
      footer={<FirstContactButton state={state} />}
      onBack={onBack}
    >
      <HelpCardView card={card} />
    </StackScreen>
  );
}

export function HelpCardScreen(): ReactElement {
  return <HelpCardLayout state={useHouseholdState()} />;
}
