import { contactMessages } from '@daily-routine/client/contacts/messages';
import { useContacts } from '@daily-routine/client/contacts/use-contacts';
import { useChildName } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/types';
import { ContactRow } from './ContactRow';

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>): ReactElement {
  const childName = useChildName();
  const { items, isFull } = useContacts();
  const footer = (
    <Button
      icon="plus"
      label={contactMessages.add}
      isDisabled={isFull}
      onPress={() => navigation.navigate('ContactEditor')}
    />
  );

  if (items.length === 0) {
    return (
      <StackScreen title="Contacts" footer={footer}>
        <EmptyState
          picture="telephone-receiver"
          title={contactMessages.empty.title}
          message={contactMessages.empty.getDescription(childName)}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Contacts" footer={footer}>
      {isFull && <Banner tone="info" title={contactMessages.limitReached} />}
      <SectionHeader title={contactMessages.getCount(items.length)} />
      <ListGroup>
        {items.map((item) => (
          <ContactRow
            key={item.contact.id}
            item={item}
            onEdit={() => navigation.navigate('ContactEditor', { contactId: item.contact.id })}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textMuted" align="center">
        {contactMessages.orderNote}
      </Text>
    </StackScreen>
  );
}
