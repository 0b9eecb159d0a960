import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function SettingsScreen(): ReactElement {
  return <StackScreen title="Settings" />;
}
