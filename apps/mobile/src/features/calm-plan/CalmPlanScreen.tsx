import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function CalmPlanScreen(): ReactElement {
  return <StackScreen title="My calm plan" />;
}
