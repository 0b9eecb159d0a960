import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function GetMeHomeScreen(): ReactElement {
  return <StackScreen title="Get me home" />;
}
