import { taskMessages } from '@daily-routine/client/tasks/messages';
import { useStepList } from '@daily-routine/client/tasks/use-step-list';
import type { TaskForm } from '@daily-routine/client/tasks/use-task-form';
import { MAX_STEP_COUNT } from '@daily-routine/domain/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { Field } from '../../components/Field';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';

export function StepsEditor({ taskForm }: { taskForm: TaskForm }): ReactElement {
  const { control, getValues } = taskForm.form;
  const stepList = useStepList(control);
  const [openStep, setOpenStep] = useState<{ index: number; isNew: boolean } | null>(null);

  function addStep(): void {
    stepList.addStep();
    setOpenStep({ index: stepList.keys.length, isNew: true });
  }

  function closeStep(): void {
    if (openStep?.isNew && getValues(`steps.${openStep.index}.title`).trim() === '') {
      stepList.removeStep(openStep.index);
    }
    setOpenStep(null);
  }

  return (
    <Field
      label="Steps"
      hint={
        stepList.isFull
          ? `A task can have up to ${MAX_STEP_COUNT} steps.`
          : taskMessages.stepsDescription
      }
    >
      <ListGroup>
        {stepList.keys.map((key, index) => (
          <StepRow
            key={key}
            control={control}
            index={index}
            stepList={stepList}
            onEdit={() => setOpenStep({ index, isNew: false })}
          />
        ))}
        <ListRow
          icon="plus"
          title="Add a step"
          titleColor="primary"
          isDisabled={stepList.isFull}
          onPress={addStep}
        />
      </ListGroup>
      {openStep && <StepSheet taskForm={taskForm} index={openStep.index} onClose={closeStep} />}
    </Field>
  );
}
