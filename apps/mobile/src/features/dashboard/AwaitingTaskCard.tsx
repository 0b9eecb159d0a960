import {
  describeFinishTime,
  describeReturn,
  returnReasonSuggestions,
} from '@daily-routine/client/dashboard/messages';
import { useTaskReview } from '@daily-routine/client/dashboard/use-task-review';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useChildName, useToday } from '@daily-routine/client/household/hooks';
import { spacing } from '@daily-routine/design/tokens';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EqualColumns } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { ReasonSheet } from '../../components/ReasonSheet';
import { StarBadge } from '../../components/StarBadge';
import { useToastFeedback } from '../parent-mode/use-toast-feedback';

export function AwaitingTaskCard({ instance }: { instance: TaskInstance }): ReactElement {
  const { approveInstances, returnInstance } = useTaskReview(useToastFeedback());
  const childName = useChildName();
  const today = useToday();
  const finishTime = describeFinishTime(instance, today, useFormatters());
  const [isReturning, setIsReturning] = useState(false);

  return (
    <Card padding="none" gap="none">
      <ListRow
        leading={<PictureTile picture={instance.icon} />}
        title={instance.title}
        subtitle={finishTime}
        trailing={<StarBadge count={instance.stars} isSigned />}
      />
      <View style={{ padding: spacing.md, paddingTop: spacing.xs }}>
        <EqualColumns gap="sm">
          <Button
            variant="tonal"
            size="small"
            label="Not yet"
            accessibilityLabel={`Not yet: ${instance.title}`}
            onPress={() => setIsReturning(true)}
          />
          <Button
            size="small"
            icon="check"
            label="Approve"
            accessibilityLabel={`Approve ${instance.title}`}
            onPress={() => approveInstances([instance])}
          />
        </EqualColumns>
      </View>
      <ReasonSheet
        isOpen={isReturning}
        title="Not finished yet?"
        description={describeReturn(instance, childName, today)}
        submitLabel="Send back"
        suggestions={returnReasonSuggestions}
        onSubmit={(reason) => returnInstance(instance, reason)}
        onClose={() => setIsReturning(false)}
      />
    </Card>
  );
}
