import { dayPartLabels, getDayPart, type DayPart } from '@daily-routine/client/tasks/day-part';
import type { IconName } from '@daily-routine/design/icons';
import { groupByKey } from '@daily-routine/domain/common/arrays';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { Fragment, type ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import type { CurrentTask } from './current-task';
import { TaskRow } from './TaskRow';

const dayPartIcons: Record<DayPart, IconName> = {
  morning: 'sun-horizon',
  afternoon: 'sun',
  evening: 'moon',
};

interface DayListProps {
  instances: TaskInstance[];
  currentTask?: CurrentTask;
}

export function DayList({ instances, currentTask }: DayListProps): ReactElement[] {
  return [...groupByKey(instances, getDayPart)].map(([dayPart, partInstances]) => (
    <Fragment key={dayPart}>
      <SectionHeader title={dayPartLabels[dayPart]} icon={dayPartIcons[dayPart]} />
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
