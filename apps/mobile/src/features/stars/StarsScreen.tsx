import { formatCount } from '@daily-routine/client/format/text';
import { useHouseholdState } from '@daily-routine/client/household/hooks';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import { listRewards } from '@daily-routine/domain/rewards/selectors';
import { useState, type ReactElement } from 'react';
import { Column } from '../../components/Layout';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabScreen';
import { joinSentences } from '../today/join-sentences';
import { BalanceCard } from './BalanceCard';
import { HistoryList } from './HistoryList';
import { RewardGrid } from './RewardGrid';
import { SwapStatusList } from './SwapStatusList';

const viewOptions = [
  { value: 'rewards', label: 'Rewards' },
  { value: 'history', label: 'History' },
] as const;

function describeStars(state: HouseholdState): string {
  return joinSentences([
    `You have ${formatCount(state.household.starBalance, 'star')}`,
    ...listRewards(state).map(({ title, cost }) => `${title} costs ${formatCount(cost, 'star')}`),
  ]);
}

/** Both views scroll in one list, so that switching does not move the view control. */
export function StarsScreen(): ReactElement {
  const [view, setView] = useState<(typeof viewOptions)[number]['value']>('rewards');
  const spokenText = describeStars(useHouseholdState());

  const header = (
    <Column gap="md">
      <TabHeader title="Your stars" action={<ReadAloudButton text={spokenText} />} />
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
