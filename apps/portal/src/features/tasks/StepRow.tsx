import { listTimerOptions } from '@daily-routine/client/tasks/task-options';
import type { StepList } from '@daily-routine/client/tasks/use-step-list';
import type { TaskFields } from '@daily-routine/domain/tasks/schemas';
import { TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ActionMenu } from '../../components/ActionMenu';
import { createDeleteAction, createMoveActions } from '../../components/menu-actions';
import { PicturePicker } from '../../components/PicturePicker';
import { DurationSelect } from './DurationSelect';
import classes from './StepsEditor.module.css';

interface StepRowProps {
  control: Control<TaskFields>;
  index: number;
  stepList: StepList;
  onChangeTitle: (title: string) => void;
}

export function StepRow({ control, index, stepList, onChangeTitle }: StepRowProps): ReactElement {
  const icon = useController({ control, name: `steps.${index}.icon` }).field;
  const title = useController({ control, name: `steps.${index}.title` });
  const timer = useController({ control, name: `steps.${index}.timerSeconds` }).field;
  const { keys, moveStep, removeStep } = stepList;
  const stepNumber = index + 1;

  return (
    <li className={classes.step}>
      <PicturePicker
        label={`Picture for step ${stepNumber}`}
        size={44}
        value={icon.value}
        onChange={icon.onChange}
      />
      <TextInput
        {...title.field}
        className={classes.title}
        aria-label={`Step ${stepNumber}`}
        placeholder={`Step ${stepNumber}`}
        autoComplete="off"
        error={title.fieldState.error?.message}
        onChange={(event) => onChangeTitle(event.currentTarget.value)}
      />
      <DurationSelect
        className={classes.timer}
        aria-label={`Timer for step ${stepNumber}`}
        options={listTimerOptions(timer.value)}
        value={timer.value}
        onChange={timer.onChange}
      />
      <ActionMenu
        label={`Options for step ${stepNumber}`}
        actions={[
          ...createMoveActions({
            isFirst: index === 0,
            isLast: stepNumber === keys.length,
            onMove: (offset) => moveStep(index, index + offset),
          }),
          createDeleteAction(() => removeStep(index), 'Remove'),
        ]}
      />
    </li>
  );
}
