import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function TaskScreen(): ReactElement {
  return <StackScreen title="Task" />;
}
