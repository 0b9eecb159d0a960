import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function RewardsScreen(): ReactElement {
  return <StackScreen title="Rewards" />;
}
