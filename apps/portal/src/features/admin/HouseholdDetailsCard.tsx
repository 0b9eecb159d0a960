import { useMutationForm } from '@daily-routine/client/forms/use-mutation-form';
import { formatTimeZone } from '@daily-routine/client/settings/messages';
import { renameHouseholdEndpoint } from '@daily-routine/domain/admin/endpoints';
import {
  householdNameInputSchema,
  type ManagedHousehold,
} from '@daily-routine/domain/admin/schemas';
import { Button, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { getCountryName } from '../../components/country-names';
import { FormDialog } from '../../components/FormDialog';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowList } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { showSuccessToast } from '../../components/toasts';
import { useAdminAction } from './admin-requests';
import { useLocalFormatters } from './use-local-formatters';

export function HouseholdDetailsCard({ household }: { household: ManagedHousehold }): ReactElement {
  const [isRenaming, renameDialog] = useDisclosure();
  const { formatDateOf } = useLocalFormatters();

  return (
    <SectionCard
      title="Details"
      action={
        <Button variant="subtle" size="sm" onClick={renameDialog.open}>
          Rename
        </Button>
      }
    >
      <RowList>
        <ListRow
          leading={<IconTile name="globe" tint="blue" />}
          title={getCountryName(household.countryCode)}
          subtitle={`Time zone: ${formatTimeZone(household.timeZone)}`}
        />
        <ListRow
          leading={<IconTile name="calendar-blank" tint="purple" />}
          title={formatDateOf(household.createdAt)}
          subtitle="Date created"
        />
      </RowList>
      {isRenaming && <RenameHouseholdDialog household={household} onClose={renameDialog.close} />}
    </SectionCard>
  );
}

function RenameHouseholdDialog({
  household,
  onClose,
}: {
  household: ManagedHousehold;
  onClose: () => void;
}): ReactElement {
  const { submitRequest } = useAdminAction(renameHouseholdEndpoint, () =>
    showSuccessToast('Household renamed'),
  );
  const { form, submitForm, ...formStatus } = useMutationForm({
    schema: householdNameInputSchema,
    defaultValues: { name: household.name },
    saveValues: (body) => submitRequest({ params: { householdId: household.id }, body }),
    onSaved: onClose,
  });

  return (
    <FormDialog
      {...formStatus}
      title="Rename household"
      size="sm"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextInput
        {...form.register('name')}
        label="Household name"
        autoComplete="off"
        error={form.formState.errors.name?.message}
        data-autofocus
      />
    </FormDialog>
  );
}
