import { useDayTasks } from '@daily-routine/client/dashboard/use-day-tasks';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { RowList } from '../../components/ListRow';
import { PeriodButtons } from '../../components/PeriodButtons';
import { SectionCard } from '../../components/SectionCard';
import classes from './DashboardPage.module.css';
import { DayTaskRow } from './DayTaskRow';

export function DayTasksCard(): ReactElement {
  const day = useDayTasks();
  const isDayOff = day.dayOffLabels.length > 0;

  return (
    <SectionCard
      title={day.dateLabel}
      description={isDayOff && `Day off: ${day.dayOffLabels.join(', ')}`}
      action={
        <PeriodButtons
          unit="day"
          hasPrevious={day.hasPreviousDay}
          hasNext={!day.isToday}
          onPrevious={day.showPreviousDay}
          onNext={day.showNextDay}
        />
      }
    >
      {day.instances.length === 0 ? (
        <EmptyState
          isCompact
          picture={isDayOff ? 'beach-with-umbrella' : 'potted-plant'}
          title={day.isToday ? 'Nothing planned today' : 'Nothing was planned'}
          action={
            day.isToday && (
              <Button component={Link} to="/tasks" variant="light" size="sm">
                Plan the day
              </Button>
            )
          }
        />
      ) : (
        <div className={classes.dayTasks}>
          <RowList>
            {day.instances.map((instance) => (
              <DayTaskRow key={instance.id} instance={instance} />
            ))}
          </RowList>
        </div>
      )}
    </SectionCard>
  );
}
