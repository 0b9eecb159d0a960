import { contactMessages } from '@daily-routine/client/contacts/messages';
import { useContactActions } from '@daily-routine/client/contacts/use-contact-actions';
import type { ContactItem } from '@daily-routine/client/contacts/use-contacts';
import { useChildName } from '@daily-routine/client/household/hooks';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { Avatar } from '../../components/Avatar';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useToastFeedback } from '../parent-mode/use-toast-feedback';

const { deletion } = contactMessages;

interface ContactRowProps {
  item: ContactItem;
  onEdit: () => void;
}

export function ContactRow({ item, onEdit }: ContactRowProps): ReactElement {
  const { contact, phoneText, isFirst, isLast } = item;
  const childName = useChildName();
  const { moveContact, deleteContact } = useContactActions(contact, useToastFeedback());
  const [openSheet, setOpenSheet] = useState<'actions' | 'deletion' | null>(null);

  async function confirmDeletion(): Promise<void> {
    setOpenSheet(null);
    await deleteContact();
  }

  return (
    <>
      <ListRow
        leading={
          <Row>
            <Text color="textMuted" weight={500} align="center" style={{ minWidth: 16 }}>
              {contact.priority}
            </Text>
            <Avatar name={contact.name} picture={contact.icon} />
          </Row>
        }
        title={contact.name}
        subtitle={phoneText}
        accessibilityLabel={`${contact.priority}. ${contact.name}, ${phoneText}`}
        onPress={onEdit}
        action={
          <IconButton
            icon="dots-three"
            label={`Options for ${contact.name}`}
            onPress={() => setOpenSheet('actions')}
          />
        }
      />
      <ActionSheet
        isOpen={openSheet === 'actions'}
        title={contact.name}
        actions={[
          { label: 'Edit', icon: 'pencil-simple', onPress: onEdit },
          {
            label: 'Move up',
            icon: 'arrow-up',
            isDisabled: isFirst,
            onPress: () => void moveContact(contact.priority - 1),
          },
          {
            label: 'Move down',
            icon: 'arrow-down',
            isDisabled: isLast,
            onPress: () => void moveContact(contact.priority + 1),
          },
          {
            label: 'Delete',
            icon: 'trash',
            isDestructive: true,
            onPress: () => setOpenSheet('deletion'),
          },
        ]}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        isOpen={openSheet === 'deletion'}
        isDestructive
        title={deletion.getTitle(contact)}
        message={deletion.getDescription(contact, childName)}
        confirmLabel={deletion.confirm}
        onConfirm={confirmDeletion}
        onCancel={() => setOpenSheet(null)}
      />
    </>
  );
}
