import { hasErrorCode } from '@daily-routine/client/api/errors';
import { getHouseholdEndpoint } from '@daily-routine/domain/admin/endpoints';
import { Grid, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { SectionCard } from '../../components/SectionCard';
import { useAdminQuery } from './admin-requests';
import { DeleteHouseholdCard } from './DeleteHouseholdCard';
import { HouseholdDetailsCard } from './HouseholdDetailsCard';
import { MembersCard } from './MembersCard';
import { QueryContent } from './QueryContent';
import { RecentChangesCard } from './RecentChangesCard';

const backLink = { to: '/admin/households', label: 'Households' };

export function HouseholdPage(): ReactElement {
  const { householdId = '' } = useParams();
  const query = useAdminQuery(getHouseholdEndpoint, { params: { householdId } });
  const household = query.data;
  const isMissing =
    hasErrorCode(query.error, 'not_found') || hasErrorCode(query.error, 'invalid_input');

  if (isMissing || household === undefined) {
    return (
      <>
        <PageHeader title="Household" backLink={backLink} />
        <SectionCard>
          {isMissing ? (
            <EmptyState
              picture="compass"
              title="This household isn't here"
              description="It may have been deleted. The audit log shows who deleted it and when."
            />
          ) : (
            <QueryContent query={query} />
          )}
        </SectionCard>
      </>
    );
  }
  return (
    <>
      <PageHeader
        title={household.name}
        subtitle="You manage the accounts. Only the family sees their tasks, feelings, places and alerts."
        backLink={backLink}
      />
      <Grid gap="var(--page-gap)">
        <Grid.Col span={{ base: 12, lg: 8 }}>
          <Stack gap="var(--page-gap)">
            <MembersCard household={household} role="parent" />
            <MembersCard household={household} role="child" />
            <RecentChangesCard householdId={household.id} />
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 4 }}>
          <Stack gap="var(--page-gap)">
            <HouseholdDetailsCard household={household} />
            <DeleteHouseholdCard household={household} />
          </Stack>
        </Grid.Col>
      </Grid>
    </>
  );
}
