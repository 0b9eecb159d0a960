import { useWindowEvent } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useBlocker, type BlockerFunction } from 'react-router';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    >
      What you entered has not been saved.
    </ConfirmDialog>
  );
}

/** Asks before a navigation or reload. Mount it only while a form is dirty. */
export function UnsavedChangesGuard({
  shouldBlock,
}: {
  shouldBlock?: BlockerFunction;
}): ReactElement | null {
  const blocker = useBlocker(shouldBlock ?? true);
  useWindowEvent('beforeunload', (event) => event.preventDefault());

  if (blocker.state !== 'blocked') {
    return null;
  }
  return <DiscardDialog onDiscard={blocker.proceed} onClose={blocker.reset} />;
}
