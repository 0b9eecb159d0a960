import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function PlacesScreen(): ReactElement {
  return <StackScreen title="Places" />;
}
