import { listTimerOptions } from '@daily-routine/client/tasks/task-options';
import type { TaskForm } from '@daily-routine/client/tasks/use-task-form';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/SelectField';
import { Sheet } from '../../components/Sheet';
import { TitleFields } from './TitleFields';

interface StepSheetProps {
  taskForm: TaskForm;
  index: number;
  onClose: () => void;
}

/** Writes straight into `taskForm`, so closing the sheet loses nothing. */
export function StepSheet({ taskForm, index, onClose }: StepSheetProps): ReactElement {
  const { control } = taskForm.form;
  const timer = useController({ control, name: `steps.${index}.timerSeconds` }).field;

  return (
    <Sheet
      isOpen
      title={`Step ${index + 1}`}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <TitleFields taskForm={taskForm} stepIndex={index} />
      <SelectField
        label="Timer"
        options={listTimerOptions(timer.value)}
        value={timer.value}
        onChange={timer.onChange}
      />
    </Sheet>
  );
}
