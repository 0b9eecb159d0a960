import { spacing } from '@daily-routine/design/tokens';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { BalanceCard } from './BalanceCard';
import { HistoryList } from './HistoryList';
import { RewardGrid } from './RewardGrid';
import { SwapStatusList } from './SwapStatusList';

const viewOptions = [
  { value: 'rewards', label: 'Rewards' },
  { value: 'history', label: 'History' },
] as const;

/** Both views scroll in one list, so that switching does not move the view control. */
export function StarsScreen(): ReactElement {
  const [view, setView] = useState<(typeof viewOptions)[number]['value']>('rewards');
  const header = (
    <Column gap="md">
      <Text role="heading" variant="display" style={styles.title}>
        Your stars
      </Text>
      <BalanceCard />
      <SegmentedControl label="View" options={viewOptions} value={view} onChange={setView} />
      {view === 'rewards' && (
        <>
          <SwapStatusList />
          <RewardGrid />
        </>
      )}
    </Column>
  );

  return (
    <Screen layout="fixed">
      <HistoryList header={header} isHistoryVisible={view === 'history'} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md, paddingHorizontal: spacing.xs },
});
