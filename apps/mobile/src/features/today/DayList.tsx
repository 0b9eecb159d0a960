import type { IconName } from '@daily-routine/design/icons';
import { groupByKey } from '@daily-routine/domain/common/arrays';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { Fragment, type ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { getDayPart, type CurrentTask, type DayPart } from './day-plan';
import { TaskRow } from './TaskRow';

const dayPartHeaders: Record<DayPart, { title: string; icon: IconName }> = {
  morning: { title: 'Morning', icon: 'sun-horizon' },
  afternoon: { title: 'Afternoon', icon: 'sun' },
  evening: { title: 'Evening', icon: 'moon' },
};

interface DayListProps {
  instances: TaskInstance[];
  currentTask?: CurrentTask;
}

export function DayList({ instances, currentTask }: DayListProps): ReactElement[] {
  return [...groupByKey(instances, getDayPart)].map(([dayPart, partInstances]) => (
    <Fragment key={dayPart}>
      <SectionHeader {...dayPartHeaders[dayPart]} />
      <ListGroup>
        {partInstances.map((instance) => (
          <TaskRow
            key={instance.id}
            instance={instance}
            status={instance.id === currentTask?.instance.id ? currentTask.timing : instance.state}
          />
        ))}
      </ListGroup>
    </Fragment>
  ));
}
