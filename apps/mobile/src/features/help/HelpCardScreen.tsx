import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function HelpCardScreen(): ReactElement {
  return <StackScreen title="My help card" />;
}
