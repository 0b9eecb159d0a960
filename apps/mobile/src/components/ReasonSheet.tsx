import { MAX_REASON_LENGTH } from '@daily-routine/domain/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { Chip } from './Chip';
import { Row } from './Layout';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface ReasonSheetProps {
  isOpen: boolean;
  title: string;
  description: string;
  submitLabel: string;
  suggestions?: readonly string[];
  /** `reason` can be empty. */
  onSubmit: (reason: string) => void;
  onClose: () => void;
}

/** Asks for an optional reason. It keeps the text while closed, so a tap outside it loses nothing. */
export function ReasonSheet({
  description,
  submitLabel,
  suggestions = [],
  onSubmit,
  ...sheetProps
}: ReasonSheetProps): ReactElement {
  const [reason, setReason] = useState('');

  return (
    <Sheet {...sheetProps} footer={<Button label={submitLabel} onPress={() => onSubmit(reason)} />}>
      <TextField
        label="Reason (optional)"
        hint={description}
        maxLength={MAX_REASON_LENGTH}
        value={reason}
        onChangeText={setReason}
      />
      <Row wrap>
        {suggestions.map((suggestion) => (
          <Chip key={suggestion} label={suggestion} onPress={() => setReason(suggestion)} />
        ))}
      </Row>
    </Sheet>
  );
}
