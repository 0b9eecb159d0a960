import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function LogsScreen(): ReactElement {
  return <StackScreen title="Logs" />;
}
