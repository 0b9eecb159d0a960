import { MAX_TASK_STARS } from '@daily-routine/domain/tasks/schemas';
import { Input } from '@mantine/core';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { StarBadge } from '../../components/StarBadge';
import classes from './TaskDialog.module.css';

interface StarStepperProps {
  value: number;
  onChange: (stars: number) => void;
}

export function StarStepper({ value, onChange }: StarStepperProps): ReactElement {
  return (
    <Input.Wrapper label="Stars" labelElement="div">
      <div role="group" aria-label="Stars" className={classes.stepper}>
        <IconButton
          label="Fewer stars"
          icon="minus"
          isDisabled={value <= 1}
          onClick={() => onChange(value - 1)}
        />
        <output className={classes.stepperValue}>
          <StarBadge count={value} />
        </output>
        <IconButton
          label="More stars"
          icon="plus"
          isDisabled={value >= MAX_TASK_STARS}
          onClick={() => onChange(value + 1)}
        />
      </div>
    </Input.Wrapper>
  );
}
