import { formatLongDate } from '@daily-routine/client/format/dates';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useHouseholdState, useToday } from '@daily-routine/client/household/hooks';
import { addDays } from '@daily-routine/domain/common/dates';
import { findNextInstanceAfter } from '@daily-routine/domain/tasks/instances';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';

interface EmptyDayProps {
  date: string;
  title: string;
}

export function EmptyDay({ date, title }: EmptyDayProps): ReactElement {
  const nextInstance = findNextInstanceAfter(useHouseholdState(), date);
  const tomorrow = addDays(useToday(), 1);
  const { formatTime } = useFormatters();

  function describeNextTask(instance: TaskInstance): string {
    const day = instance.date === tomorrow ? 'tomorrow' : `on ${formatLongDate(instance.date)}`;
    return `Your next task is ${day} at ${formatTime(instance.dueTime)}.`;
  }

  return (
    <EmptyState
      picture="potted-plant"
      title={title}
      message={
        nextInstance
          ? describeNextTask(nextInstance)
          : 'When a parent adds a task, you will see it here.'
      }
    />
  );
}
