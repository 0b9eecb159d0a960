import { Text, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { FormDialog } from './FormDialog';
import { Suggestions } from './Suggestions';

interface ReasonDialogProps {
  title: string;
  /** Says what will happen and who sees the reason. */
  description: string;
  submitLabel: string;
  maxLength: number;
  /** Reasons that fill the field in one click. */
  suggestions?: readonly string[];
  isSaving: boolean;
  errorMessage?: string | null;
  /** `reason` is trimmed and can be empty. */
  onSubmit: (reason: string) => unknown;
  onClose: () => void;
}

/** Asks for the optional reason that goes with a refusal. */
export function ReasonDialog({
  description,
  maxLength,
  suggestions,
  onSubmit,
  ...dialogProps
}: ReasonDialogProps): ReactElement {
  const [reason, setReason] = useState('');

  return (
    <FormDialog
      {...dialogProps}
      isDirty={reason.trim() !== ''}
      onSubmit={() => onSubmit(reason.trim())}
    >
      <Text c="dimmed">{description}</Text>
      <TextInput
        label="Reason (optional)"
        maxLength={maxLength}
        value={reason}
        onChange={(event) => setReason(event.currentTarget.value)}
        data-autofocus
      />
      {suggestions && <Suggestions suggestions={suggestions} onSelect={setReason} />}
    </FormDialog>
  );
}
