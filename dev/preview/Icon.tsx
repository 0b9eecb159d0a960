import { iconPaths } from '@daily-routine/design/icon-paths.generated';
import { iconViewBox, type IconName, type IconWeight } from '@daily-routine/design/icons';
import type { ReactElement } from 'react';

interface IconProps {
  name: IconName;
  size?: number;
  weight?: IconWeight;
}

export function Icon({ name, size = 18, weight = 'regular' }: IconProps): ReactElement {
  return (
    <svg viewBox={iconViewBox} width={size} height={size} fill="currentColor" aria-hidden>
      <path d={iconPaths[name][weight]} />
    </svg>
  );
}
