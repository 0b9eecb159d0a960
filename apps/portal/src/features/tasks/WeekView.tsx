import type { TaskSource } from '@daily-routine/client/tasks/task-source';
import { useTaskWeek } from '@daily-routine/client/tasks/use-task-week';
import { ActionIcon, Button, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { SectionCard } from '../../components/SectionCard';
import { InstanceState } from './InstanceState';
import { WeekDayColumn } from './WeekDayColumn';
import classes from './WeekView.module.css';

export function WeekView({
  onOpenTask,
}: {
  onOpenTask: (source: TaskSource) => void;
}): ReactElement {
  const week = useTaskWeek();

  return (
    <SectionCard
      title={week.label}
      action={
        <Group gap={0} my={-6} mr={-10} wrap="nowrap">
          {!week.isCurrentWeek && (
            <Button variant="subtle" size="sm" onClick={week.showCurrentWeek}>
              This week
            </Button>
          )}
          <ActionIcon
            color="primary"
            aria-label="Previous week"
            disabled={!week.hasPreviousWeek}
            onClick={week.showPreviousWeek}
          >
            <Icon name="caret-left" />
          </ActionIcon>
          <ActionIcon color="primary" aria-label="Next week" onClick={week.showNextWeek}>
            <Icon name="caret-right" />
          </ActionIcon>
        </Group>
      }
    >
      <div className={classes.week}>
        {week.days.map((day) => (
          <WeekDayColumn key={day.date} day={day} onOpenTask={onOpenTask} />
        ))}
      </div>
      <Group justify="center" gap="xl" mt="lg" fz="sm" aria-hidden>
        <InstanceState state="done" />
        <InstanceState state="awaiting" />
        <InstanceState state="missed" />
      </Group>
    </SectionCard>
  );
}
