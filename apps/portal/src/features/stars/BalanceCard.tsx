import { useChildName, useHouseholdState, useToday } from '@daily-routine/client/household/hooks';
import type { Reward } from '@daily-routine/domain/rewards/schemas';
import { findSavingsGoal } from '@daily-routine/domain/rewards/selectors';
import { countStarsEarnedOn } from '@daily-routine/domain/stars/selectors';
import { Button, Group, Progress, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { PictureTile } from '../../components/PictureTile';
import { SectionCard } from '../../components/SectionCard';
import { StarHistoryDialog } from './StarHistoryDialog';

function GoalProgress({ goal, starBalance }: { goal: Reward; starBalance: number }): ReactElement {
  const savedCount = Math.min(starBalance, goal.cost);
  return (
    <Group wrap="nowrap" p="md" bdrs="md" bg="var(--color-surface)">
      <PictureTile picture={goal.icon} />
      <Stack flex={1} gap={6} miw={0}>
        <Group justify="space-between" gap="xs">
          <Text fw={500} miw={0}>
            Goal: {goal.title}
          </Text>
          <Text size="sm" c="dimmed">
            {savedCount} of {goal.cost}
          </Text>
        </Group>
        <Progress
          aria-label="Stars saved"
          color="var(--color-star)"
          bg="var(--color-surface-muted)"
          radius="xl"
          value={(savedCount / goal.cost) * 100}
        />
      </Stack>
    </Group>
  );
}

export function BalanceCard(): ReactElement {
  const state = useHouseholdState();
  const childName = useChildName();
  const earnedCount = countStarsEarnedOn(state, useToday());
  const [isHistoryOpen, historyDialog] = useDisclosure();
  const { starBalance } = state.household;
  const goal = findSavingsGoal(state);

  return (
    <SectionCard
      title={`${childName}'s stars`}
      action={
        <Button variant="subtle" size="sm" onClick={historyDialog.open}>
          Open history
        </Button>
      }
    >
      <Stack gap="md" p="md" bdrs="lg" bg="var(--color-star-container)">
        <Group gap="md" px="xs">
          <Icon name="star" weight="fill" size={48} color="var(--color-star)" />
          <Text flex={1} fz={40} fw={600} lh={1.2}>
            {starBalance}
          </Text>
          {earnedCount > 0 && (
            <Text size="sm" c="var(--color-on-star-container)">
              +{earnedCount} today
            </Text>
          )}
        </Group>
        {goal && <GoalProgress goal={goal} starBalance={starBalance} />}
      </Stack>
      {isHistoryOpen && <StarHistoryDialog onClose={historyDialog.close} />}
    </SectionCard>
  );
}
