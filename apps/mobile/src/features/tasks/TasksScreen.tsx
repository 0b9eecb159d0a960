import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { FieldOption } from '../../components/Field';
import { Column, EqualColumns } from '../../components/Layout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { TabScreen } from '../../components/TabScreen';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useAppTheme } from '../../theme/theme';
import { UrgentAlertBanner } from '../alerts/UrgentAlertBanner';
import { DaysOffList } from '../days-off/DaysOffList';
import { ParentTabAction } from '../parent-mode/ParentTabAction';
import { TaskList } from './TaskList';
import { TaskWeekView } from './TaskWeekView';

type TasksView = 'list' | 'week' | 'days_off';

const viewOptions: FieldOption<TasksView>[] = [
  { value: 'list', label: 'List' },
  { value: 'week', label: 'Week' },
  { value: 'days_off', label: 'Days off' },
];

function TemplatesButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      variant="tonal"
      icon="sparkle"
      label="Templates"
      onPress={() => navigation.navigate('TaskTemplates')}
    />
  );
}

function TasksFooter({ view }: { view: TasksView }): ReactElement {
  const navigation = useAppNavigation();
  const { isLargeText } = useAppTheme();

  if (view === 'days_off') {
    return (
      <Button
        icon="plus"
        label="Add days off"
        onPress={() => navigation.navigate('DayOffEditor', { dayOff: null })}
      />
    );
  }
  return (
    <EqualColumns gap="sm">
      {!isLargeText && <TemplatesButton />}
      <Button
        icon="plus"
        label="New task"
        onPress={() => navigation.navigate('TaskEditor', { kind: 'new' })}
      />
    </EqualColumns>
  );
}

export function TasksScreen(): ReactElement {
  const { isLargeText } = useAppTheme();
  const [view, setView] = useState<TasksView>('list');
  const viewProps = { label: 'View', options: viewOptions, value: view, onChange: setView };
  const header = (
    <Column gap="md">
      <UrgentAlertBanner />
      {isLargeText ? (
        <SelectField isLabelHidden {...viewProps} />
      ) : (
        <SegmentedControl {...viewProps} />
      )}
    </Column>
  );

  return (
    <TabScreen
      title="Tasks"
      action={<ParentTabAction />}
      footer={<TasksFooter view={view} />}
      layout={view === 'list' ? 'fixed' : 'scroll'}
    >
      {view === 'list' ? (
        <TaskList header={header} footer={isLargeText && <TemplatesButton />} />
      ) : (
        header
      )}
      {view === 'week' && <TaskWeekView />}
      {view === 'days_off' && <DaysOffList />}
    </TabScreen>
  );
}
