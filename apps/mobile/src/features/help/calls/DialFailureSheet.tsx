import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';

interface DialFailureSheetProps {
  isOpen: boolean;
  phoneText: string;
  onClose: () => void;
}

export function DialFailureSheet({
  phoneText,
  ...sheetProps
}: DialFailureSheetProps): ReactElement {
  return (
    <Sheet title="The call did not start" {...sheetProps}>
      <Card padding="xl" gap="sm">
        <Text color="textMuted" align="center">
          Use another phone to call this number.
        </Text>
        <Text selectable variant="display" align="center">
          {phoneText}
        </Text>
      </Card>
    </Sheet>
  );
}
