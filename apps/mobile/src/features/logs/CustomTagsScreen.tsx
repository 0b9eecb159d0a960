import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function CustomTagsScreen(): ReactElement {
  return <StackScreen title="Your own tags" />;
}
