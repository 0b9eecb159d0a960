import { describeReturn, returnReasonSuggestions } from '@daily-routine/client/dashboard/messages';
import { useTaskReview } from '@daily-routine/client/dashboard/use-task-review';
import { useChildName, useToday } from '@daily-routine/client/household/hooks';
import { MAX_REASON_LENGTH, type TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useToastFeedback } from '../parent-mode/use-toast-feedback';

interface NotYetSheetProps {
  isOpen: boolean;
  instance: TaskInstance;
  onClose: () => void;
}

/** Keeps the typed reason while it is closed, so that a tap outside the sheet loses nothing. */
export function NotYetSheet({ isOpen, instance, onClose }: NotYetSheetProps): ReactElement {
  const { onSuccess } = useToastFeedback();
  const { returnInstance, isPending, errorMessage } = useTaskReview({ onSuccess });
  const description = describeReturn(instance, useChildName(), useToday());
  const [reason, setReason] = useState('');

  return (
    <Sheet
      isOpen={isOpen}
      title="Not finished yet?"
      footer={
        <Button
          label="Send back"
          isLoading={isPending}
          onPress={() => returnInstance(instance, reason)}
        />
      }
      onClose={onClose}
    >
      <TextField
        label="Reason (optional)"
        hint={description}
        error={errorMessage ?? undefined}
        maxLength={MAX_REASON_LENGTH}
        value={reason}
        onChangeText={setReason}
      />
      <Row wrap>
        {returnReasonSuggestions.map((suggestion) => (
          <Chip key={suggestion} label={suggestion} onPress={() => setReason(suggestion)} />
        ))}
      </Row>
    </Sheet>
  );
}
