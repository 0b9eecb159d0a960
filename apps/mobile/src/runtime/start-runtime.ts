import type { Client } from '@daily-routine/client/create-client';
import { startGeofencing } from '../features/geofencing/start-geofencing';
import { startPhotoPrefetch } from '../features/photos/start-photo-prefetch';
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
  // Not among `services`, because a slow download must not delay the reminders.
  const photoPrefetch = startPhotoPrefetch(platform, client);
  const stopGeofencing = startGeofencing(platform, client);

  async function runServices(): Promise<void> {
    await Promise.all(services.map((service) => service.runNow()));
  }

  async function handleWake(): Promise<void> {
    await Promise.all([client.flushQueues(), runServices()]);
    // The process may be suspended on return, so the reminders must follow the sync before then.
    await reminders.runNow();
    await photoPrefetch.runNow();
  }

  function handleAppStatus(status: AppStatus): void {
    if (status === 'foreground') {
      client.enterForeground();
      void runServices();
      void photoPrefetch.runNow();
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
    photoPrefetch.dispose();
    services.forEach((service) => service.dispose());
    client.enterBackground();
  };
}
