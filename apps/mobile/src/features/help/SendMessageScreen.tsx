import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function SendMessageScreen(): ReactElement {
  return <StackScreen title="Send a message" />;
}
