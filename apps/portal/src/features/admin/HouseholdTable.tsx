import { formatList } from '@daily-routine/client/format/text';
import type { ManagedHousehold, ManagedUser } from '@daily-routine/domain/admin/schemas';
import { Box, Group, Table, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { ListRow, RowList } from '../../components/ListRow';
import classes from './HouseholdTable.module.css';
import { HouseholdStatusBadge } from './StatusBadges';
import { useLocalFormatters } from './use-local-formatters';

function formatNames(users: ManagedUser[]): string {
  const names = users.map((user) => user.displayName);
  return formatList(names, 'and');
}

/** A table on a wide screen, and a list on a narrow one. */
export function HouseholdTable({ households }: { households: ManagedHousehold[] }): ReactElement {
  return (
    <>
      <Table visibleFrom="md" layout="fixed" verticalSpacing={10} horizontalSpacing="sm">
        <Table.Thead>
          <Table.Tr>
            <Table.Th w="32%">Household</Table.Th>
            <Table.Th w="24%">Child</Table.Th>
            <Table.Th>Parents</Table.Th>
            <Table.Th w={150}>Status</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {households.map((household) => (
            <HouseholdRow key={household.id} household={household} />
          ))}
        </Table.Tbody>
      </Table>
      <Box hiddenFrom="md">
        <RowList>
          {households.map(({ id, name, members }) => (
            <ListRow
              key={id}
              to={`/admin/households/${id}`}
              title={
                <Group gap="sm">
                  <Box component="span" miw={0}>
                    {name}
                  </Box>
                  <HouseholdStatusBadge members={members} />
                </Group>
              }
              subtitle={formatNames(members) || 'Nobody yet'}
              trailing={<Icon name="caret-right" size={16} />}
            />
          ))}
        </RowList>
      </Box>
    </>
  );
}

function HouseholdRow({ household }: { household: ManagedHousehold }): ReactElement {
  const { id, name, createdAt, members } = household;
  const { formatDateOf } = useLocalFormatters();

  return (
    <Table.Tr className={classes.row}>
      <Table.Td>
        <Group wrap="nowrap">
          <Avatar name={name} />
          <Box miw={0}>
            <Link to={`/admin/households/${id}`} className={classes.link}>
              {name}
            </Link>
            <Text size="sm" c="dimmed">
              Created {formatDateOf(createdAt)}
            </Text>
          </Box>
        </Group>
      </Table.Td>
      <MembersCell members={members.filter((member) => member.role === 'child')} />
      <MembersCell members={members.filter((member) => member.role === 'parent')} />
      <Table.Td>
        <HouseholdStatusBadge members={members} />
      </Table.Td>
    </Table.Tr>
  );
}

function MembersCell({ members }: { members: ManagedUser[] }): ReactElement {
  if (members.length === 0) {
    return <Table.Td c="dimmed">Nobody yet</Table.Td>;
  }
  return (
    <Table.Td>
      <Text truncate>{formatNames(members)}</Text>
      <Text truncate size="sm" c="dimmed">
        {members.map((member) => member.email ?? 'No email address').join(', ')}
      </Text>
    </Table.Td>
  );
}
