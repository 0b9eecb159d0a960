import { useHouseholdState, useToday } from '@daily-routine/client/household/hooks';
import { taskMessages } from '@daily-routine/client/tasks/messages';
import { listTaskGroups } from '@daily-routine/client/tasks/task-groups';
import type { TaskSource } from '@daily-routine/client/tasks/task-source';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { RowList } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { TaskRow } from './TaskRow';

interface TaskListProps {
  onOpenTask: (source: TaskSource) => void;
  onOpenTemplates: () => void;
}

export function TaskList({ onOpenTask, onOpenTemplates }: TaskListProps): ReactElement {
  const groups = listTaskGroups(useHouseholdState(), useToday());

  if (groups.length === 0) {
    return (
      <SectionCard>
        <EmptyState
          picture="clipboard"
          title={taskMessages.emptyTitle}
          description={taskMessages.emptyDescription}
          action={
            <Button variant="light" onClick={onOpenTemplates}>
              Add from templates
            </Button>
          }
        />
      </SectionCard>
    );
  }
  return (
    <>
      {groups.map(({ label, tasks }) => (
        <SectionCard key={label} title={label}>
          <RowList>
            {tasks.map((task) => (
              <TaskRow key={task.id} task={task} onOpenTask={onOpenTask} />
            ))}
          </RowList>
        </SectionCard>
      ))}
    </>
  );
}
