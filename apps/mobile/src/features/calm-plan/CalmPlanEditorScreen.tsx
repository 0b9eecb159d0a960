import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function CalmPlanEditorScreen(): ReactElement {
  return <StackScreen title="Calm plan" />;
}
