import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function CredentialsScreen(): ReactElement {
  return <StackScreen title="PIN and card" />;
}
