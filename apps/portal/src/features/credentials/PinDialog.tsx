import { credentialMessages } from '@daily-routine/client/credentials/messages';
import { usePinForm } from '@daily-routine/client/credentials/use-pin-form';
import { useChildName } from '@daily-routine/client/household/hooks';
import { Text, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { FormDialog } from '../../components/FormDialog';
import { createSuccessHandler } from '../../components/toasts';

const pinInputProps = { type: 'password', inputMode: 'numeric', autoComplete: 'off' } as const;

interface PinDialogProps {
  title: string;
  onClose: () => void;
}

export function PinDialog({ title, onClose }: PinDialogProps): ReactElement {
  const { form, submitForm, ...status } = usePinForm(createSuccessHandler(onClose));
  const { errors } = form.formState;
  const childName = useChildName();

  return (
    <FormDialog
      {...status}
      title={title}
      size="sm"
      submitLabel="Save PIN"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Text c="dimmed">{credentialMessages.getPinAdvice(childName)}</Text>
      <TextInput
        {...pinInputProps}
        {...form.register('pin')}
        label="New PIN"
        error={errors.pin?.message}
        data-autofocus
      />
      <TextInput
        {...pinInputProps}
        {...form.register('confirmation')}
        label="Type it again"
        error={errors.confirmation?.message}
      />
    </FormDialog>
  );
}
