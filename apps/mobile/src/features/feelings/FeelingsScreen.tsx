import type { ReactElement } from 'react';
import { TabScreen } from '../../components/TabScreen';

export function FeelingsScreen(): ReactElement {
  return <TabScreen title="How do you feel?" />;
}
