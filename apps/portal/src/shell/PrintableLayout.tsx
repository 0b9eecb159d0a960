import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { UrgentAlertBanner } from '../features/alerts/UrgentAlertBanner';

/** Has no navigation, but an urgent alert must still reach the screen. */
export function PrintableLayout(): ReactElement {
  return (
    <>
      <UrgentAlertBanner />
      <Outlet />
    </>
  );
}
