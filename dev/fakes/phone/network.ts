import type {
  KeyValueStorage,
  Network,
  Socket,
  SocketListeners,
} from '@daily-routine/client/dependencies';
import type { StoreApi } from 'zustand/vanilla';
import { createPersistentStore } from './persistent-store';
import { subscribeToValue } from './subscribe-to-value';

/** With `no_internet` the phone reports a connection, but every request fails. */
export type NetworkMode = 'online' | 'offline' | 'no_internet';

/** What carries requests while the mode is `online`. */
export type Transport = Pick<Network, 'fetch' | 'openSocket'>;

export interface FakeNetwork extends Network {
  store: StoreApi<{ mode: NetworkMode }>;
  setMode(mode: NetworkMode): void;
}

const ABNORMAL_CLOSURE_CODE = 1006;

export const unreachableTransport: Transport = {
  fetch: () => Promise.reject(new Error('fetch failed: the network is unreachable')),
  openSocket(_url, listeners) {
    void Promise.resolve().then(() => listeners.onClose(ABNORMAL_CLOSURE_CODE));
    return { send: () => undefined, close: () => undefined };
  },
};

export function createFakeNetwork(
  transport: Transport,
  systemStorage: KeyValueStorage,
): FakeNetwork {
  const store = createPersistentStore<{ mode: NetworkMode }>(systemStorage, 'network', {
    mode: 'online',
  });

  function getTransport(): Transport {
    return store.getState().mode === 'online' ? transport : unreachableTransport;
  }

  function openSocket(url: string, listeners: SocketListeners): Socket {
    let isClosed = false;
    const unsubscribe = store.subscribe(({ mode }) => {
      if (mode !== 'online') {
        reportClose(ABNORMAL_CLOSURE_CODE);
        socket.close();
      }
    });

    function reportClose(code: number): void {
      if (!isClosed) {
        isClosed = true;
        unsubscribe();
        listeners.onClose(code);
      }
    }

    const socket = getTransport().openSocket(url, { ...listeners, onClose: reportClose });
    return socket;
  }

  return {
    store,
    setMode: (mode) => store.setState({ mode }),
    fetch: (url, init) => getTransport().fetch(url, init),
    openSocket,
    subscribeToStatus: (listener) =>
      subscribeToValue(store, ({ mode }) => mode !== 'offline', listener),
  };
}
