import { getAvatarTint, getInitial } from '@daily-routine/design/avatar';
import { Center } from '@mantine/core';
import type { ReactElement } from 'react';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 40 }: AvatarProps): ReactElement {
  return (
    <Center
      component="span"
      w={size}
      h={size}
      flex="none"
      bg={`var(--tint-${getAvatarTint(name)})`}
      c="var(--color-text)"
      fz={size * 0.42}
      fw={600}
      bdrs="xl"
      aria-hidden
    >
      {getInitial(name)}
    </Center>
  );
}
