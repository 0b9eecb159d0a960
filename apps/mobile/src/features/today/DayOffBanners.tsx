import { formatLongDate } from '@daily-routine/client/format/dates';
import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { addDays } from '@daily-routine/domain/common/dates';
import { listDaysOffOn } from '@daily-routine/domain/days-off/selectors';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';

export function DayOffBanners({ date }: { date: string }): ReactElement[] {
  return listDaysOffOn(useHouseholdState(), date).map(({ id, label, taskIds, endDate }) => (
    <Banner
      key={id}
      tone="info"
      icon="calendar-check"
      title={label}
      message={`${taskIds === null ? 'Your' : 'Some'} tasks are paused. They start again on ${formatLongDate(addDays(endDate, 1))}.`}
    />
  ));
}
