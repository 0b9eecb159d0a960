import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { DialogBannerContext } from '../components/dialog-banner-context';
import { AlertsNavBadge } from '../features/alerts/AlertsNavBadge';
import { UrgentAlertBanner, UrgentAlertList } from '../features/alerts/UrgentAlertBanner';
import { AppFrame } from './AppFrame';
import { ChildSwitcher } from './ChildSwitcher';
import { Navigation, type NavigationItem } from './Navigation';
import { OfflineBanner } from './OfflineBanner';
import { SignOutButton } from './SignOutButton';

const navigationItems: NavigationItem[] = [
  { to: '/', label: 'Dashboard', icon: 'squares-four' },
  { to: '/tasks', label: 'Tasks', icon: 'list-checks' },
  { to: '/rewards', label: 'Rewards', icon: 'gift' },
  { to: '/logs', label: 'Logs', icon: 'chart-bar' },
  { to: '/alerts', label: 'Alerts', icon: 'bell', badge: <AlertsNavBadge /> },
  { to: '/places', label: 'Places', icon: 'map-pin' },
  { to: '/contacts', label: 'Contacts', icon: 'phone' },
  { to: '/support-plan', label: 'Support plan', icon: 'heart' },
  { to: '/pin-and-card', label: 'PIN and card', icon: 'key' },
  { to: '/settings', label: 'Settings', icon: 'gear' },
];

export function ParentShell(): ReactElement {
  return (
    <AppFrame
      sidebar={
        <>
          <ChildSwitcher />
          <Navigation items={navigationItems} />
          <SignOutButton />
        </>
      }
    >
      <UrgentAlertBanner />
      <OfflineBanner />
      <DialogBannerContext value={<UrgentAlertList />}>
        <Outlet />
      </DialogBannerContext>
    </AppFrame>
  );
}
