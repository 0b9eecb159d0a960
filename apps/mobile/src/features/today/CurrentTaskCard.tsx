import { minTouchTarget, spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
import type { CurrentTask } from './current-task';
import { taskStatuses } from './TaskStatus';
import { TaskTitle } from './TaskTitle';
import { useTaskDetails } from './use-task-details';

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

  const timeLabel = (
    <Text variant="caption" weight={600} color="primary">
      {taskStatuses[timing].label} · {dueTimeText}
    </Text>
  );
  const stepsButton = steps.length > 0 && (
    <Button
      variant="surface"
      icon="list-numbers"
      label="Show steps"
      onPress={() => navigation.navigate('Steps', { taskId, date })}
    />
  );
  const details = (
    <>
      {summary !== '' && (
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      )}
      {changeLabel !== null && <Badge label={changeLabel} background="surface" />}
    </>
  );

  return (
    <Card variant="hero" background="primaryContainer" gap="lg">
      {hasLargePicture && !isLargeText ? (
        <Column align="center" gap="xl" style={styles.largeContent}>
          <PictureTile picture={instance.icon} size={184} shape="circle" background="surface" />
          <Column align="center" gap="xs" style={styles.fullWidth}>
            {timeLabel}
            <TaskTitle title={instance.title} />
            {details}
          </Column>
        </Column>
      ) : (
        <Column gap={isLargeText ? 'sm' : 'lg'} style={!isLargeText && styles.sideBySide}>
          <PictureTile picture={instance.icon} size={isLargeText ? 64 : 92} background="surface" />
          <View style={[styles.description, !isLargeText && styles.besidePicture]}>
            <View style={!isLargeText && styles.besideButton}>{timeLabel}</View>
            <Text role="heading" variant="title" style={styles.fullWidth}>
              {instance.title}
            </Text>
            {details}
          </View>
        </Column>
      )}
      <View style={styles.readAloud}>
        <ReadAloudButton text={spokenText} />
      </View>
      {isLargeText ? (
        stepsButton
      ) : (
        <EqualColumns gap="sm">
          {stepsButton}
          <CompleteButton instance={instance} navigationMethod="navigate" />
        </EqualColumns>
      )}
      {parentAnswer && <Banner icon="chat-circle-text" {...parentAnswer} />}
    </Card>
  );
}

/** Large text would push "I did it" out of view, so it moves from the card to the screen's footer. */
export function CurrentTaskFooter({ instance }: Pick<CurrentTask, 'instance'>): ReactElement {
  return (
    <Row>
      <PictureTile picture={instance.icon} size={56} />
      <Column flex={1}>
        <CompleteButton instance={instance} navigationMethod="navigate" />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  largeContent: { paddingTop: spacing.xxl, paddingBottom: spacing.md },
  sideBySide: { flexDirection: 'row' },
  description: { alignItems: 'flex-start', gap: 2 },
  // The padding starts the title below the read-aloud button, where it has the full width.
  besidePicture: { flex: 1, paddingTop: spacing.xl },
  besideButton: { paddingRight: minTouchTarget - spacing.xs },
  fullWidth: { alignSelf: 'stretch' },
  readAloud: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
