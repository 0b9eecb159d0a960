import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function SupportPlanScreen(): ReactElement {
  return <StackScreen title="Support plan" />;
}
