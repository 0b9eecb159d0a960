import { useContactActions } from '@daily-routine/client/contacts/use-contact-actions';
import type { ContactItem } from '@daily-routine/client/contacts/use-contacts';
import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import {
  createDeleteAction,
  createEditAction,
  createMoveActions,
} from '../../components/menu-actions';
import { toastFeedback } from '../../components/toasts';
import { ContactAvatar } from './ContactAvatar';

interface ContactRowProps {
  item: ContactItem;
  onEdit: () => void;
  onDelete: () => void;
}

export function ContactRow({ item, onEdit, onDelete }: ContactRowProps): ReactElement {
  const { contact, phoneText, isFirst, isLast } = item;
  const { moveContact } = useContactActions(contact, toastFeedback);

  const moveActions = createMoveActions({
    isFirst,
    isLast,
    onMove: (offset) => void moveContact(contact.priority + offset),
  });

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
          {moveActions.map(({ label, ...action }) => (
            <IconButton
              key={label}
              {...action}
              label={`${label}: ${contact.name}`}
              visibleFrom="xs"
            />
          ))}
          <ActionMenu
            label={`Options for ${contact.name}`}
            actions={[createEditAction(onEdit), ...moveActions, createDeleteAction(onDelete)]}
          />
        </>
      }
    />
  );
}
