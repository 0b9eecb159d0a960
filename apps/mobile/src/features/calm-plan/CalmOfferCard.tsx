import type { LogEntry } from '@daily-routine/domain/feelings/schemas';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmotionFace } from '../../components/EmotionFace';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useAppTheme } from '../../theme/theme';
import { TellParentButton } from './TellParentButton';

const TITLE = 'That is a strong feeling.';
const QUESTION = 'Do you want some help?';

interface CalmOfferCardProps {
  entry: LogEntry;
  onDismiss: () => void;
}

export function CalmOfferCard({ entry, onDismiss }: CalmOfferCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { isLargeText } = useAppTheme();
  useAnnouncement(`${TITLE} ${QUESTION}`);

  return (
    <Card variant="hero" background="primaryContainer">
      <Row gap="md">
        {!isLargeText && <EmotionFace emotion={entry.emotion} size={48} />}
        <Column flex={1}>
          <Text role="heading" variant="heading">
            {TITLE}
          </Text>
          <Text variant="caption" color="textMuted">
            {QUESTION}
          </Text>
        </Column>
        <IconButton icon="x" label="No, thank you" background="transparent" onPress={onDismiss} />
      </Row>
      <Column gap="sm">
        <Button
          icon="heart"
          label="Open my calm plan"
          onPress={() => navigation.navigate('CalmPlan')}
        />
        <TellParentButton variant="surface" />
      </Column>
    </Card>
  );
}
