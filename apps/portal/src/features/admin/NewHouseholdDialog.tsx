import { useMutationForm } from '@daily-routine/client/forms/use-mutation-form';
import { createHouseholdEndpoint } from '@daily-routine/domain/admin/endpoints';
import { householdInputSchema, type ManagedHousehold } from '@daily-routine/domain/admin/schemas';
import { TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { CountrySelect } from '../../components/CountrySelect';
import { FormDialog } from '../../components/FormDialog';
import { TimeZoneSelect } from '../../components/TimeZoneSelect';
import { showSuccessToast } from '../../components/toasts';
import { useAdminAction } from './admin-requests';
import { browserTimeZone } from './use-local-formatters';

interface NewHouseholdDialogProps {
  /** An organisation's families mostly live in one country, so this supplies the default. */
  recentHousehold: ManagedHousehold | undefined;
  onClose: () => void;
}

export function NewHouseholdDialog({
  recentHousehold,
  onClose,
}: NewHouseholdDialogProps): ReactElement {
  const navigate = useNavigate();
  const { submitRequest } = useAdminAction(createHouseholdEndpoint, ({ id }) => {
    showSuccessToast('Household created. Now add a parent and the child.');
    void navigate(`/admin/households/${id}`);
  });
  const { form, submitForm, ...formStatus } = useMutationForm({
    schema: householdInputSchema,
    defaultValues: {
      name: '',
      timeZone: browserTimeZone,
      countryCode: recentHousehold?.countryCode ?? '',
    },
    saveValues: (body) => submitRequest({ body }),
    onSaved: onClose,
  });
  const { errors } = form.formState;

  return (
    <FormDialog
      {...formStatus}
      title="New household"
      submitLabel="Create household"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextInput
        {...form.register('name')}
        label="Household name"
        description="Brothers and sisters each need their own household."
        autoComplete="off"
        error={errors.name?.message}
        data-autofocus
      />
      <Controller
        control={form.control}
        name="timeZone"
        render={({ field }) => (
          <TimeZoneSelect
            {...field}
            description="Sets when the child's day begins and ends."
            error={errors.timeZone?.message}
          />
        )}
      />
      <Controller
        control={form.control}
        name="countryCode"
        render={({ field }) => (
          <CountrySelect
            {...field}
            description="Sets the emergency number and how phone numbers are read."
            error={errors.countryCode?.message}
          />
        )}
      />
    </FormDialog>
  );
}
