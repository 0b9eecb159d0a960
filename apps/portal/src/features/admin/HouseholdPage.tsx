import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';

export function HouseholdPage(): ReactElement {
  return <PageHeader title="Household" />;
}
