import { useHouseholdState } from '@daily-routine/client/household/hooks';
import type { Reward } from '@daily-routine/domain/rewards/schemas';
import { findSavingsGoal } from '@daily-routine/domain/rewards/selectors';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useAppTheme } from '../../theme/theme';
import { GoalSheet } from './GoalSheet';

function GoalProgress({ goal, onPress }: { goal: Reward; onPress: () => void }): ReactElement {
  const { starBalance } = useHouseholdState().household;
  const Layout = useAppTheme().isLargeText ? Column : Row;
  const isReached = starBalance >= goal.cost;
  const progressText = isReached ? 'Ready to swap' : `${starBalance} of ${goal.cost}`;

  return (
    <Card
      padding="md"
      aria-label={`Your goal: ${goal.title}, ${progressText}`}
      accessibilityHint="Changes your goal"
      onPress={onPress}
    >
      <Layout gap="md">
        <PictureTile picture={goal.icon} />
        <Column gap="sm" style={{ flexGrow: 1, flexShrink: 1 }}>
          <Row wrap gap="xs" justify="space-between">
            <Text weight={500}>{goal.title}</Text>
            <Text variant="caption" color={isReached ? 'primary' : 'textMuted'}>
              {progressText}
            </Text>
          </Row>
          <ProgressBar label="Stars saved" color="star" progress={starBalance / goal.cost} />
        </Column>
      </Layout>
    </Card>
  );
}

export function GoalCard(): ReactElement {
  const goal = findSavingsGoal(useHouseholdState());
  const [isChoosing, setIsChoosing] = useState(false);
  const openSheet = (): void => setIsChoosing(true);

  return (
    <>
      {goal === undefined ? (
        <Card padding="none">
          <ListRow
            hasChevron
            leading={<PictureTile picture="trophy" />}
            title="Choose a goal"
            subtitle="Pick a reward to save for."
            onPress={openSheet}
          />
        </Card>
      ) : (
        <GoalProgress goal={goal} onPress={openSheet} />
      )}
      {isChoosing && <GoalSheet onClose={() => setIsChoosing(false)} />}
    </>
  );
}
