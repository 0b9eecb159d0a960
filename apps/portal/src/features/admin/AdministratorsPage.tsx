import { inviteAdminEndpoint, listAdminsEndpoint } from '@daily-routine/domain/admin/endpoints';
import { adultInputSchema } from '@daily-routine/domain/admin/schemas';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { RowList } from '../../components/ListRow';
import { PageHeader } from '../../components/PageHeader';
import { SectionCard } from '../../components/SectionCard';
import { showSuccessToast } from '../../components/toasts';
import { useAdminAction, useAdminQuery } from './admin-requests';
import { PersonDialog } from './PersonDialog';
import { QueryContent } from './QueryContent';
import { UserRow } from './UserRow';

export function AdministratorsPage(): ReactElement {
  const [isInviting, inviteDialog] = useDisclosure();
  const query = useAdminQuery(listAdminsEndpoint, {});
  const { submitRequest } = useAdminAction(inviteAdminEndpoint, () =>
    showSuccessToast('Invitation sent'),
  );
  const admins = query.data?.admins ?? [];
  const enabledCount = admins.filter((admin) => admin.status !== 'disabled').length;

  return (
    <>
      <PageHeader
        title="Administrators"
        subtitle="Staff who set up households and manage accounts"
        actions={
          <Button leftSection={<Icon name="plus" />} onClick={inviteDialog.open}>
            Invite administrator
          </Button>
        }
      />
      {enabledCount === 1 && (
        <Banner title="You are the only administrator">
          Invite a colleague, so that families can get help when you are away.
        </Banner>
      )}
      <SectionCard>
        <QueryContent query={query}>
          <RowList>
            {admins.map((admin) => (
              <UserRow key={admin.id} user={admin} peers={admins} />
            ))}
          </RowList>
        </QueryContent>
      </SectionCard>
      {isInviting && (
        <PersonDialog
          title="Invite an administrator"
          submitLabel="Send invitation"
          schema={adultInputSchema}
          emailDescription="They will be able to manage and delete every household."
          onSave={(body) => submitRequest({ body })}
          onClose={inviteDialog.close}
        />
      )}
    </>
  );
}
