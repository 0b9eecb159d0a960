import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function DaysOffScreen(): ReactElement {
  return <StackScreen title="Days off" />;
}
