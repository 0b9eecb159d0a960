import { MAX_TASK_STARS } from '@daily-routine/domain/tasks/schemas';
import { ActionIcon, Input } from '@mantine/core';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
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
        <ActionIcon
          aria-label="Fewer stars"
          disabled={value <= 1}
          onClick={() => onChange(value - 1)}
        >
          <Icon name="minus" />
        </ActionIcon>
        <output className={classes.stepperValue}>
          <StarBadge count={value} />
        </output>
        <ActionIcon
          aria-label="More stars"
          disabled={value >= MAX_TASK_STARS}
          onClick={() => onChange(value + 1)}
        >
          <Icon name="plus" />
        </ActionIcon>
      </div>
    </Input.Wrapper>
  );
}
