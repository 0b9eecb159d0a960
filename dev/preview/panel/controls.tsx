import type { IconName } from '@daily-routine/design/icons';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Icon } from '../Icon';

interface CardProps {
  icon: IconName;
  title: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
}

export function Card({
  icon,
  title,
  accessory,
  children,
}: PropsWithChildren<CardProps>): ReactElement {
  return (
    <section className="panel-card" aria-label={title}>
      <header>
        <Icon name={icon} size={20} />
        <h2>{title}</h2>
        {accessory}
      </header>
      {children}
    </section>
  );
}

interface ChoiceProps<Value extends string> {
  label: string;
  /** The label of each value. */
  options: Record<Value, string>;
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <div className="panel-segments" role="group" aria-label={label}>
      {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
        <button
          key={optionValue}
          aria-pressed={optionValue === value}
          onClick={() => onChange(optionValue as Value)}
        >
          {optionLabel}
        </button>
      ))}
    </div>
  );
}

export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <select
      className="panel-input"
      aria-label={label}
      title={label}
      value={value}
      onChange={(event) => onChange(event.target.value as Value)}
    >
      {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
        <option key={optionValue} value={optionValue}>
          {optionLabel}
        </option>
      ))}
    </select>
  );
}
