import { instanceStateLabels } from '@daily-routine/client/dashboard/messages';
import { formatLongDate, formatWeekday } from '@daily-routine/client/format/dates';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import type { TaskSource } from '@daily-routine/client/tasks/task-source';
import type { WeekDay, WeekEntry } from '@daily-routine/client/tasks/use-task-week';
import { Button, Text, UnstyledButton, VisuallyHidden } from '@mantine/core';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { PictureTile } from '../../components/PictureTile';
import { InstanceStateIcon } from './InstanceState';
import classes from './WeekView.module.css';

interface OpenTaskProps {
  onOpenTask: (source: TaskSource) => void;
}

function EntryButton({ instance, task, onOpenTask }: WeekEntry & OpenTaskProps): ReactElement {
  const { formatTime } = useFormatters();
  const stateLabel = instanceStateLabels[instance.state];

  return (
    <UnstyledButton
      className={classes.entry}
      disabled={task === undefined}
      onClick={() => task && onOpenTask({ kind: 'edit', task })}
    >
      <PictureTile picture={instance.icon} size={32} />
      <span className={classes.time}>{formatTime(instance.dueTime)}</span>
      <span className={classes.title}>{instance.title}</span>
      <span className={classes.state} title={stateLabel}>
        <InstanceStateIcon state={instance.state} />
        <VisuallyHidden>{stateLabel}</VisuallyHidden>
      </span>
    </UnstyledButton>
  );
}

export function WeekDayColumn({ day, onOpenTask }: { day: WeekDay } & OpenTaskProps): ReactElement {
  const { date, dayOffLabels, entries } = day;

  return (
    <div role="group" aria-label={formatLongDate(date)} className={classes.day}>
      <h3 className={classes.heading} aria-current={day.isToday && 'date'}>
        {day.isToday ? 'Today' : `${formatWeekday(date).slice(0, 3)} ${Number(date.slice(8))}`}
      </h3>
      {dayOffLabels.length > 0 && <p className={classes.dayOff}>{dayOffLabels.join(', ')}</p>}
      {entries.map((entry) => (
        <EntryButton key={entry.instance.id} {...entry} onOpenTask={onOpenTask} />
      ))}
      {entries.length === 0 && (
        <Text size="sm" c="dimmed" ta="center" py="md" className={classes.emptyDay}>
          No tasks
        </Text>
      )}
      {!day.isPast && (
        <Button
          variant="subtle"
          size="sm"
          radius="md"
          aria-label={`Add a task on ${formatLongDate(date)}`}
          leftSection={<Icon name="plus" size={16} />}
          onClick={() => onOpenTask({ kind: 'new', date })}
        >
          Add
        </Button>
      )}
    </div>
  );
}
