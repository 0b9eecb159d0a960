import type { ReactElement } from 'react';
import { TabScreen } from '../../components/TabScreen';

export function TodayScreen(): ReactElement {
  return <TabScreen title="Today" />;
}
