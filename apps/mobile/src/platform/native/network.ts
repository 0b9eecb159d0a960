import type { Network } from '@daily-routine/client/dependencies';
import { openWebSocket } from '@daily-routine/client/realtime/open-web-socket';
import NetInfo from '@react-native-community/netinfo';

export function createNativeNetwork(): Network {
  // By default NetInfo polls a Google server. The app's own requests show whether it is online.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    fetch: (url, init) => fetch(url, init),
    openSocket: openWebSocket,
    subscribeToStatus: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected ?? true)),
  };
}
