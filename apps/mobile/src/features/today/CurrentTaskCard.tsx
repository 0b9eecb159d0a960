import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, EqualColumns, Row } from '../../components/Layout';
import { PictureTile } from '../../components/PictureTile';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useAppTheme } from '../../theme/theme';
import { CompleteButton } from '../validate/CompleteButton';
import type { CurrentTask } from './day-plan';
import { taskStatuses } from './TaskStatus';
import { useTaskDetails } from './use-task-details';

/** In a narrower window, a word of the title may not fit beside the picture. */
const MIN_SIDE_BY_SIDE_WIDTH = 360;

interface CurrentTaskCardProps extends CurrentTask {
  hasLargePicture: boolean;
}

export function CurrentTaskCard({
  instance,
  timing,
  hasLargePicture,
}: CurrentTaskCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { isLargeText } = useAppTheme();
  const { steps, dueTimeText, summary, changeLabel, parentAnswer, spokenText } =
    useTaskDetails(instance);
  const { taskId, date } = instance;
  const isNarrow = useWindowDimensions().width < MIN_SIDE_BY_SIDE_WIDTH;
  const isStacked = hasLargePicture || isLargeText || isNarrow;

  const description = (
    <Column gap="xs" align="flex-start" style={!isStacked && { flex: 1, alignSelf: 'center' }}>
      <Text variant="caption" weight={600} color="primary">
        {taskStatuses[timing].label} · {dueTimeText}
      </Text>
      <Text
        role="heading"
        variant={hasLargePicture ? 'display' : 'title'}
        style={{ alignSelf: 'stretch' }}
      >
        {instance.title}
      </Text>
      {summary !== '' && (
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      )}
      {changeLabel !== null && <Badge label={changeLabel} background="surface" />}
    </Column>
  );

  return (
    <Card variant="hero" background="primaryContainer" gap="lg">
      <Row gap="md" align="flex-start" justify="space-between">
        <PictureTile
          picture={instance.icon}
          size={hasLargePicture && !isLargeText ? 168 : 92}
          background="surface"
        />
        {!isStacked && description}
        <ReadAloudButton text={spokenText} />
      </Row>
      {isStacked && description}
      <EqualColumns gap="sm">
        {steps.length > 0 && (
          <Button
            variant="surface"
            label="Show steps"
            onPress={() => navigation.navigate('Steps', { taskId, date })}
          />
        )}
        <CompleteButton instance={instance} navigationMethod="navigate" />
      </EqualColumns>
      {parentAnswer && <Banner icon="chat-circle-text" {...parentAnswer} />}
    </Card>
  );
}
