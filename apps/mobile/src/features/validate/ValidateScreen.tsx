import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function ValidateScreen(): ReactElement {
  return <StackScreen title="Ask a parent to check" />;
}
