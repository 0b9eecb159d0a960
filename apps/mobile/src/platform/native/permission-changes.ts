import { AppState } from 'react-native';

const listeners = new Set<() => void>();

/**
 * Neither system announces a change of permission. One can follow the app's own request, or any
 * time that the user spent outside the app.
 */
export function subscribeToPermissionChanges(listener: () => void): () => void {
  const notifyListener = (): void => listener();
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') {
      notifyListener();
    }
  });
  listeners.add(notifyListener);
  return () => {
    subscription.remove();
    listeners.delete(notifyListener);
  };
}

export async function runPermissionRequest<Result>(
  requestPermission: () => Promise<Result>,
): Promise<Result> {
  const result = await requestPermission();
  listeners.forEach((listener) => listener());
  return result;
}
