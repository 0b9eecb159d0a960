import { instanceStateLabels } from '@daily-routine/client/dashboard/messages';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';

const stylesByState = {
  todo: { color: 'dimmed', icon: null },
  awaiting: {
    color: 'var(--color-on-star-container)',
    icon: <Icon name="hourglass-medium" size={15} />,
  },
  done: { color: 'primary', icon: <Icon name="check-circle" weight="fill" size={15} /> },
  missed: { color: 'dimmed', icon: <Icon name="minus-circle" size={15} /> },
};

export function InstanceState({ state }: Pick<TaskInstance, 'state'>): ReactElement {
  const { color, icon } = stylesByState[state];
  return (
    <Group
      component="span"
      display="inline-flex"
      gap="xs"
      wrap="nowrap"
      c={color}
      style={{ verticalAlign: 'top' }}
    >
      {icon}
      {instanceStateLabels[state]}
    </Group>
  );
}
