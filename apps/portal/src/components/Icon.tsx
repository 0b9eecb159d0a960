import spriteUrl from '@daily-routine/design/assets/icons.generated.svg';
import type { IconName, IconWeight } from '@daily-routine/design/icons';
import type { ReactElement } from 'react';

interface IconProps {
  name: IconName;
  weight?: IconWeight;
  size?: number;
  /** A CSS colour, such as `var(--color-primary)`. Defaults to the text colour. */
  color?: string;
}

/** Decorative: the adjacent text or the parent's `aria-label` carries the meaning. */
export function Icon({
  name,
  weight = 'regular',
  size = 20,
  color = 'currentColor',
}: IconProps): ReactElement {
  const symbolId = weight === 'fill' ? `${name}-fill` : name;
  return (
    <svg width={size} height={size} style={{ flexShrink: 0, fill: color }} aria-hidden>
      <use href={`${spriteUrl}#${symbolId}`} />
    </svg>
  );
}
