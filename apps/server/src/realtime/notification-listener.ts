import { SECOND_MS } from '@daily-routine/domain/common/dates';
import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from '../database/pool';
import { NOTIFICATION_CHANNEL, type Notification } from './notifications';

const RECONNECT_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;

interface ListenerOptions {
  databaseUrl: string;
  onNotification(notification: Notification): void;
  /** Called when the connection fails. Notifications are lost until it is restored. */
  onDisconnect(error: unknown): void;
}

export interface NotificationListener {
  isListening(): boolean;
  stop(): Promise<void>;
}

/** Holds one LISTEN connection and restores it when it drops. Resolves after the first attempt. */
export async function startNotificationListener(
  options: ListenerOptions,
): Promise<NotificationListener> {
  let currentClient: pg.Client | null = null;
  let isListening = false;
  let heartbeatTimer: NodeJS.Timeout | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;

  async function startListening(): Promise<void> {
    const client = new pg.Client({
      connectionString: options.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    currentClient = client;
    const handleError = (error: unknown): void => scheduleReconnect(client, error);
    const listen = (): Promise<unknown> => client.query(`listen ${NOTIFICATION_CHANNEL}`);
    client.on('error', handleError);
    client.on('notification', ({ payload }) => {
      if (payload) {
        options.onNotification(JSON.parse(payload) as Notification);
      }
    });

    await client.connect().then(listen).catch(handleError);
    if (client === currentClient) {
      isListening = true;
      // Repeating LISTEN has no effect, but it detects a connection that was dropped silently.
      heartbeatTimer = setInterval(() => void listen().catch(handleError), HEARTBEAT_INTERVAL_MS);
    }
  }

  async function stopListening(): Promise<void> {
    const client = currentClient;
    currentClient = null;
    isListening = false;
    clearInterval(heartbeatTimer);
    clearTimeout(reconnectTimer);
    await client?.end();
  }

  function scheduleReconnect(failedClient: pg.Client, error: unknown): void {
    if (failedClient === currentClient) {
      void stopListening();
      options.onDisconnect(error);
      reconnectTimer = setTimeout(() => void startListening(), RECONNECT_DELAY_MS);
    }
  }

  await startListening();
  return { isListening: () => isListening, stop: stopListening };
}
