import { useDayTasks } from '@daily-routine/client/dashboard/use-day-tasks';
import { ActionIcon, Button, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { RowList } from '../../components/ListRow';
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
        <Group gap={0} m={-10}>
          <ActionIcon
            color="primary"
            aria-label="Previous day"
            disabled={!day.hasPreviousDay}
            onClick={day.showPreviousDay}
          >
            <Icon name="caret-left" />
          </ActionIcon>
          <ActionIcon
            color="primary"
            aria-label="Next day"
            disabled={day.isToday}
            onClick={day.showNextDay}
          >
            <Icon name="caret-right" />
          </ActionIcon>
        </Group>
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
