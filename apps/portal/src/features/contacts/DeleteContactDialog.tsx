import { contactMessages } from '@daily-routine/client/contacts/messages';
import { useMutationAction } from '@daily-routine/client/forms/use-mutation-action';
import { useChildName } from '@daily-routine/client/household/hooks';
import type { Contact } from '@daily-routine/domain/contacts/schemas';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { showSuccessToast } from '../../components/toasts';

const { deletion } = contactMessages;

interface DeleteContactDialogProps {
  contact: Contact;
  onClose: () => void;
}

export function DeleteContactDialog({ contact, onClose }: DeleteContactDialogProps): ReactElement {
  const childName = useChildName();
  const { submitMutation, isPending, errorMessage } = useMutationAction();

  async function deleteContact(): Promise<void> {
    const outcome = await submitMutation('deleteContact', { contactId: contact.id });
    if (outcome.status === 'applied') {
      showSuccessToast(contactMessages.deleted);
      onClose();
    }
  }

  return (
    <ConfirmDialog
      title={deletion.getTitle(contact)}
      confirmLabel={deletion.confirm}
      isDestructive
      isSaving={isPending}
      errorMessage={errorMessage}
      onConfirm={deleteContact}
      onClose={onClose}
    >
      {deletion.getDescription(contact, childName)}
    </ConfirmDialog>
  );
}
