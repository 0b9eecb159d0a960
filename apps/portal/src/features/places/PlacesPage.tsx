import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';

export function PlacesPage(): ReactElement {
  return <PageHeader title="Places" />;
}
