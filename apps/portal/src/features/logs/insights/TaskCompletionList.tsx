import {
  describeTrend,
  formatCompletion,
  insightMessages,
} from '@daily-routine/client/insights/messages';
import type { TaskCompletion } from '@daily-routine/domain/insights/schemas';
import { getCompletionRate } from '@daily-routine/domain/insights/task-completion';
import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { PictureTile } from '../../../components/PictureTile';
import { CountList, CountRow } from './CountList';
import { InsufficientData } from './InsufficientData';

function TaskRow({ task }: { task: TaskCompletion }): ReactElement {
  const trend = describeTrend(task);
  return (
    <CountRow
      leading={<PictureTile picture={task.icon} size={44} />}
      title={task.title}
      value={formatCompletion(task.overall)}
      ratio={getCompletionRate(task.overall)}
      barColor="var(--color-primary)"
      footnote={
        <>
          <Icon name={trend.icon} size={16} />
          {trend.label}
        </>
      }
    />
  );
}

export function TaskCompletionList({ tasks }: { tasks: TaskCompletion[] }): ReactElement {
  if (tasks.length === 0) {
    return <InsufficientData message={insightMessages.noTasks} />;
  }
  return (
    <CountList>
      {tasks.map((task) => (
        <TaskRow key={task.taskId} task={task} />
      ))}
    </CountList>
  );
}
