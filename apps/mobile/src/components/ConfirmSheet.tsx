import type { IconName } from '@daily-routine/design/icons';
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
  /** For the child's sheets, whose buttons must be usable without reading. Cancel gets a cross. */
  confirmIcon?: IconName;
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
  confirmIcon,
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
        icon={confirmIcon}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button variant="surface" icon={confirmIcon && 'x'} label={cancelLabel} onPress={onCancel} />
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
