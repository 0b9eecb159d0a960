import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { SimpleGrid, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';
import { DevicesSection } from '../devices/DevicesSection';
import { NotificationPreferencesSection } from '../devices/NotificationPreferencesSection';
import { RestoreChecklistSection } from '../setup/RestoreChecklistSection';
import { ChildPhoneSection } from './ChildPhoneSection';
import { DataSection } from './DataSection';
import { FamilySection } from './FamilySection';
import { RegionSection } from './RegionSection';

export function SettingsPage(): ReactElement {
  const { name } = useHouseholdState().household;

  return (
    <>
      <PageHeader title="Settings" subtitle={name} />
      <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="var(--page-gap)">
        <Stack gap="var(--page-gap)">
          <FamilySection />
          <RegionSection />
          <NotificationPreferencesSection />
        </Stack>
        <Stack gap="var(--page-gap)">
          <ChildPhoneSection />
          <DevicesSection />
          <DataSection />
          <RestoreChecklistSection />
        </Stack>
      </SimpleGrid>
    </>
  );
}
