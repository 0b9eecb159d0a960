import { minTouchTarget, spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { PictureTile } from '../../components/PictureTile';
import { Text } from '../../components/Text';
import { useDisplaySettings } from '../../theme/display-settings';
import { useAppTheme } from '../../theme/theme';
import type { CurrentTask } from './current-task';
import { taskStatuses } from './TaskStatus';
import { TaskTitle } from './TaskTitle';
import { useTaskDetails } from './use-task-details';

/** The picture and text of the current task. It leaves the top right corner free for a button. */
export function CurrentTaskSummary({ instance, timing }: CurrentTask): ReactElement {
  const { isLargeText } = useAppTheme();
  const { showsOneTask } = useDisplaySettings().settings;
  const { dueTimeText, summary, changeLabel } = useTaskDetails(instance);
  const pictureProps = { picture: instance.icon, background: 'surface' } as const;

  const timeLabel = (
    <Text variant="caption" weight={600} color="primary">
      {[taskStatuses[timing].label, dueTimeText].join(isLargeText ? '\n' : ' · ')}
    </Text>
  );
  const title = (
    <Text role="heading" variant="title">
      {instance.title}
    </Text>
  );
  const details = (
    <Row wrap gap="xs" style={styles.details}>
      {summary !== '' && (
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      )}
      {changeLabel !== null && <Badge label={changeLabel} background="surface" />}
    </Row>
  );

  if (isLargeText) {
    return (
      <Column gap="xs">
        <Row style={styles.besideButton}>
          <PictureTile {...pictureProps} size={56} />
          {timeLabel}
        </Row>
        {title}
        {details}
      </Column>
    );
  }
  if (showsOneTask) {
    return (
      <Column align="center" gap="xl" style={styles.oneTask}>
        <PictureTile {...pictureProps} size={184} shape="circle" />
        <Column align="center" gap="xs" style={styles.fullWidth}>
          {timeLabel}
          <TaskTitle title={instance.title} />
          {details}
        </Column>
      </Column>
    );
  }
  return (
    <Row gap="lg" align="flex-start">
      <PictureTile {...pictureProps} size={92} />
      <View style={styles.besidePicture}>
        <View style={styles.besideButton}>{timeLabel}</View>
        {title}
        {details}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  oneTask: { paddingTop: spacing.xxl, paddingBottom: spacing.md },
  // The padding starts the title below the corner's button, where it has the full width.
  besidePicture: { flex: 1, gap: 2, paddingTop: 18 },
  besideButton: { paddingRight: minTouchTarget - spacing.xs },
  details: { columnGap: spacing.sm, maxWidth: '100%' },
  fullWidth: { alignSelf: 'stretch' },
});
