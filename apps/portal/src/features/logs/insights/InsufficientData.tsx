import { Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';

/** Stands in for a count that has too few entries behind it. */
export function InsufficientData({ message }: { message: string }): ReactElement {
  return (
    <Group wrap="nowrap" bg="var(--color-background)" c="dimmed" bdrs="md" p="lg">
      <Icon name="info" />
      <Text size="sm">{message}</Text>
    </Group>
  );
}
