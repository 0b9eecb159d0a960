import { contactMessages } from '@daily-routine/client/contacts/messages';
import { useChildName } from '@daily-routine/client/household/hooks';
import type { Contact } from '@daily-routine/domain/contacts/schemas';
import type { ReactElement } from 'react';
import { DeleteDialog } from '../../components/DeleteDialog';

const { deletion } = contactMessages;

interface DeleteContactDialogProps {
  contact: Contact;
  onClose: () => void;
}

export function DeleteContactDialog({ contact, onClose }: DeleteContactDialogProps): ReactElement {
  const childName = useChildName();

  return (
    <DeleteDialog
      mutationName="deleteContact"
      input={{ contactId: contact.id }}
      title={deletion.getTitle(contact)}
      confirmLabel={deletion.confirm}
      successMessage={contactMessages.deleted}
      onClose={onClose}
    >
      {deletion.getDescription(contact, childName)}
    </DeleteDialog>
  );
}
