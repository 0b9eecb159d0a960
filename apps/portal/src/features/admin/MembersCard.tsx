import type { ManagedHousehold, MemberInput } from '@daily-routine/domain/admin/schemas';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowList } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { AddMemberDialog } from './AddMemberDialog';
import { UserRow } from './UserRow';

const messagesByRole = {
  parent: {
    title: 'Parents',
    addLabel: 'Add parent',
    emptyTitle: 'No parent yet',
    emptyDescription: "Without a parent, nobody gets the child's alerts.",
  },
  child: {
    title: 'Child',
    addLabel: 'Add child',
    emptyTitle: 'No child yet',
    emptyDescription: 'The child does not need an email address.',
  },
};

interface MembersCardProps {
  household: ManagedHousehold;
  role: MemberInput['role'];
}

export function MembersCard({ household, role }: MembersCardProps): ReactElement {
  const [isAdding, addDialog] = useDisclosure();
  const messages = messagesByRole[role];
  const members = household.members.filter((member) => member.role === role);
  const isEmpty = members.length === 0;

  return (
    <SectionCard
      title={messages.title}
      action={
        role === 'parent' &&
        !isEmpty && (
          <Button variant="subtle" size="sm" onClick={addDialog.open}>
            {messages.addLabel}
          </Button>
        )
      }
    >
      <RowList>
        {members.map((member) => (
          <UserRow key={member.id} user={member} peers={members} household={household} />
        ))}
        {isEmpty && (
          <ListRow
            leading={<IconTile name="user-plus" tint="yellow" />}
            title={messages.emptyTitle}
            subtitle={messages.emptyDescription}
            trailing={
              <Button leftSection={<Icon name="plus" />} onClick={addDialog.open}>
                {messages.addLabel}
              </Button>
            }
          />
        )}
      </RowList>
      {isAdding && (
        <AddMemberDialog householdId={household.id} role={role} onClose={addDialog.close} />
      )}
    </SectionCard>
  );
}
