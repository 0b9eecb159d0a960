import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function ParentUnlockScreen(): ReactElement {
  return <StackScreen title="Parent mode" />;
}
