import type { IconName } from '@daily-routine/design/icons';
import type { TintName } from '@daily-routine/design/tokens';
import type { AuditAction, AuditEntry } from '@daily-routine/domain/admin/schemas';
import { groupByKey } from '@daily-routine/domain/common/arrays';
import { Stack, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowList } from '../../components/ListRow';
import { useLocalFormatters } from './use-local-formatters';

const tilesByAction: Record<AuditAction, { name: IconName; tint: TintName }> = {
  household_created: { name: 'house', tint: 'green' },
  household_renamed: { name: 'pencil-simple', tint: 'blue' },
  household_deleted: { name: 'trash', tint: 'pink' },
  member_added: { name: 'user-plus', tint: 'green' },
  parent_removed: { name: 'user-minus', tint: 'pink' },
  admin_added: { name: 'shield-check', tint: 'purple' },
  invitation_resent: { name: 'paper-plane-tilt', tint: 'yellow' },
  user_renamed: { name: 'pencil-simple', tint: 'blue' },
  email_changed: { name: 'envelope-simple', tint: 'blue' },
  user_disabled: { name: 'prohibit', tint: 'pink' },
  user_enabled: { name: 'check-circle', tint: 'green' },
  sessions_revoked: { name: 'sign-out', tint: 'orange' },
};

function describeAction({ action, targetName, householdName }: AuditEntry): string {
  const person = targetName ?? 'a deleted person';
  const member = householdName === null ? person : `${person} in ${householdName}`;
  const descriptions: Record<AuditAction, string> = {
    household_created: `Created ${householdName}`,
    household_renamed: `Renamed a household to ${householdName}`,
    household_deleted: `Deleted ${householdName}`,
    member_added: `Added ${person} to ${householdName}`,
    parent_removed: `Removed ${person} from ${householdName}`,
    admin_added: `Added ${person} as an administrator`,
    invitation_resent: `Resent the invitation to ${member}`,
    user_renamed: `Changed the name of ${member}`,
    email_changed: `Changed the email address of ${member}`,
    user_disabled: `Disabled the account of ${member}`,
    user_enabled: `Enabled the account of ${member}`,
    sessions_revoked: `Signed out ${member}`,
  };
  return descriptions[action];
}

interface AuditEntryRowProps {
  entry: AuditEntry;
  linksToHousehold: boolean;
}

function AuditEntryRow({ entry, linksToHousehold }: AuditEntryRowProps): ReactElement {
  const { action, actorName, actorEmail, householdId, createdAt } = entry;
  const { formatTimeOf } = useLocalFormatters();
  const actor = actorName === null ? 'Run on the server' : `${actorName} (${actorEmail})`;

  return (
    <ListRow
      leading={<IconTile {...tilesByAction[action]} size={44} />}
      title={
        <Text span fz="md" fw={500}>
          {describeAction(entry)}
        </Text>
      }
      subtitle={`${formatTimeOf(createdAt)} · ${actor}`}
      to={linksToHousehold && householdId !== null ? `/admin/households/${householdId}` : undefined}
    />
  );
}

interface AuditEntryListProps {
  entries: AuditEntry[];
  linksToHousehold?: boolean;
}

export function AuditEntryList({
  entries,
  linksToHousehold = false,
}: AuditEntryListProps): ReactElement {
  const { formatDayOf } = useLocalFormatters();
  const entriesByDay = groupByKey(entries, (entry) => formatDayOf(entry.createdAt));

  return (
    <Stack gap="lg">
      {[...entriesByDay].map(([day, dayEntries]) => (
        <div key={day}>
          <Title order={3} fz="sm" fw={500} c="dimmed">
            {day}
          </Title>
          <RowList>
            {dayEntries.map((entry) => (
              <AuditEntryRow key={entry.id} entry={entry} linksToHousehold={linksToHousehold} />
            ))}
          </RowList>
        </div>
      ))}
    </Stack>
  );
}
