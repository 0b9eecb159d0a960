import type { ReactElement } from 'react';
import { Icon } from './Icon';

/** Decorative: the row that shows it carries `aria-checked`. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return isSelected ? (
    <Icon name="check-circle" weight="fill" color="primary" />
  ) : (
    <Icon name="circle" color="outline" />
  );
}
