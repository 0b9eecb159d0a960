import { formatDayAndMonth, formatWeekday } from '@daily-routine/client/format/dates';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useHouseholdState, useToday } from '@daily-routine/client/household/hooks';
import { spacing } from '@daily-routine/design/tokens';
import { addDays } from '@daily-routine/domain/common/dates';
import { listDaysOffOn } from '@daily-routine/domain/days-off/selectors';
import { listInstancesOn } from '@daily-routine/domain/tasks/instances';
import type { ReactElement } from 'react';
import { Column } from '../../components/Layout';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { DayList } from './DayList';
import { DayOffBanners } from './DayOffBanners';
import { EmptyDay } from './EmptyDay';
import { joinSentences } from './join-sentences';

export function TomorrowScreen(): ReactElement {
  const state = useHouseholdState();
  const date = addDays(useToday(), 1);
  const { formatTime } = useFormatters();
  const instances = listInstancesOn(state, date);
  const emptyTitle = instances.length === 0 ? 'Nothing planned tomorrow.' : null;
  const spokenText = joinSentences([
    `Tomorrow is ${formatWeekday(date)}`,
    ...listDaysOffOn(state, date).map((dayOff) => dayOff.label),
    ...instances.map(({ title, dueTime }) => `${title} at ${formatTime(dueTime)}`),
    emptyTitle,
  ]);

  return (
    <StackScreen title="Tomorrow" action={<ReadAloudButton text={spokenText} />}>
      <Column style={{ paddingHorizontal: spacing.xs }}>
        <Text role="heading" variant="display">
          {formatWeekday(date)}
        </Text>
        <Text color="textMuted">{formatDayAndMonth(date)}</Text>
      </Column>
      <DayOffBanners date={date} />
      {emptyTitle === null ? (
        <DayList instances={instances} />
      ) : (
        <EmptyDay date={date} title={emptyTitle} />
      )}
    </StackScreen>
  );
}
