import { spacing } from '@daily-routine/design/tokens';
import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message?: string;
  /** Says what will happen: "Delete task", not "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown above `message`. */
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactElement {
  const footer = (
    <>
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button variant="surface" label={cancelLabel} onPress={onCancel} />
    </>
  );
  return (
    <Sheet isOpen={isOpen} title={title} footer={footer} onClose={onCancel}>
      {children}
      {message !== undefined && (
        <Text color="textMuted" style={{ paddingHorizontal: spacing.xs }}>
          {message}
        </Text>
      )}
    </Sheet>
  );
}
