import type { TaskSource } from '@daily-routine/client/tasks/task-source';
import { useTaskWeek } from '@daily-routine/client/tasks/use-task-week';
import { Button, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { PeriodButtons } from '../../components/PeriodButtons';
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
        <PeriodButtons
          unit="week"
          hasPrevious={week.hasPreviousWeek}
          onPrevious={week.showPreviousWeek}
          onNext={week.showNextWeek}
        >
          {!week.isCurrentWeek && (
            <Button variant="subtle" size="sm" onClick={week.showCurrentWeek}>
              This week
            </Button>
          )}
        </PeriodButtons>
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
