import { Button, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Dialog } from './Dialog';
import { DialogFooter } from './DialogFooter';
import { SubmitButton } from './SubmitButton';

interface ConfirmDialogProps {
  title: string;
  /** Says what will happen. */
  children: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isSaving?: boolean;
  errorMessage?: string | null;
  onConfirm: () => void;
  onClose: () => void;
}

/** Open while mounted. The caller unmounts it once the confirmed action succeeds. */
export function ConfirmDialog({
  title,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isSaving = false,
  errorMessage,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog title={title} size="sm" onClose={onClose}>
      <Text component="div" c="dimmed">
        {children}
      </Text>
      <DialogFooter errorMessage={errorMessage}>
        <Button variant="default" onClick={onClose} data-autofocus>
          {cancelLabel}
        </Button>
        <SubmitButton
          color={isDestructive ? 'urgent' : 'primary'}
          isSaving={isSaving}
          onClick={() => onConfirm()}
        >
          {confirmLabel}
        </SubmitButton>
      </DialogFooter>
    </Dialog>
  );
}
