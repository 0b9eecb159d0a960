import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './use-announcement';

interface ErrorStateProps {
  title?: string;
  message?: string;
  size?: 'screen' | 'section';
  onRetry: () => void;
}

export function ErrorState({
  title = 'This did not load.',
  message = 'Check that the phone is online.\nThen try again.',
  size,
  onRetry,
}: ErrorStateProps): ReactElement {
  useAnnouncement(title);
  return (
    <EmptyState picture="electric-plug" title={title} message={message} size={size}>
      <Button variant="tonal" icon="arrow-clockwise" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
