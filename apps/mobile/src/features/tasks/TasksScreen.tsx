import type { ReactElement } from 'react';
import { TabScreen } from '../../components/TabScreen';

export function TasksScreen(): ReactElement {
  return <TabScreen title="Tasks" />;
}
