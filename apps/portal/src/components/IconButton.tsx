import type { IconName } from '@daily-routine/design/icons';
import { ActionIcon, type ActionIconProps } from '@mantine/core';
import type { ReactElement } from 'react';
import { Icon } from './Icon';

interface IconButtonProps extends ActionIconProps {
  label: string;
  icon: IconName;
  /** Unlike `disabled`, keeps the keyboard focus on a button that has reached the end of its range. */
  isDisabled?: boolean;
  onClick: () => void;
}

export function IconButton({
  label,
  icon,
  isDisabled = false,
  onClick,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <ActionIcon
      {...props}
      aria-label={label}
      aria-disabled={isDisabled}
      onClick={isDisabled ? undefined : onClick}
    >
      <Icon name={icon} />
    </ActionIcon>
  );
}
