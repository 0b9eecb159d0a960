import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function DisplaySettingsScreen(): ReactElement {
  return <StackScreen title="How the app looks" />;
}
