import { Button, Stack } from '@mantine/core';
import { useState, type ReactElement, type SyntheticEvent } from 'react';
import { NavigationType, type BlockerFunction } from 'react-router';
import { Dialog, type DialogProps } from './Dialog';
import { DialogFooter } from './DialogFooter';
import { SubmitButton } from './SubmitButton';
import { DiscardDialog, UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormDialogProps extends DialogProps {
  submitLabel?: string;
  /** While true, closing the dialog asks for confirmation. */
  isDirty: boolean;
  isSaving: boolean;
  isDestructive?: boolean;
  /** A failure that belongs to no single field. */
  errorMessage?: string | null;
  onSubmit: () => unknown;
}

/** The overlay covers every link but the urgent alert's, so any other navigation is the form's own. */
const isUserNavigation: BlockerFunction = ({ historyAction, nextLocation }) =>
  historyAction === NavigationType.Pop || nextLocation.pathname.startsWith('/alerts/');

/** Open while mounted. The caller unmounts it once the save succeeds. */
export function FormDialog({
  title,
  size,
  submitLabel = 'Save',
  isDirty,
  isSaving,
  isDestructive = false,
  errorMessage,
  onSubmit,
  onClose,
  children,
}: FormDialogProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = isDirty ? () => setIsConfirmingDiscard(true) : onClose;

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    // React propagates events through portals, which would submit an enclosing dialog's form.
    event.stopPropagation();
    if (!isSaving) {
      onSubmit();
    }
  }

  return (
    <Dialog title={title} size={size} onClose={requestClose}>
      <form noValidate onSubmit={handleSubmit}>
        <Stack gap="lg">{children}</Stack>
        <DialogFooter errorMessage={errorMessage}>
          <Button variant="default" onClick={requestClose}>
            Cancel
          </Button>
          <SubmitButton
            type="submit"
            color={isDestructive ? 'urgent' : 'primary'}
            isSaving={isSaving}
          >
            {submitLabel}
          </SubmitButton>
        </DialogFooter>
      </form>
      {isDirty && <UnsavedChangesGuard shouldBlock={isUserNavigation} />}
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Dialog>
  );
}
