import { listHouseholdsEndpoint } from '@daily-routine/domain/admin/endpoints';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/PageHeader';
import { useAdminQuery } from './admin-requests';
import { HouseholdTable } from './HouseholdTable';
import { NewHouseholdDialog } from './NewHouseholdDialog';
import { PagedListCard } from './PagedListCard';
import { useListParams } from './use-list-params';

export function HouseholdsPage(): ReactElement {
  const [isCreating, newHouseholdDialog] = useDisclosure();
  const listParams = useListParams();
  const query = useAdminQuery(listHouseholdsEndpoint, {
    query: { search: listParams.search, page: String(listParams.page) },
  });

  return (
    <>
      <PageHeader
        title="Households"
        subtitle="Each household is one child and their parents"
        actions={
          <Button leftSection={<Icon name="plus" />} onClick={newHouseholdDialog.open}>
            New household
          </Button>
        }
      />
      <PagedListCard
        searchLabel="Search households"
        listParams={listParams}
        query={query}
        emptyState={
          <EmptyState
            picture="house-with-garden"
            title="No households yet"
            description="Create a household, then invite a parent and their child."
            action={
              <Button variant="light" onClick={newHouseholdDialog.open}>
                Create the first household
              </Button>
            }
          />
        }
      >
        <HouseholdTable households={query.data?.households ?? []} />
      </PagedListCard>
      {isCreating && (
        <NewHouseholdDialog
          recentHousehold={query.data?.households[0]}
          onClose={newHouseholdDialog.close}
        />
      )}
    </>
  );
}
