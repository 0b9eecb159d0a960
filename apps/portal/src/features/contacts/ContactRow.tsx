import { contactMessages } from '@daily-routine/client/contacts/messages';
import type { ContactItem } from '@daily-routine/client/contacts/use-contacts';
import { useSubmitMutation } from '@daily-routine/client/household/hooks';
import { ActionIcon, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { showErrorToast, showSuccessToast } from '../../components/toasts';
import { ContactAvatar } from './ContactAvatar';

interface ContactRowProps {
  item: ContactItem;
  onEdit: () => void;
  onDelete: () => void;
}

export function ContactRow({ item, onEdit, onDelete }: ContactRowProps): ReactElement {
  const { contact, phoneText, isFirst, isLast } = item;
  const submitMutation = useSubmitMutation();

  async function moveContact(priority: number): Promise<void> {
    const outcome = await submitMutation('moveContact', { contactId: contact.id, priority });
    if (outcome.status === 'applied') {
      showSuccessToast(contactMessages.getMoved(contact, priority));
    } else {
      showErrorToast(outcome.message);
    }
  }

  const moveActions = [
    {
      label: 'Move up',
      icon: 'arrow-up',
      isDisabled: isFirst,
      onClick: (): void => void moveContact(contact.priority - 1),
    },
    {
      label: 'Move down',
      icon: 'arrow-down',
      isDisabled: isLast,
      onClick: (): void => void moveContact(contact.priority + 1),
    },
  ] as const;

  return (
    <ListRow
      leading={
        <>
          <Text c="dimmed" fw={500} w={12} flex="none" ta="center">
            {contact.priority}
          </Text>
          <ContactAvatar contact={contact} />
        </>
      }
      title={contact.name}
      subtitle={phoneText}
      onClick={onEdit}
      trailing={
        <>
          {moveActions.map(({ label, icon, isDisabled, onClick }) => (
            // `disabled` would drop the keyboard focus when a contact reaches either end.
            <ActionIcon
              key={label}
              visibleFrom="xs"
              aria-label={`${label}: ${contact.name}`}
              aria-disabled={isDisabled}
              opacity={isDisabled ? 0.3 : 1}
              onClick={isDisabled ? undefined : onClick}
            >
              <Icon name={icon} />
            </ActionIcon>
          ))}
          <ActionMenu
            label={`Options for ${contact.name}`}
            actions={[
              { label: 'Edit', icon: 'pencil-simple', onClick: onEdit },
              ...moveActions,
              { label: 'Delete', icon: 'trash', isDestructive: true, onClick: onDelete },
            ]}
          />
        </>
      }
    />
  );
}
