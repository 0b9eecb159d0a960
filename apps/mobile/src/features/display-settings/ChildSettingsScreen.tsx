import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function ChildSettingsScreen(): ReactElement {
  return <StackScreen title="Settings" />;
}
