import type { IconName } from '@daily-routine/design/icons';
import type { ReactElement, ReactNode } from 'react';
import { NavLink } from 'react-router';
import { Icon } from '../components/Icon';
import classes from './Sidebar.module.css';

export interface NavigationItem {
  to: string;
  label: string;
  icon: IconName;
  badge?: ReactNode;
}

export function Navigation({ items }: { items: NavigationItem[] }): ReactElement {
  return (
    <nav aria-label="Main" className={classes.navigation}>
      {items.map(({ to, label, icon, badge }) => (
        <NavLink key={to} to={to} className={classes.link}>
          {({ isActive }) => (
            <>
              <Icon name={icon} weight={isActive ? 'fill' : 'regular'} size={22} />
              <span className={classes.text}>{label}</span>
              {badge}
            </>
          )}
        </NavLink>
      ))}
    </nav>
  );
}
