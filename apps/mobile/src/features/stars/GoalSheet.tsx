import { formatCount } from '@daily-routine/client/format/text';
import { useMutationAction } from '@daily-routine/client/forms/use-mutation-action';
import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { spacing } from '@daily-routine/design/tokens';
import { listRewards } from '@daily-routine/domain/rewards/selectors';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { SelectionMark } from '../../components/SelectionMark';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

export function GoalSheet({ onClose }: { onClose: () => void }): ReactElement {
  const state = useHouseholdState();
  const goalId = state.household.savingsGoalRewardId;
  const { submitMutation, errorMessage } = useMutationAction();

  async function setGoal(rewardId: string | null): Promise<void> {
    const outcome = await submitMutation('setSavingsGoal', { rewardId });
    if (outcome.status === 'applied') {
      onClose();
    }
  }

  const footer = goalId !== null && (
    <Button variant="surface" label="Remove my goal" onPress={() => setGoal(null)} />
  );
  return (
    <Sheet isOpen title="Choose a goal" footer={footer} onClose={onClose}>
      <Text color="textMuted" style={{ paddingHorizontal: spacing.xs }}>
        Choosing a goal does not use any stars.
      </Text>
      {errorMessage !== null && <Banner title={errorMessage} />}
      <View role="radiogroup" aria-label="Goal">
        <ListGroup>
          {listRewards(state).map(({ id, title, icon, cost }) => (
            <ListRow
              key={id}
              role="radio"
              aria-checked={id === goalId}
              leading={<PictureTile picture={icon} />}
              title={title}
              subtitle={formatCount(cost, 'star')}
              trailing={<SelectionMark isSelected={id === goalId} />}
              onPress={() => setGoal(id)}
            />
          ))}
        </ListGroup>
      </View>
    </Sheet>
  );
}
