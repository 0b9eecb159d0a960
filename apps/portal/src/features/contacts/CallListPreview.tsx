import type { ContactItem } from '@daily-routine/client/contacts/use-contacts';
import { Badge, Box, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { ListRow, RowList } from '../../components/ListRow';
import { ContactAvatar } from './ContactAvatar';
import classes from './Contacts.module.css';

interface CallListPreviewProps {
  childName: string;
  items: ContactItem[];
}

/** A picture of the child's call list. It repeats the editable list, so screen readers skip it. */
export function CallListPreview({ childName, items }: CallListPreviewProps): ReactElement {
  return (
    <Box className={classes.preview} visibleFrom="lg" aria-hidden>
      <Text size="lg" fw={600}>
        What {childName} sees
      </Text>
      <div className={classes.previewList}>
        <RowList>
          {items.map(({ contact, phoneText, isFirst }) => (
            <ListRow
              key={contact.id}
              leading={<ContactAvatar contact={contact} />}
              title={contact.name}
              subtitle={phoneText}
              trailing={
                <Badge
                  size="xl"
                  h={44}
                  variant={isFirst ? 'filled' : 'light'}
                  leftSection={<Icon name="phone" weight="fill" />}
                >
                  Call
                </Badge>
              }
            />
          ))}
        </RowList>
      </div>
    </Box>
  );
}
