import { Navigate, type RouteObject } from 'react-router';
import { AdminShell } from '../shell/AdminShell';
import { PageErrorBoundary, RootErrorBoundary } from '../shell/ErrorBoundaries';
import { HouseholdGuard } from '../shell/HouseholdGuard';
import { LoadingPage } from '../shell/LoadingPage';
import { NotFoundPage } from '../shell/NotFoundPage';
import { ParentGuard } from '../shell/ParentGuard';
import { ParentShell } from '../shell/ParentShell';
import { PrintableLayout } from '../shell/PrintableLayout';
import { SessionGuard } from '../shell/SessionGuard';

const parentPages: RouteObject[] = [
  {
    index: true,
    lazy: {
      Component: async () => (await import('../features/dashboard/DashboardPage')).DashboardPage,
    },
  },
  {
    path: 'tasks',
    lazy: { Component: async () => (await import('../features/tasks/TasksPage')).TasksPage },
  },
  {
    path: 'rewards',
    lazy: { Component: async () => (await import('../features/rewards/RewardsPage')).RewardsPage },
  },
  {
    path: 'logs',
    lazy: { Component: async () => (await import('../features/logs/LogsPage')).LogsPage },
  },
  {
    path: 'logs/insights',
    lazy: { Component: async () => (await import('../features/logs/InsightsPage')).InsightsPage },
  },
  {
    path: 'alerts',
    lazy: { Component: async () => (await import('../features/alerts/AlertsPage')).AlertsPage },
  },
  {
    path: 'alerts/:alertId',
    lazy: { Component: async () => (await import('../features/alerts/AlertPage')).AlertPage },
  },
  {
    path: 'places',
    lazy: { Component: async () => (await import('../features/places/PlacesPage')).PlacesPage },
  },
  {
    path: 'contacts',
    lazy: {
      Component: async () => (await import('../features/contacts/ContactsPage')).ContactsPage,
    },
  },
  {
    path: 'support-plan',
    lazy: {
      Component: async () =>
        (await import('../features/support-plan/SupportPlanPage')).SupportPlanPage,
    },
  },
  {
    path: 'pin-and-card',
    lazy: {
      Component: async () =>
        (await import('../features/credentials/CredentialsPage')).CredentialsPage,
    },
  },
  {
    path: 'settings',
    lazy: {
      Component: async () => (await import('../features/settings/SettingsPage')).SettingsPage,
    },
  },
];

/** Pages that have no shell, so that they print cleanly. */
const printablePages: RouteObject[] = [
  {
    path: 'report',
    lazy: { Component: async () => (await import('../features/logs/ReportPage')).ReportPage },
  },
];

const adminPages: RouteObject[] = [
  { index: true, element: <Navigate to="households" replace /> },
  {
    path: 'households',
    lazy: {
      Component: async () => (await import('../features/admin/HouseholdsPage')).HouseholdsPage,
    },
  },
  {
    path: 'households/:householdId',
    lazy: {
      Component: async () => (await import('../features/admin/HouseholdPage')).HouseholdPage,
    },
  },
  {
    path: 'administrators',
    lazy: {
      Component: async () =>
        (await import('../features/admin/AdministratorsPage')).AdministratorsPage,
    },
  },
  {
    path: 'audit-log',
    lazy: { Component: async () => (await import('../features/admin/AuditLogPage')).AuditLogPage },
  },
];

function addFallbacks(pages: RouteObject[]): RouteObject[] {
  const children = [...pages, { path: '*', Component: NotFoundPage }];
  return [{ ErrorBoundary: PageErrorBoundary, children }];
}

const householdRoute: RouteObject = {
  Component: HouseholdGuard,
  children: [
    { Component: ParentShell, children: addFallbacks(parentPages) },
    { Component: PrintableLayout, children: printablePages },
  ],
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
