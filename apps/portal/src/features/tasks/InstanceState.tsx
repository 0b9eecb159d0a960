import { instanceStateLabels } from '@daily-routine/client/dashboard/messages';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';

type InstanceStateProps = Pick<TaskInstance, 'state'>;

const stylesByState = {
  todo: { color: 'var(--color-text-muted)', icon: null },
  awaiting: { color: 'var(--color-on-star-container)', icon: 'hourglass-medium' },
  done: { color: 'var(--color-primary)', icon: 'check-circle' },
  missed: { color: 'var(--color-text-muted)', icon: 'minus-circle' },
} as const;

export function InstanceStateIcon({ state }: InstanceStateProps): ReactElement | null {
  const { color, icon } = stylesByState[state];
  return (
    icon && (
      <Icon name={icon} weight={state === 'done' ? 'fill' : 'regular'} size={16} color={color} />
    )
  );
}

export function InstanceState({ state }: InstanceStateProps): ReactElement {
  return (
    <Group
      component="span"
      display="inline-flex"
      gap="xs"
      wrap="nowrap"
      c={stylesByState[state].color}
      style={{ verticalAlign: 'top' }}
    >
      <InstanceStateIcon state={state} />
      {instanceStateLabels[state]}
    </Group>
  );
}
