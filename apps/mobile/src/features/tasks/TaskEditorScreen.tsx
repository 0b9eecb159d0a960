import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function TaskEditorScreen(): ReactElement {
  return <StackScreen title="Edit task" />;
}
