import { formatList } from '@daily-routine/client/format/text';
import { useMutationForm } from '@daily-routine/client/forms/use-mutation-form';
import { deleteHouseholdEndpoint } from '@daily-routine/domain/admin/endpoints';
import {
  createDeletionInputSchema,
  type ManagedHousehold,
} from '@daily-routine/domain/admin/schemas';
import { Button, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { Banner } from '../../components/Banner';
import { FormDialog } from '../../components/FormDialog';
import { Icon } from '../../components/Icon';
import { SectionCard } from '../../components/SectionCard';
import { showSuccessToast } from '../../components/toasts';
import { useAdminAction } from './admin-requests';

export function DeleteHouseholdCard({ household }: { household: ManagedHousehold }): ReactElement {
  const [isDeleting, deleteDialog] = useDisclosure();

  return (
    <SectionCard
      title="When a family leaves"
      description="Deleting erases all of the household's data. A parent can download it first, in their Settings."
    >
      <Button
        variant="light"
        color="urgent"
        mt="sm"
        leftSection={<Icon name="trash" />}
        onClick={deleteDialog.open}
      >
        Delete household
      </Button>
      {isDeleting && <DeleteHouseholdDialog household={household} onClose={deleteDialog.close} />}
    </SectionCard>
  );
}

function DeleteHouseholdDialog({
  household,
  onClose,
}: {
  household: ManagedHousehold;
  onClose: () => void;
}): ReactElement {
  const { id, name, members } = household;
  const navigate = useNavigate();
  const { submitRequest } = useAdminAction(deleteHouseholdEndpoint, () => {
    showSuccessToast(`${name} has been deleted`);
    void navigate('/admin/households', { replace: true });
  });
  const { form, submitForm, ...formStatus } = useMutationForm({
    schema: createDeletionInputSchema(name),
    defaultValues: { confirmation: '' },
    saveValues: (body) => submitRequest({ params: { householdId: id }, body }),
    onSaved: onClose,
  });
  const deletedNames = members
    .filter((member) => member.householdCount === 1)
    .map((member) => member.displayName);

  return (
    <FormDialog
      {...formStatus}
      title={`Delete ${name}?`}
      submitLabel="Delete for good"
      isDestructive
      isDirty={false}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Banner tone="warning" title="This cannot be undone" />
      <Text c="dimmed">
        All of its tasks, stars, feelings, places, alerts and photos are erased.{' '}
        {deletedNames.length > 0 &&
          `${formatList(deletedNames, 'and')} will no longer have an account.`}
      </Text>
      <TextInput
        {...form.register('confirmation')}
        label={`Type “${name}” to confirm`}
        autoComplete="off"
        error={form.formState.errors.confirmation?.message}
        data-autofocus
      />
    </FormDialog>
  );
}
