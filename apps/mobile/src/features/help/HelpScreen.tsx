import type { ReactElement } from 'react';
import { TabScreen } from '../../components/TabScreen';

export function HelpScreen(): ReactElement {
  return <TabScreen title="Help" />;
}
