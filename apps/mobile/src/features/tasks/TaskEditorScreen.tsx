import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { useTaskForm } from '@daily-routine/client/tasks/use-task-form';
import { listTasks } from '@daily-routine/domain/tasks/schedule';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { StackScreen } from '../../components/StackScreen';
import { useDiscardPrompt } from '../../components/use-discard-prompt';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/platform-context';
import { SaveFooter } from '../parent-mode/SaveFooter';
import { ScheduleFields } from './ScheduleFields';
import { StepsEditor } from './StepsEditor';
import { TaskMenu } from './TaskMenu';
import { TitleFields } from './TitleFields';

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>): ReactElement {
  const source = route.params;
  const { toast } = usePlatform();
  const taskForm = useTaskForm(source, (message) => {
    toast.show(message);
    leaveScreen();
  });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(taskForm.isDirty);
  const savedTask = listTasks(useHouseholdState()).find(
    ({ id }) => source.kind === 'edit' && id === source.task.id,
  );

  return (
    <StackScreen
      title={taskForm.heading}
      action={savedTask && <TaskMenu task={savedTask} onDeleted={leaveScreen} />}
      footer={<SaveFooter label="Save task" form={taskForm} />}
    >
      {savedTask?.paused && (
        <Banner tone="neutral" icon="pause-circle" title="This task is paused." />
      )}
      <TitleFields taskForm={taskForm} />
      <ScheduleFields control={taskForm.form.control} />
      <StepsEditor taskForm={taskForm} />
      {discardPrompt}
    </StackScreen>
  );
}
