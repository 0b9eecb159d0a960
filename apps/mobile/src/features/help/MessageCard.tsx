import { helpMessagePictures } from '@daily-routine/client/alerts/messages';
import type { HelpMessage } from '@daily-routine/domain/alerts/schemas';
import { helpMessageTexts } from '@daily-routine/domain/alerts/wording';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { PictureTile } from '../../components/PictureTile';
import { Text } from '../../components/Text';
import { useAppTheme } from '../../theme/theme';

interface MessageCardProps {
  message: HelpMessage;
  /** Makes the card a button that sends the message. */
  onPress?: () => void;
}

export function MessageCard({ message, onPress }: MessageCardProps): ReactElement {
  const { isLargeText } = useAppTheme();
  return (
    <Card onPress={onPress}>
      <Row gap="lg">
        <PictureTile picture={helpMessagePictures[message]} size={isLargeText ? 52 : 72} />
        <Column flex={1}>
          <Text variant={isLargeText ? 'heading' : 'title'} weight={500}>
            {helpMessageTexts[message]}
          </Text>
        </Column>
        {onPress && !isLargeText && <Icon name="paper-plane-right" color="primary" />}
      </Row>
    </Card>
  );
}
