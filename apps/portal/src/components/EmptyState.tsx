import type { PictureId } from '@daily-routine/design/pictures';
import { Group, Stack, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { PictureTile } from './PictureTile';

interface EmptyStateProps {
  picture?: PictureId;
  title: string;
  /** Says what to do next. */
  description?: ReactNode;
  action?: ReactNode;
  /** For a card that shares the page with other cards. */
  isCompact?: boolean;
}

export function EmptyState({
  picture = 'potted-plant',
  title,
  description,
  action,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  return (
    <Stack
      align="center"
      justify="center"
      flex={isCompact ? 'auto' : 'none'}
      ta="center"
      style={{ textWrap: 'balance' }}
      gap="xs"
      py={isCompact ? 'md' : 48}
    >
      <PictureTile picture={picture} shape="circle" size={isCompact ? 72 : 136} />
      <Text
        size={isCompact ? 'lg' : 'xl'}
        fw={isCompact ? 500 : 600}
        mt={isCompact ? 'sm' : 'lg'}
        maw="100%"
      >
        {title}
      </Text>
      {description && (
        <Text component="div" size={isCompact ? 'sm' : 'md'} c="dimmed" maw="min(28rem, 100%)">
          {description}
        </Text>
      )}
      {action && (
        <Group justify="center" gap="sm" mt={isCompact ? 'sm' : 'lg'}>
          {action}
        </Group>
      )}
    </Stack>
  );
}
