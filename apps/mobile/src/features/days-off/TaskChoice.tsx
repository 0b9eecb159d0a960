import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { toggleItem } from '@daily-routine/client/forms/toggle-item';
import type { DayOffFields } from '@daily-routine/domain/days-off/schemas';
import type { Task } from '@daily-routine/domain/tasks/schemas';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Field } from '../../components/Field';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectionMark } from '../../components/SelectionMark';

const scopeOptions = [
  { value: 'all', label: 'All tasks' },
  { value: 'chosen', label: 'Only some' },
];

interface TaskChoiceProps {
  control: Control<DayOffFields>;
  tasks: Task[];
}

export function TaskChoice({ control, tasks }: TaskChoiceProps): ReactElement | null {
  const { formatTime } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'taskIds' });
  const taskIds = field.value;

  if (tasks.length === 0 && taskIds === null) {
    return null;
  }
  return (
    <>
      <Field label="Tasks to pause" error={fieldState.error?.message}>
        <SegmentedControl
          label="Tasks to pause"
          options={scopeOptions}
          value={taskIds === null ? 'all' : 'chosen'}
          onChange={(scope) => field.onChange(scope === 'all' ? null : (taskIds ?? []))}
        />
      </Field>
      {taskIds !== null && (
        <ListGroup>
          {tasks.map((task) => (
            <ListRow
              key={task.id}
              role="checkbox"
              aria-checked={taskIds.includes(task.id)}
              leading={<PictureTile picture={task.icon} size={44} />}
              title={task.title}
              subtitle={formatTime(task.dueTime)}
              trailing={<SelectionMark isSelected={taskIds.includes(task.id)} />}
              onPress={() => field.onChange(toggleItem(taskIds, task.id))}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
