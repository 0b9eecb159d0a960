import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';

interface ErrorStateProps {
  title?: string;
  description?: string;
  onRetry: () => void;
  isRetrying?: boolean;
  isCompact?: boolean;
}

export function ErrorState({
  title = "This didn't load",
  description = 'Check your internet connection, then try again.',
  onRetry,
  isRetrying,
  isCompact,
}: ErrorStateProps): ReactElement {
  return (
    <div role="alert">
      <EmptyState
        picture="electric-plug"
        title={title}
        description={description}
        isCompact={isCompact}
        action={
          <Button
            variant="light"
            loading={isRetrying}
            leftSection={<Icon name="arrow-clockwise" />}
            onClick={() => onRetry()}
          >
            Try again
          </Button>
        }
      />
    </div>
  );
}
