import logoUrl from '@daily-routine/design/assets/logo.generated.svg';
import { Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';

export function Logo(): ReactElement {
  return (
    <Group gap={10} wrap="nowrap">
      <img src={logoUrl} alt="" width={36} height={36} />
      <Text span size="lg" fw={600}>
        Daily Routine
      </Text>
    </Group>
  );
}
