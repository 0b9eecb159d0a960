import { useMutationForm } from '@daily-routine/client/forms/use-mutation-form';
import type { Outcome } from '@daily-routine/domain/sync/schemas';
import { TextInput } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import type * as v from 'valibot';
import { FormDialog } from '../../components/FormDialog';

interface PersonDialogProps<Output> {
  title: string;
  submitLabel: string;
  schema: v.GenericSchema<{ displayName: string; email: string | null }, Output>;
  defaultValues?: { displayName: string; email: string };
  nameDescription?: string;
  emailDescription: string;
  isEmailOptional?: boolean;
  /** Shown once the address has been edited. */
  emailChangeWarning?: ReactNode;
  onSave: (values: Output) => Promise<Outcome>;
  onClose: () => void;
}

/** A form for one person's name and email address. */
export function PersonDialog<Output>({
  schema,
  defaultValues = { displayName: '', email: '' },
  nameDescription,
  emailDescription,
  isEmailOptional = false,
  emailChangeWarning,
  onSave,
  ...dialogProps
}: PersonDialogProps<Output>): ReactElement {
  const { form, submitForm, ...formStatus } = useMutationForm({
    schema,
    defaultValues,
    saveValues: onSave,
    onSaved: dialogProps.onClose,
  });
  const { errors, dirtyFields } = form.formState;

  return (
    <FormDialog {...dialogProps} {...formStatus} onSubmit={submitForm}>
      <TextInput
        {...form.register('displayName')}
        label="Name"
        description={nameDescription}
        autoComplete="off"
        error={errors.displayName?.message}
        data-autofocus
      />
      <TextInput
        {...form.register('email')}
        type="email"
        label={isEmailOptional ? 'Email address (optional)' : 'Email address'}
        description={emailDescription}
        autoComplete="off"
        error={errors.email?.message}
      />
      {dirtyFields.email && emailChangeWarning}
    </FormDialog>
  );
}
