import { formatCount } from '@daily-routine/client/format/text';
import { useHouseholdState, useToday } from '@daily-routine/client/household/hooks';
import { countStarsEarnedOn } from '@daily-routine/domain/stars/selectors';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { GoalCard } from './GoalCard';

export function BalanceCard(): ReactElement {
  const state = useHouseholdState();
  const { starBalance } = state.household;
  const earnedCount = countStarsEarnedOn(state, useToday());

  return (
    <Card variant="hero" background="starContainer">
      <Row wrap justify="space-between">
        <Row
          accessible
          role="img"
          aria-label={`You have ${formatCount(starBalance, 'star')}`}
          gap="md"
        >
          <Icon name="star" weight="fill" size={62} color="star" />
          {/* At this size the number is already larger than the largest text setting. */}
          <Text variant="display" allowFontScaling={false} style={styles.balance}>
            {starBalance}
          </Text>
        </Row>
        {earnedCount > 0 && (
          <Text variant="caption" color="onStarContainer">{`+${earnedCount} today`}</Text>
        )}
      </Row>
      {state.rewards.length > 0 && <GoalCard />}
    </Card>
  );
}

const styles = StyleSheet.create({ balance: { fontSize: 56, lineHeight: 64 } });
