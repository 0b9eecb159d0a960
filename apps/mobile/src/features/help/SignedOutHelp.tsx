import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function SignedOutHelp(): ReactElement {
  return <StackScreen title="Help" />;
}
