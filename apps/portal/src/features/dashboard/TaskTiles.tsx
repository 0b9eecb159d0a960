import { useDashboard } from '@daily-routine/client/dashboard/use-dashboard';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { StatTile } from '../../components/StatTile';

function ProgressRing({ fraction }: { fraction: number }): ReactElement {
  return (
    <svg viewBox="-20 -20 40 40" width={40} height={40} fill="none" strokeWidth={7} aria-hidden>
      <circle r={16.5} stroke="var(--color-primary-container)" />
      {fraction > 0 && (
        <circle
          r={16.5}
          stroke="var(--color-primary)"
          strokeLinecap="round"
          pathLength={100}
          strokeDasharray={`${fraction * 100} 100`}
          transform="rotate(-90)"
        />
      )}
    </svg>
  );
}

export function TaskTiles(): ReactElement {
  const { doneCount, taskCount, starBalance } = useDashboard();
  const hasTasks = taskCount > 0;

  return (
    <>
      <StatTile
        leading={<ProgressRing fraction={hasTasks ? doneCount / taskCount : 0} />}
        value={hasTasks ? `${doneCount} of ${taskCount}` : 'No tasks'}
        label={hasTasks ? 'tasks done' : 'planned today'}
      />
      <StatTile
        leading={<Icon name="star" weight="fill" size={42} color="var(--color-star)" />}
        value={starBalance}
        label={starBalance === 1 ? 'star' : 'stars'}
      />
    </>
  );
}
