import { toggleItem } from '@daily-routine/client/forms/toggle-item';
import type { ReactElement, ReactNode } from 'react';
import classes from './ToggleGroup.module.css';

interface ToggleGroupProps<Value> {
  label: string;
  columnCount: number;
  options: { value: Value; label: string; accessibleName?: string; icon?: ReactNode }[];
  values: Value[];
  onChange: (values: Value[]) => void;
}

/** A grid of buttons, any number of which can be selected. */
export function ToggleGroup<Value>({
  label,
  columnCount,
  options,
  values,
  onChange,
}: ToggleGroupProps<Value>): ReactElement {
  return (
    <fieldset
      className={classes.group}
      style={{ gridTemplateColumns: `repeat(${columnCount}, 1fr)` }}
    >
      <legend>{label}</legend>
      {options.map((option) => (
        <button
          key={option.label}
          type="button"
          aria-label={option.accessibleName}
          aria-pressed={values.includes(option.value)}
          onClick={() => onChange(toggleItem(values, option.value))}
        >
          {option.icon}
          {option.label}
        </button>
      ))}
    </fieldset>
  );
}
