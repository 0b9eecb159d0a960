import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function TomorrowScreen(): ReactElement {
  return <StackScreen title="Tomorrow" />;
}
