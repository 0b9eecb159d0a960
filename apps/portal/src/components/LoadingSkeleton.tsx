import { Group, Skeleton, Stack } from '@mantine/core';
import type { ReactElement } from 'react';

/** Placeholder rows with the dimensions of `ListRow`. */
export function LoadingSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <Stack role="status" aria-label="Loading" gap="xl">
      {Array.from({ length: rowCount }, (_, index) => (
        <Group key={index} wrap="nowrap">
          <Skeleton width={48} height={48} flex="none" />
          <Stack gap="sm" flex={1}>
            <Skeleton height={14} width={index % 2 === 0 ? '45%' : '60%'} />
            <Skeleton height={10} width="30%" />
          </Stack>
        </Group>
      ))}
    </Stack>
  );
}
