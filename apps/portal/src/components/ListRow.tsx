import { Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import classes from './ListRow.module.css';

interface ListRowProps {
  /** A `PictureTile`, `IconTile`, `EmotionFace` or `Avatar`. */
  leading?: ReactNode;
  title: ReactNode;
  subtitle?: ReactNode;
  /** Badges and buttons. They wrap below the text when the row is narrow. */
  trailing?: ReactNode;
  /** Makes the whole row a link. */
  to?: string;
  /** Makes the whole row a button. */
  onClick?: () => void;
}

function RowTitle({
  title,
  to,
  onClick,
}: Pick<ListRowProps, 'title' | 'to' | 'onClick'>): ReactNode {
  if (to !== undefined) {
    return (
      <Link to={to} className={classes.rowAction}>
        {title}
      </Link>
    );
  }
  if (onClick !== undefined) {
    return (
      <button type="button" className={classes.rowAction} onClick={onClick}>
        {title}
      </button>
    );
  }
  return title;
}

/** An `li`; its parent must be a `RowList`. */
export function ListRow({
  leading,
  subtitle,
  trailing,
  ...titleProps
}: ListRowProps): ReactElement {
  return (
    <li className={classes.row}>
      <div className={classes.content}>
        {leading}
        <div className={classes.text}>
          <Text component="div" size="lg" fw={500}>
            <RowTitle {...titleProps} />
          </Text>
          {subtitle && (
            <Text component="div" size="sm" c="dimmed">
              {subtitle}
            </Text>
          )}
        </div>
      </div>
      {trailing && <div className={classes.trailing}>{trailing}</div>}
    </li>
  );
}

export function RowList({ children }: { children: ReactNode }): ReactElement {
  return <ul className={classes.list}>{children}</ul>;
}
