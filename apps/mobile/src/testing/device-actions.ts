import { act } from '@testing-library/react-native';
import type { RenderedApp } from './render-app';

/** Suspends the app, sets the clock to `timestamp` and brings the app back. */
export async function resumeAppAt({ platform }: RenderedApp, timestamp: string): Promise<void> {
  await act(async () => {
    platform.appState.setStatus('background');
    platform.clock.setNow(timestamp);
    platform.appState.setStatus('foreground');
  });
}
