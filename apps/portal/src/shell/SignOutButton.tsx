import { useAccount } from '@daily-routine/client/session/hooks';
import { Text, UnstyledButton } from '@mantine/core';
import type { ReactElement } from 'react';
import { Avatar } from '../components/Avatar';
import classes from './Sidebar.module.css';
import { useSignOut } from './use-sign-out';

export function SignOutButton(): ReactElement {
  const { displayName } = useAccount();
  const signOut = useSignOut();

  return (
    <UnstyledButton className={classes.account} onClick={signOut}>
      <Avatar name={displayName} size={36} />
      <span className={classes.text}>
        <Text span size="md" fw={500} truncate>
          {displayName}
        </Text>
        <Text span size="sm" c="dimmed">
          Sign out
        </Text>
      </span>
    </UnstyledButton>
  );
}
