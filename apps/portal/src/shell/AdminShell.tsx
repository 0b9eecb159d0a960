import { useAccount } from '@daily-routine/client/session/hooks';
import type { ReactElement } from 'react';
import { Navigate, Outlet } from 'react-router';
import { AppFrame } from './AppFrame';
import { Navigation, type NavigationItem } from './Navigation';
import { SignOutButton } from './SignOutButton';

const navigationItems: NavigationItem[] = [
  { to: '/admin/households', label: 'Households', icon: 'house' },
  { to: '/admin/administrators', label: 'Administrators', icon: 'users' },
  { to: '/admin/audit-log', label: 'Audit log', icon: 'clipboard-text' },
];

export function AdminShell(): ReactElement {
  if (useAccount().role !== 'admin') {
    return <Navigate to="/" replace />;
  }
  return (
    <AppFrame
      sidebar={
        <>
          <Navigation items={navigationItems} />
          <SignOutButton />
        </>
      }
    >
      <Outlet />
    </AppFrame>
  );
}
