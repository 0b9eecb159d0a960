import { formatCount } from '@daily-routine/client/format/text';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { PictureTile } from '../../components/PictureTile';
import { Text } from '../../components/Text';
import { useAppTheme } from '../../theme/theme';

export function AllFinishedCard({ instances }: { instances: TaskInstance[] }): ReactElement {
  const { isLargeText } = useAppTheme();
  const Container = isLargeText ? Column : Row;
  const awaitingCount = instances.filter((instance) => instance.state === 'awaiting').length;
  return (
    <Card variant="hero" background="primaryContainer">
      <Container gap="lg">
        <PictureTile picture="rainbow" size={92} background="surface" />
        <Column gap="xs" style={{ flexShrink: 1 }}>
          <Text role="heading" variant="title">
            No more tasks today.
          </Text>
          <Text variant="caption" color="textMuted">
            {awaitingCount === 0
              ? 'You did them all.'
              : `${formatCount(awaitingCount, 'task is', 'tasks are')} waiting for a check.`}
          </Text>
        </Column>
      </Container>
    </Card>
  );
}
