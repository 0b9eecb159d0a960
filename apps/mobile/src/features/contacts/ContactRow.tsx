import { contactMessages } from '@daily-routine/client/contacts/messages';
import type { ContactItem } from '@daily-routine/client/contacts/use-contacts';
import { useChildName, useSubmitMutation } from '@daily-routine/client/household/hooks';
import type { Outcome } from '@daily-routine/domain/sync/schemas';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { Avatar } from '../../components/Avatar';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { usePlatform } from '../../platform/platform-context';

const { deletion } = contactMessages;

interface ContactRowProps {
  item: ContactItem;
  onEdit: () => void;
}

export function ContactRow({ item, onEdit }: ContactRowProps): ReactElement {
  const { contact, phoneText, isFirst, isLast } = item;
  const { toast } = usePlatform();
  const childName = useChildName();
  const submitMutation = useSubmitMutation();
  const [openSheet, setOpenSheet] = useState<'actions' | 'deletion' | null>(null);

  function reportOutcome(outcome: Outcome, successMessage: string): void {
    if (outcome.status === 'applied') {
      toast.show(successMessage);
    } else {
      toast.show(outcome.message, 'error');
    }
  }

  async function moveContact(priority: number): Promise<void> {
    const outcome = await submitMutation('moveContact', { contactId: contact.id, priority });
    reportOutcome(outcome, contactMessages.getMoved(contact, priority));
  }

  async function deleteContact(): Promise<void> {
    setOpenSheet(null);
    const outcome = await submitMutation('deleteContact', { contactId: contact.id });
    reportOutcome(outcome, contactMessages.deleted);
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
        onConfirm={deleteContact}
        onCancel={() => setOpenSheet(null)}
      />
    </>
  );
}
