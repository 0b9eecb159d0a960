import { formatDayAndMonth, formatWeekday } from '@daily-routine/client/format/dates';
import { formatCount } from '@daily-routine/client/format/text';
import { useHouseholdState, useToday } from '@daily-routine/client/household/hooks';
import { useNow } from '@daily-routine/client/time/hooks';
import { listAwaitingInstances, listInstancesOn } from '@daily-routine/domain/tasks/instances';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { StarBadge } from '../../components/StarBadge';
import { TabScreen } from '../../components/TabScreen';
import { useScrollToTopOnChange } from '../../components/use-scroll-to-top-on-change';
import { useDisplaySettings } from '../../theme/display-settings';
import { useAppTheme } from '../../theme/theme';
import { OpenAlertBanner } from '../help/OpenAlertBanner';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { AllFinishedCard } from './AllFinishedCard';
import { CurrentTaskCard, CurrentTaskFooter } from './CurrentTaskCard';
import { findCurrentTask } from './current-task';
import { DayList } from './DayList';
import { DayOffBanners } from './DayOffBanners';
import { EmptyDay } from './EmptyDay';
import { TaskRow } from './TaskRow';
import { TomorrowRow } from './TomorrowRow';

function listSubtitleParts(today: string, instances: TaskInstance[]): string[] {
  const doneCount = instances.filter((instance) => instance.state === 'done').length;
  const progress = instances.length === 0 ? [] : [`${doneCount} of ${instances.length} done`];
  return [formatDayAndMonth(today), ...progress];
}

function EarlierAwaitingTasks({ today }: { today: string }): ReactElement | null {
  const instances = listAwaitingInstances(useHouseholdState()).filter(({ date }) => date < today);
  if (instances.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader icon="clock-counter-clockwise" title="From earlier days" />
      <ListGroup>
        {instances.map((instance) => (
          <TaskRow key={instance.id} instance={instance} />
        ))}
      </ListGroup>
    </>
  );
}

export function TodayScreen(): ReactElement {
  const state = useHouseholdState();
  const today = useToday();
  const { isLargeText } = useAppTheme();
  const { showsOneTask, hidesStars } = useDisplaySettings().settings;
  // Holds a date, so that each new day starts with one task again.
  const [expandedDate, setExpandedDate] = useState<string | null>(null);

  const { starBalance, timeZone } = state.household;
  const instances = listInstancesOn(state, today);
  const currentTask = findCurrentTask(instances, useNow(), timeZone);
  const isCollapsible = showsOneTask && currentTask !== undefined;
  const isCollapsed = isCollapsible && expandedDate !== today;

  // A new day or a completed task brings the current task's card back into view.
  const todoCount = instances.filter((instance) => instance.state === 'todo').length;
  const scrollRef = useScrollToTopOnChange(`${today}:${todoCount}`);

  return (
    <TabScreen
      scrollRef={scrollRef}
      title={formatWeekday(today)}
      subtitle={listSubtitleParts(today, instances).join(isLargeText ? '\n' : ' · ')}
      action={
        !hidesStars && (
          <StarBadge
            count={starBalance}
            accessibilityLabel={`You have ${formatCount(starBalance, 'star')}`}
          />
        )
      }
      footer={isLargeText && currentTask && <CurrentTaskFooter instance={currentTask.instance} />}
    >
      <OpenAlertBanner />
      {currentTask && <CurrentTaskCard {...currentTask} />}
      {!currentTask && instances.length > 0 && <AllFinishedCard instances={instances} />}
      <ReminderBanner />
      <DayOffBanners date={today} />
      {instances.length === 0 && <EmptyDay date={today} title="Nothing planned today." />}
      {isCollapsible && (
        <Button
          variant="text"
          icon={isCollapsed ? 'caret-down' : 'caret-up'}
          label={isCollapsed ? 'Show the whole day' : 'Show one task'}
          onPress={() => setExpandedDate(isCollapsed ? today : null)}
        />
      )}
      {!isCollapsed && (
        <>
          <DayList instances={instances} currentTask={currentTask} />
          <EarlierAwaitingTasks today={today} />
          <TomorrowRow />
        </>
      )}
    </TabScreen>
  );
}
