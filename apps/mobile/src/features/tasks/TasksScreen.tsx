import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { FieldOption } from '../../components/Field';
import { Column } from '../../components/Layout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabScreen } from '../../components/TabScreen';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { UrgentAlertBanner } from '../alerts/UrgentAlertBanner';
import { DaysOffList } from '../days-off/DaysOffList';
import { LockButton } from '../parent-mode/LockButton';
import { TaskList } from './TaskList';
import { TaskWeekView } from './TaskWeekView';

type TasksView = 'list' | 'week' | 'days_off';

const viewOptions: FieldOption<TasksView>[] = [
  { value: 'list', label: 'List' },
  { value: 'week', label: 'Week' },
  { value: 'days_off', label: 'Days off' },
];

export function TasksScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [view, setView] = useState<TasksView>('list');
  const header = (
    <Column gap="md">
      <UrgentAlertBanner />
      <SegmentedControl label="View" options={viewOptions} value={view} onChange={setView} />
    </Column>
  );
  const footer =
    view === 'days_off' ? (
      <Button
        icon="plus"
        label="Add days off"
        onPress={() => navigation.navigate('DayOffEditor', { dayOff: null })}
      />
    ) : (
      <Button
        icon="plus"
        label="New task"
        onPress={() => navigation.navigate('TaskEditor', { kind: 'new' })}
      />
    );

  return (
    <TabScreen
      title="Tasks"
      action={<LockButton />}
      footer={footer}
      layout={view === 'list' ? 'fixed' : 'scroll'}
    >
      {view === 'list' ? <TaskList header={header} /> : header}
      {view === 'week' && <TaskWeekView />}
      {view === 'days_off' && <DaysOffList />}
    </TabScreen>
  );
}
