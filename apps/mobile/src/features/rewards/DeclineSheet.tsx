import { useChildName } from '@daily-routine/client/household/hooks';
import { redemptionMessages } from '@daily-routine/client/rewards/messages';
import type { Redemption } from '@daily-routine/domain/rewards/schemas';
import { MAX_REASON_LENGTH } from '@daily-routine/domain/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';

const messages = redemptionMessages.decline;

interface DeclineSheetProps {
  redemption: Redemption;
  onSubmit: (reason: string) => void;
  onClose: () => void;
}

export function DeclineSheet({ redemption, onSubmit, onClose }: DeclineSheetProps): ReactElement {
  const childName = useChildName();
  const [reason, setReason] = useState('');
  const footer = <Button label={messages.submit} onPress={() => onSubmit(reason)} />;
  return (
    <Sheet isOpen title={messages.getTitle(redemption)} footer={footer} onClose={onClose}>
      <Text color="textMuted">{messages.getDescription(redemption, childName)}</Text>
      <TextField
        label="Reason (optional)"
        maxLength={MAX_REASON_LENGTH}
        value={reason}
        onChangeText={setReason}
      />
    </Sheet>
  );
}
