import { reportOutcome } from '@daily-routine/client/forms/feedback';
import { useMutationAction } from '@daily-routine/client/forms/use-mutation-action';
import type { MutationInput, MutationName } from '@daily-routine/domain/sync/mutators';
import type { ReactElement, ReactNode } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import { createSuccessHandler } from './toasts';

interface DeleteDialogProps<Name extends MutationName> {
  mutationName: Name;
  input: MutationInput<Name>;
  title: string;
  /** Says what will happen. */
  children: ReactNode;
  confirmLabel: string;
  successMessage: string;
  onClose: () => void;
}

/** Submits a destructive mutation once the parent confirms. */
export function DeleteDialog<Name extends MutationName>({
  mutationName,
  input,
  successMessage,
  ...dialogProps
}: DeleteDialogProps<Name>): ReactElement {
  const { submitMutation, isPending, errorMessage } = useMutationAction();

  async function confirmDeletion(): Promise<void> {
    const outcome = await submitMutation(mutationName, input);
    reportOutcome(outcome, successMessage, {
      onSuccess: createSuccessHandler(dialogProps.onClose),
    });
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      isSaving={isPending}
      errorMessage={errorMessage}
      onConfirm={confirmDeletion}
    />
  );
}
