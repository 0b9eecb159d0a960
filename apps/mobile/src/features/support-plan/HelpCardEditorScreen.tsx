import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function HelpCardEditorScreen(): ReactElement {
  return <StackScreen title="Help card" />;
}
