import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { spacing } from '@daily-routine/design/tokens';
import type { Reward } from '@daily-routine/domain/rewards/schemas';
import { listRewards } from '@daily-routine/domain/rewards/selectors';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useAppTheme } from '../../theme/theme';
import { RewardCard } from './RewardCard';
import { SwapSheet } from './SwapSheet';
import { useAnyParentText } from './use-any-parent-text';

export function RewardGrid(): ReactElement {
  const state = useHouseholdState();
  const parents = useAnyParentText();
  const { isLargeText } = useAppTheme();
  const [chosenReward, setChosenReward] = useState<Reward | null>(null);

  if (state.rewards.length === 0 && chosenReward === null) {
    return (
      <Card padding="xl">
        <EmptyState
          size="section"
          picture="wrapped-gift"
          title="No rewards yet"
          message={`Ask ${parents} to add rewards. You keep your stars until then.`}
        />
      </Card>
    );
  }
  return (
    <View style={styles.grid}>
      {listRewards(state).map((reward) => (
        <View key={reward.id} style={[styles.cell, { width: isLargeText ? '100%' : '50%' }]}>
          <RewardCard
            reward={reward}
            starBalance={state.household.starBalance}
            onSwap={() => setChosenReward(reward)}
          />
        </View>
      ))}
      {chosenReward && <SwapSheet reward={chosenReward} onClose={() => setChosenReward(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
