import type { ReactElement, ReactNode } from 'react';
import classes from './CountList.module.css';

interface CountRowProps {
  leading: ReactNode;
  title: string;
  value?: string;
  /** The length of the bar, from 0 to 1. The text must state the same counts. */
  ratio: number;
  barColor: string;
  footnote?: ReactNode;
}

export function CountRow({
  leading,
  title,
  value,
  ratio,
  barColor,
  footnote,
}: CountRowProps): ReactElement {
  return (
    <li className={classes.row}>
      {leading}
      <div className={classes.content}>
        <div className={classes.title}>
          <span>{title}</span>
          {value && <b>{value}</b>}
        </div>
        <div className={classes.track}>
          <div style={{ width: `${ratio * 100}%`, background: barColor }} />
        </div>
        {footnote && <div className={classes.footnote}>{footnote}</div>}
      </div>
    </li>
  );
}

/** Lays `CountRow` items out in as many columns as fit. */
export function CountList({ children }: { children: ReactNode }): ReactElement {
  return <ul className={classes.list}>{children}</ul>;
}
