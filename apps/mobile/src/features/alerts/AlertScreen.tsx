import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function AlertScreen(): ReactElement {
  return <StackScreen title="Alert" />;
}
