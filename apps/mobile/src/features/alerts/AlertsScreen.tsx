import type { ReactElement } from 'react';
import { TabScreen } from '../../components/TabScreen';

export function AlertsScreen(): ReactElement {
  return <TabScreen title="Alerts" />;
}
