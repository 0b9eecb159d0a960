import { contactMessages } from '@daily-routine/client/contacts/messages';
import { useContactForm } from '@daily-routine/client/contacts/use-contact-form';
import { useChildName } from '@daily-routine/client/household/hooks';
import type { Contact } from '@daily-routine/domain/contacts/schemas';
import { Anchor, Group, Stack, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormDialog } from '../../components/FormDialog';
import { PicturePicker } from '../../components/PicturePicker';
import { showSuccessToast } from '../../components/toasts';

const messages = contactMessages.form;

interface ContactDialogProps {
  /** Undefined for a new contact. */
  contact: Contact | undefined;
  onClose: () => void;
}

export function ContactDialog({ contact, onClose }: ContactDialogProps): ReactElement {
  const childName = useChildName();
  const { form, submitForm, ...dialogProps } = useContactForm(contact, () => {
    showSuccessToast(contactMessages.saved);
    onClose();
  });
  const { field: icon } = useController({ control: form.control, name: 'icon' });
  const { errors } = form.formState;

  return (
    <FormDialog {...dialogProps} submitLabel="Save contact" onSubmit={submitForm} onClose={onClose}>
      <Group align="flex-start" wrap="nowrap">
        <Stack gap="xs" align="center">
          <PicturePicker value={icon.value} onChange={icon.onChange} />
          {icon.value !== null && (
            <Anchor
              component="button"
              type="button"
              size="sm"
              mih={24}
              aria-label={messages.removePicture}
              onClick={() => icon.onChange(null)}
            >
              Remove
            </Anchor>
          )}
        </Stack>
        <TextInput
          {...form.register('name')}
          data-autofocus
          flex={1}
          label="Name"
          description={messages.getNameHint(childName)}
          autoComplete="off"
          error={errors.name?.message}
        />
      </Group>
      <TextInput
        {...form.register('phone')}
        type="tel"
        label={messages.phone}
        description={messages.phoneHint}
        autoComplete="tel"
        error={errors.phone?.message}
      />
    </FormDialog>
  );
}
