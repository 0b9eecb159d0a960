import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function LocationPermissionScreen(): ReactElement {
  return <StackScreen title="Location" />;
}
