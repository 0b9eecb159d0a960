import { Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import classes from './StatTile.module.css';

interface StatTileProps {
  /** An icon, face or ring of up to 44 px. */
  leading: ReactNode;
  value: ReactNode;
  label: string;
}

export function StatTile({ leading, value, label }: StatTileProps): ReactElement {
  return (
    <div className={classes.tile} role="group" aria-label={label}>
      <div className={classes.leading}>{leading}</div>
      <div className={classes.text}>
        <div className={classes.value}>{value}</div>
        <Text size="sm" c="dimmed">
          {label}
        </Text>
      </div>
    </div>
  );
}
