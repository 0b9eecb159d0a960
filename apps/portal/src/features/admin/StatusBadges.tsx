import type { ManagedUser } from '@daily-routine/domain/admin/schemas';
import { Badge } from '@mantine/core';
import type { ReactElement } from 'react';

export function UserStatusBadge({ user }: { user: ManagedUser }): ReactElement {
  switch (user.status) {
    case 'active':
      return <Badge>Active</Badge>;
    case 'invited':
      return <Badge color="star">{user.invitedAt === null ? 'Not joined' : 'Invited'}</Badge>;
    case 'disabled':
      return <Badge color="gray">Disabled</Badge>;
  }
}

/** Names the first thing that keeps the household from being fully set up. */
export function HouseholdStatusBadge({ members }: { members: ManagedUser[] }): ReactElement {
  const missingRole = ['parent', 'child'].find(
    (role) => !members.some((member) => member.role === role),
  );
  const invitedCount = members.filter((member) => member.status === 'invited').length;
  const disabledCount = members.filter((member) => member.status === 'disabled').length;

  if (missingRole !== undefined) {
    return <Badge color="star">Needs a {missingRole}</Badge>;
  }
  if (invitedCount > 0) {
    return <Badge color="star">{invitedCount} to join</Badge>;
  }
  if (disabledCount > 0) {
    return <Badge color="gray">{disabledCount} disabled</Badge>;
  }
  return <Badge>Active</Badge>;
}
