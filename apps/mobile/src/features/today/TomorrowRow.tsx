import { formatCount } from '@daily-routine/client/format/text';
import { useHouseholdState, useToday } from '@daily-routine/client/household/hooks';
import { addDays } from '@daily-routine/domain/common/dates';
import { listDaysOffOn } from '@daily-routine/domain/days-off/selectors';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import { listInstancesOn } from '@daily-routine/domain/tasks/instances';
import { getTaskChange } from '@daily-routine/domain/tasks/task-change';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { useAppNavigation } from '../../navigation/use-app-navigation';

/** Returns a line such as "3 tasks · 1 is new". */
function summarizeDay(state: HouseholdState, date: string): string {
  const instances = listInstancesOn(state, date);
  const changeKinds = instances.map((instance) => getTaskChange(state, instance)?.kind);
  const newCount = changeKinds.filter((kind) => kind === 'new').length;
  const movedCount = changeKinds.filter((kind) => kind === 'time_changed').length;
  return [
    ...listDaysOffOn(state, date).map((dayOff) => dayOff.label),
    instances.length === 0 ? 'No tasks' : formatCount(instances.length, 'task'),
    newCount > 0 && formatCount(newCount, 'is new', 'are new'),
    movedCount > 0 && formatCount(movedCount, 'has a new time', 'have a new time'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function TomorrowRow(): ReactElement {
  const navigation = useAppNavigation();
  const summary = summarizeDay(useHouseholdState(), addDays(useToday(), 1));
  return (
    <ListGroup>
      <ListRow
        title="Tomorrow"
        subtitle={summary}
        leading={<PictureTile picture="spiral-calendar" />}
        hasChevron
        onPress={() => navigation.navigate('Tomorrow')}
      />
    </ListGroup>
  );
}
