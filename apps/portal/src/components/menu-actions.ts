import type { IconName } from '@daily-routine/design/icons';

export interface MenuAction {
  label: string;
  icon: IconName;
  onClick: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export interface MoveOptions {
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: -1 | 1) => void;
}

export function createEditAction(onClick: () => void): MenuAction {
  return { label: 'Edit', icon: 'pencil-simple', onClick };
}

/** "Remove" is for a part of a form, where nothing is lost until the form is saved. */
export function createDeleteAction(
  onClick: () => void,
  label: 'Delete' | 'Remove' = 'Delete',
): MenuAction {
  return { label, icon: 'trash', isDestructive: true, onClick };
}

export function createMoveActions({ isFirst, isLast, onMove }: MoveOptions): MenuAction[] {
  return [
    { label: 'Move up', icon: 'arrow-up', isDisabled: isFirst, onClick: () => onMove(-1) },
    { label: 'Move down', icon: 'arrow-down', isDisabled: isLast, onClick: () => onMove(1) },
  ];
}
