import type { Client } from '@daily-routine/client/create-client';
import { startGeofencing } from '../features/geofencing/start-geofencing';
import { startReminders } from '../features/reminders/start-reminders';
import type { AppStatus } from '../platform/app-state';
import type { Platform } from '../platform/platform';
import { startStatusReporting } from './start-status-reporting';
import { startTimeZoneReporting } from './start-time-zone-reporting';

/** Starts all work that must run with no UI mounted. Returns the function that stops it. */
export function startRuntime(platform: Platform, client: Client): () => void {
  const { appState, backgroundTasks } = platform;
  const reminders = startReminders(platform, client);
  const services = [
    startTimeZoneReporting(platform, client),
    startStatusReporting(platform, client),
    reminders,
  ];
  const stopGeofencing = startGeofencing(platform, client);

  async function runServices(): Promise<void> {
    await Promise.all(services.map((service) => service.runNow()));
  }

  async function handleWake(): Promise<void> {
    await Promise.all([client.flushQueues(), runServices()]);
    // The process may be suspended on return, so the reminders must follow the sync before then.
    await reminders.runNow();
  }

  function handleAppStatus(status: AppStatus): void {
    if (status === 'foreground') {
      client.enterForeground();
      void runServices();
    } else {
      client.enterBackground();
    }
  }

  backgroundTasks.setWakeHandler(handleWake);
  backgroundTasks.register().catch((error: unknown) => {
    console.error('Failed to register the background tasks', error);
  });
  const unsubscribeFromAppState = appState.subscribe(handleAppStatus);
  handleAppStatus(appState.getStatus());

  return () => {
    unsubscribeFromAppState();
    stopGeofencing();
    services.forEach((service) => service.dispose());
    client.enterBackground();
  };
}
