import { Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Logo } from '../components/Logo';

/** The layout of a full-page state that has no sidebar. */
export function CenteredLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack component="main" align="center" justify="center" mih="100dvh" gap="xl" p="xl">
      <Logo />
      {children}
    </Stack>
  );
}
