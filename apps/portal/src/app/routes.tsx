import { Navigate, type RouteObject } from 'react-router';
import { AdminShell } from '../shell/AdminShell';
import { PageErrorBoundary, RootErrorBoundary } from '../shell/ErrorBoundaries';
import { HouseholdGuard } from '../shell/HouseholdGuard';
import { HouseholdLinkGuard } from '../shell/HouseholdLinkGuard';
import { LoadingPage } from '../shell/LoadingPage';
import { NotFoundPage } from '../shell/NotFoundPage';
import { ParentGuard } from '../shell/ParentGuard';
import { ParentShell } from '../shell/ParentShell';
import { SessionGuard } from '../shell/SessionGuard';

// The object form of `lazy` would show a blank page, and no error boundary, if a chunk failed to load.
const parentPages: RouteObject[] = [
  {
    index: true,
    lazy: async () => ({
      Component: (await import('../features/dashboard/DashboardPage')).DashboardPage,
    }),
  },
  {
    path: 'tasks',
    lazy: async () => ({ Component: (await import('../features/tasks/TasksPage')).TasksPage }),
  },
  {
    path: 'rewards',
    lazy: async () => ({
      Component: (await import('../features/rewards/RewardsPage')).RewardsPage,
    }),
  },
  {
    path: 'logs',
    lazy: async () => ({ Component: (await import('../features/logs/LogsPage')).LogsPage }),
  },
  {
    path: 'logs/insights',
    lazy: async () => ({ Component: (await import('../features/logs/InsightsPage')).InsightsPage }),
  },
  {
    path: 'alerts',
    Component: HouseholdLinkGuard,
    children: [
      {
        index: true,
        lazy: async () => ({
          Component: (await import('../features/alerts/AlertsPage')).AlertsPage,
        }),
      },
      {
        path: ':alertId',
        lazy: async () => ({ Component: (await import('../features/alerts/AlertPage')).AlertPage }),
      },
    ],
  },
  {
    path: 'places',
    lazy: async () => ({ Component: (await import('../features/places/PlacesPage')).PlacesPage }),
  },
  {
    path: 'contacts',
    lazy: async () => ({
      Component: (await import('../features/contacts/ContactsPage')).ContactsPage,
    }),
  },
  {
    path: 'support-plan',
    lazy: async () => ({
      Component: (await import('../features/support-plan/SupportPlanPage')).SupportPlanPage,
    }),
  },
  {
    path: 'pin-and-card',
    lazy: async () => ({
      Component: (await import('../features/credentials/CredentialsPage')).CredentialsPage,
    }),
  },
  {
    path: 'settings',
    lazy: async () => ({
      Component: (await import('../features/settings/SettingsPage')).SettingsPage,
    }),
  },
];

/** Has no shell, so that it prints cleanly. */
const reportPage: RouteObject = {
  path: 'report',
  lazy: async () => ({ Component: (await import('../features/logs/ReportPage')).ReportPage }),
};

const adminPages: RouteObject[] = [
  { index: true, element: <Navigate to="households" replace /> },
  {
    path: 'households',
    lazy: async () => ({
      Component: (await import('../features/admin/HouseholdsPage')).HouseholdsPage,
    }),
  },
  {
    path: 'households/:householdId',
    lazy: async () => ({
      Component: (await import('../features/admin/HouseholdPage')).HouseholdPage,
    }),
  },
  {
    path: 'administrators',
    lazy: async () => ({
      Component: (await import('../features/admin/AdministratorsPage')).AdministratorsPage,
    }),
  },
  {
    path: 'audit-log',
    lazy: async () => ({
      Component: (await import('../features/admin/AuditLogPage')).AuditLogPage,
    }),
  },
];

function addFallbacks(pages: RouteObject[]): RouteObject[] {
  const children = [...pages, { path: '*', Component: NotFoundPage }];
  return [{ ErrorBoundary: PageErrorBoundary, children }];
}

const householdRoute: RouteObject = {
  Component: HouseholdGuard,
  children: [{ Component: ParentShell, children: addFallbacks(parentPages) }, reportPage],
};

export const routes: RouteObject[] = [
  {
    Component: SessionGuard,
    ErrorBoundary: RootErrorBoundary,
    HydrateFallback: LoadingPage,
    children: [
      { Component: ParentGuard, children: [householdRoute] },
      { path: 'admin', Component: AdminShell, children: addFallbacks(adminPages) },
    ],
  },
];
