import type { ReactElement } from 'react';
import { Button } from './Button';
import { Card } from './Card';
import { Row } from './Layout';
import { ReadAloudButton } from './ReadAloudButton';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface MessageSheetProps {
  title: string;
  message: string;
  onClose: () => void;
}

/** A message that needs no decision. It is open while it is mounted. */
export function MessageSheet({ title, message, onClose }: MessageSheetProps): ReactElement {
  return (
    <Sheet isOpen title={title} footer={<Button label="OK" onPress={onClose} />} onClose={onClose}>
      <Card>
        <Row justify="space-between">
          <Text>{message}</Text>
          <ReadAloudButton text={`${title}. ${message}`} background="background" />
        </Row>
      </Card>
    </Sheet>
  );
}
