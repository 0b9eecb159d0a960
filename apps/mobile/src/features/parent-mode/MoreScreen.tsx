import type { ReactElement } from 'react';
import { TabScreen } from '../../components/TabScreen';

export function MoreScreen(): ReactElement {
  return <TabScreen title="More" />;
}
