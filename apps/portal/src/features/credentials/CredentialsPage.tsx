import { useChildName } from '@daily-routine/client/household/hooks';
import { SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';
import { CardSection } from './CardSection';
import { PinSection } from './PinSection';

export function CredentialsPage(): ReactElement {
  const childName = useChildName();

  return (
    <>
      <PageHeader
        title="PIN and card"
        subtitle={`How you approve a task on ${childName}'s phone`}
      />
      <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="var(--page-gap)">
        <PinSection />
        <CardSection />
      </SimpleGrid>
    </>
  );
}
