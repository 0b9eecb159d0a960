import { useFormatters } from '@daily-routine/client/format/use-formatters';
import type { Task } from '@daily-routine/domain/tasks/schemas';
import { Checkbox, Group, Input, SegmentedControl, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { PictureTile } from '../../components/PictureTile';

interface TaskChoiceProps {
  tasks: Task[];
  /** Task ids, or null for all tasks. */
  value: string[] | null;
  error?: string;
  onChange: (taskIds: string[] | null) => void;
}

const scopeOptions = [
  { value: 'all', label: 'All tasks' },
  { value: 'chosen', label: 'Only some' },
];

export function TaskChoice({
  tasks,
  value,
  error,
  onChange,
}: TaskChoiceProps): ReactElement | null {
  const { formatTime } = useFormatters();

  if (tasks.length === 0 && value === null) {
    return null;
  }
  return (
    <>
      <Input.Wrapper
        label="Tasks to pause"
        labelElement="div"
        error={error}
        errorProps={{ role: 'alert' }}
      >
        <SegmentedControl
          aria-label="Tasks to pause"
          fullWidth
          data={scopeOptions}
          value={value === null ? 'all' : 'chosen'}
          onChange={(scope) => onChange(scope === 'all' ? null : [])}
        />
      </Input.Wrapper>
      {value !== null && (
        <Checkbox.Group value={value} onChange={onChange}>
          <Stack gap="sm">
            {tasks.map((task) => (
              <Group key={task.id} component="label" wrap="nowrap" style={{ cursor: 'pointer' }}>
                <Checkbox value={task.id} />
                <PictureTile picture={task.icon} size={40} />
                <Text span size="md" flex={1} miw={0}>
                  {task.title}
                </Text>
                <Text span size="sm" c="dimmed">
                  {formatTime(task.dueTime)}
                </Text>
              </Group>
            ))}
          </Stack>
        </Checkbox.Group>
      )}
    </>
  );
}
