import { systemClock } from '@daily-routine/domain/common/clock';
import type { PushMessage } from '@daily-routine/server/src/services/push-sender';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { CONTROL_SOCKET_PATH, type ControlEvent, type ControlState } from '../control/protocol';
import { createFakeClock, type FakeClock } from '../fakes/clock';

const RETRY_DELAY_MS = 1000;

export interface ControlClient {
  store: StoreApi<ControlState>;
  /** Follows the server's fake clock. */
  clock: FakeClock;
  /** Sets the time of the server and of every open preview. */
  setServerTime(now: string): Promise<void>;
  subscribeToPushes(listener: (message: PushMessage) => void): void;
}

/** Resolves once the control server answers, and reconnects whenever it restarts. */
export function connectToControlServer(controlUrl: string): Promise<ControlClient> {
  const store = createStore<ControlState>(() => ({ apiUrl: '', portalUrl: '', signInCodes: [] }));
  const clock = createFakeClock(systemClock.getNow(), 'running');
  const pushListeners = new Set<(message: PushMessage) => void>();

  const client: ControlClient = {
    store,
    clock,
    subscribeToPushes: (listener) => void pushListeners.add(listener),
    async setServerTime(now) {
      await fetch(`${controlUrl}/clock`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ now }),
      });
    },
  };

  return new Promise((resolve) => {
    subscribeToEvents(controlUrl, (event) => {
      switch (event.type) {
        case 'connected':
          clock.setNow(event.now);
          store.setState(event.state);
          return resolve(client);
        case 'clock_changed':
          return clock.setNow(event.now);
        case 'email_received':
          return store.setState({ signInCodes: event.signInCodes });
        case 'push_sent':
          return pushListeners.forEach((listener) => listener(event.message));
      }
    });
  });
}

function subscribeToEvents(controlUrl: string, listener: (event: ControlEvent) => void): void {
  const socket = new WebSocket(controlUrl.replace(/^http/, 'ws') + CONTROL_SOCKET_PATH);
  socket.onmessage = ({ data }: MessageEvent<string>) => listener(JSON.parse(data) as ControlEvent);
  socket.onclose = () => setTimeout(() => subscribeToEvents(controlUrl, listener), RETRY_DELAY_MS);
}
