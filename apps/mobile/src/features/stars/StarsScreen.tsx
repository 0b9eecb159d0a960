import type { ReactElement } from 'react';
import { TabScreen } from '../../components/TabScreen';

export function StarsScreen(): ReactElement {
  return <TabScreen title="Your stars" />;
}
