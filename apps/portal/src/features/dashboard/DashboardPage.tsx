import { formatLongDate } from '@daily-routine/client/format/dates';
import { useChildName, useToday } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';
import { RecentAlertsCard } from '../alerts/RecentAlertsCard';
import { DeviceWarnings } from '../devices/DeviceWarnings';
import { PhoneStatusTile } from '../devices/PhoneStatusTile';
import { FeelingsTodayCard } from '../logs/FeelingsTodayCard';
import { FeelingsWeekCard } from '../logs/FeelingsWeekCard';
import { LatestFeelingTile } from '../logs/LatestFeelingTile';
import { SetupChecklist } from '../setup/SetupChecklist';
import classes from './DashboardPage.module.css';
import { DayTasksCard } from './DayTasksCard';
import { NewTaskButton } from './NewTaskButton';
import { TaskTiles } from './TaskTiles';
import { WaitingCard } from './WaitingCard';

export function DashboardPage(): ReactElement {
  const childName = useChildName();
  const today = useToday();

  return (
    <>
      <PageHeader
        title={`${childName}'s day`}
        subtitle={formatLongDate(today)}
        actions={<NewTaskButton />}
      />
      <DeviceWarnings />
      <SetupChecklist />
      <div className={classes.tiles}>
        <TaskTiles />
        <LatestFeelingTile />
        <PhoneStatusTile />
      </div>
      <div className={classes.columns}>
        <div className={classes.column}>
          <WaitingCard />
          <FeelingsWeekCard />
        </div>
        <div className={classes.column}>
          <FeelingsTodayCard />
          <RecentAlertsCard />
        </div>
      </div>
      <DayTasksCard />
    </>
  );
}
