import { formatCount } from '@daily-routine/client/format/text';
import { useAccount } from '@daily-routine/client/session/hooks';
import type { ManagedUser } from '@daily-routine/domain/admin/schemas';
import { Box, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { UserStatusBadge } from './StatusBadges';
import { useLocalFormatters } from './use-local-formatters';
import { UserMenu, type UserMenuProps } from './UserMenu';

function describeSignInState(
  user: ManagedUser,
  formatDateOf: (timestamp: string) => string,
): string {
  switch (user.status) {
    case 'disabled':
      return 'Cannot sign in';
    case 'invited':
      return user.invitedAt === null
        ? 'Has not signed in yet'
        : `Invited on ${formatDateOf(user.invitedAt)}`;
    case 'active':
      return user.sessionCount === 0
        ? 'Signed out'
        : `Signed in on ${formatCount(user.sessionCount, 'device')}`;
  }
}

export function UserRow(props: UserMenuProps): ReactElement {
  const { user } = props;
  const { formatDateOf } = useLocalFormatters();
  const isCurrentUser = useAccount().userId === user.id;

  return (
    <ListRow
      leading={<Avatar name={user.displayName} size={48} />}
      title={
        <Group gap="sm">
          <Box component="span" miw={0}>
            {isCurrentUser ? `${user.displayName} (you)` : user.displayName}
          </Box>
          <UserStatusBadge user={user} />
        </Group>
      }
      subtitle={
        <>
          <div>{user.email ?? 'Signs in with a code from a parent'}</div>
          <div>{describeSignInState(user, formatDateOf)}</div>
        </>
      }
      trailing={<UserMenu {...props} />}
    />
  );
}
