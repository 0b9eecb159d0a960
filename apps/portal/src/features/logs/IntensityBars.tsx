import { describeIntensity } from '@daily-routine/client/feelings/messages';
import { intensities } from '@daily-routine/domain/feelings/schemas';
import type { ReactElement } from 'react';

export function IntensityBars({ intensity }: { intensity: number }): ReactElement {
  return (
    <svg role="img" width={42} height={22} style={{ flexShrink: 0 }}>
      <title>{describeIntensity(intensity)}</title>
      {intensities.map((level, index) => (
        <rect
          key={level}
          x={index * 9}
          y={12 - index * 3}
          width={6}
          height={10 + index * 3}
          rx={3}
          fill={level <= intensity ? 'var(--color-primary)' : 'var(--color-divider)'}
        />
      ))}
    </svg>
  );
}
