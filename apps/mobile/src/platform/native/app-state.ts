import { AppState as ReactNativeAppState, type AppStateStatus } from 'react-native';
import type { AppState, AppStatus } from '../app-state';

function convertStatus(nativeStatus: AppStateStatus): AppStatus {
  return nativeStatus === 'background' ? 'background' : 'foreground';
}

export const nativeAppState: AppState = {
  getStatus: () => convertStatus(ReactNativeAppState.currentState),
  subscribe(listener) {
    let reportedStatus = nativeAppState.getStatus();
    const subscription = ReactNativeAppState.addEventListener('change', (nativeStatus) => {
      const status = convertStatus(nativeStatus);
      if (status !== reportedStatus) {
        reportedStatus = status;
        listener(status);
      }
    });
    return () => subscription.remove();
  },
};
