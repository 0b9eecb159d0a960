import { ActionIcon, Menu } from '@mantine/core';
import { useRef, type ReactElement } from 'react';
import { Icon } from './Icon';
import type { MenuAction } from './menu-actions';

interface ActionMenuProps {
  /** The accessible name of the button, such as "Options for Brush teeth". */
  label: string;
  actions: MenuAction[];
}

/** The three-dot menu of a row. */
export function ActionMenu({ label, actions }: ActionMenuProps): ReactElement {
  const buttonRef = useRef<HTMLButtonElement>(null);
  // Mantine focuses the first item even if it is disabled, which leaves the focus outside the menu.
  const firstEnabledAction = actions.find((action) => !action.isDisabled);

  function runAction(action: MenuAction): void {
    // The menu item unmounts, so a dialog that `action` opens must return focus to the button.
    buttonRef.current?.focus();
    action.onClick();
  }

  return (
    <Menu>
      <Menu.Target>
        <ActionIcon ref={buttonRef} aria-label={label}>
          <Icon name="dots-three" size={28} color="var(--color-text)" />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {actions.map((action) => (
          <Menu.Item
            key={action.label}
            c={action.isDestructive ? 'urgent' : undefined}
            disabled={action.isDisabled}
            data-autofocus={action === firstEnabledAction || undefined}
            leftSection={<Icon name={action.icon} />}
            onClick={() => runAction(action)}
          >
            {action.label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
