import { useChildName } from '@daily-routine/client/household/hooks';
import type { TaskSource } from '@daily-routine/client/tasks/task-source';
import { Button, SegmentedControl } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/PageHeader';
import { DaysOffCard } from '../days-off/DaysOffCard';
import { TaskDialog } from './TaskDialog';
import { TaskList } from './TaskList';
import { TemplateDialog } from './TemplateDialog';
import { WeekView } from './WeekView';

const viewOptions = [
  { value: 'list', label: 'List' },
  { value: 'week', label: 'Week' },
  { value: 'days-off', label: 'Days off' },
];

/** `?view=` selects a view, and `?dialog=templates` opens the page with the templates showing. */
export function TasksPage(): ReactElement {
  const childName = useChildName();
  const [searchParams, setSearchParams] = useSearchParams();
  const [source, setSource] = useState<TaskSource | null>(null);
  const view = viewOptions.find(({ value }) => value === searchParams.get('view'))?.value ?? 'list';

  const setParams = (params: Record<string, string>): void =>
    setSearchParams(params, { replace: true });
  const openTemplates = (): void => setParams({ view, dialog: 'templates' });
  const closeTemplates = (): void => setParams({ view });

  return (
    <>
      <PageHeader
        title="Tasks"
        subtitle={`${childName}'s routine`}
        actions={
          <>
            <Button variant="default" onClick={openTemplates}>
              Templates
            </Button>
            <Button leftSection={<Icon name="plus" />} onClick={() => setSource({ kind: 'new' })}>
              New task
            </Button>
          </>
        }
      />
      <SegmentedControl
        aria-label="View"
        maw="22rem"
        data={viewOptions}
        value={view}
        onChange={(value) => setParams({ view: value })}
      />
      {view === 'list' && <TaskList onOpenTask={setSource} onOpenTemplates={openTemplates} />}
      {view === 'week' && <WeekView onOpenTask={setSource} />}
      {view === 'days-off' && <DaysOffCard />}

      {searchParams.get('dialog') === 'templates' && <TemplateDialog onClose={closeTemplates} />}
      {source !== null && <TaskDialog source={source} onClose={() => setSource(null)} />}
    </>
  );
}
