import { taskMessages } from '@daily-routine/client/tasks/messages';
import { useStepList } from '@daily-routine/client/tasks/use-step-list';
import { MAX_STEP_COUNT, type TaskFields } from '@daily-routine/domain/tasks/schemas';
import { Button, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { StepRow } from './StepRow';
import classes from './StepsEditor.module.css';

interface StepsEditorProps {
  control: Control<TaskFields>;
  onChangeTitle: (title: string, stepIndex: number) => void;
}

export function StepsEditor({ control, onChangeTitle }: StepsEditorProps): ReactElement {
  const stepList = useStepList(control);
  const addButton = (
    <Button
      variant="light"
      size="sm"
      leftSection={<Icon name="plus" size={18} />}
      onClick={stepList.addStep}
    >
      Add a step
    </Button>
  );

  if (stepList.keys.length === 0) {
    return (
      <section aria-label="Steps" className={classes.panel} data-empty>
        <EmptyState
          isCompact
          picture="clipboard"
          title="Break it into steps"
          description={taskMessages.stepsDescription}
          action={addButton}
        />
      </section>
    );
  }
  return (
    <section aria-label="Steps" className={classes.panel}>
      <Title order={3}>Steps</Title>
      <ol className={classes.steps}>
        {stepList.keys.map((key, index) => (
          <StepRow
            key={key}
            control={control}
            index={index}
            stepList={stepList}
            onChangeTitle={(title) => onChangeTitle(title, index)}
          />
        ))}
      </ol>
      {stepList.isFull ? (
        <Text size="sm" c="dimmed">
          A task can have up to {MAX_STEP_COUNT} steps.
        </Text>
      ) : (
        addButton
      )}
    </section>
  );
}
