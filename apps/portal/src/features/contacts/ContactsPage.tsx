import { contactMessages } from '@daily-routine/client/contacts/messages';
import { useContacts } from '@daily-routine/client/contacts/use-contacts';
import { useChildName } from '@daily-routine/client/household/hooks';
import type { Contact } from '@daily-routine/domain/contacts/schemas';
import { Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { RowList } from '../../components/ListRow';
import { PageHeader } from '../../components/PageHeader';
import { SectionCard } from '../../components/SectionCard';
import { CallListPreview } from './CallListPreview';
import { ContactDialog } from './ContactDialog';
import { ContactRow } from './ContactRow';
import classes from './Contacts.module.css';
import { DeleteContactDialog } from './DeleteContactDialog';

type OpenDialog = { kind: 'editor'; contact?: Contact } | { kind: 'deletion'; contact: Contact };

export function ContactsPage(): ReactElement {
  const childName = useChildName();
  const { items, isFull } = useContacts();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setDialog(null);
  const addButton = (
    <Button
      leftSection={<Icon name="plus" />}
      disabled={isFull}
      onClick={() => setDialog({ kind: 'editor' })}
    >
      {contactMessages.add}
    </Button>
  );

  return (
    <>
      <PageHeader
        title="Contacts"
        subtitle={`The people ${childName} can call from Help`}
        actions={items.length > 0 && addButton}
      />
      {isFull && <Banner title={contactMessages.limitReached} />}
      {items.length === 0 ? (
        <SectionCard>
          <EmptyState
            picture="telephone-receiver"
            title={contactMessages.empty.title}
            description={contactMessages.empty.getDescription(childName)}
            action={addButton}
          />
        </SectionCard>
      ) : (
        <div className={classes.page}>
          <SectionCard
            title={contactMessages.getCount(items.length)}
            description={contactMessages.orderNote}
          >
            <RowList>
              {items.map((item) => (
                <ContactRow
                  key={item.contact.id}
                  item={item}
                  onEdit={() => setDialog({ kind: 'editor', contact: item.contact })}
                  onDelete={() => setDialog({ kind: 'deletion', contact: item.contact })}
                />
              ))}
            </RowList>
          </SectionCard>
          <CallListPreview childName={childName} items={items} />
        </div>
      )}
      {dialog?.kind === 'editor' && (
        <ContactDialog contact={dialog.contact} onClose={closeDialog} />
      )}
      {dialog?.kind === 'deletion' && (
        <DeleteContactDialog contact={dialog.contact} onClose={closeDialog} />
      )}
    </>
  );
}
