import type { ReactElement } from 'react';
import { TabScreen } from '../../components/TabScreen';

export function DashboardScreen(): ReactElement {
  return <TabScreen title="Dashboard" />;
}
