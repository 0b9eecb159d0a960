import type {
  AnalyticsClient,
  AnalyticsEventName,
} from '@daily-routine/server/src/services/analytics-client';
import type { ServiceMode } from './service-mode';

export interface FakeAnalyticsClient extends AnalyticsClient {
  trackedEvents: AnalyticsEventName[];
  /** In any mode but `working`, events are lost silently, as with the real client. */
  setMode(mode: ServiceMode): void;
}

export function createFakeAnalyticsClient(): FakeAnalyticsClient {
  const trackedEvents: AnalyticsEventName[] = [];
  let mode: ServiceMode = 'working';

  return {
    trackedEvents,
    setMode(nextMode) {
      mode = nextMode;
    },
    trackEvent(name) {
      if (mode === 'working') {
        trackedEvents.push(name);
      }
    },
  };
}
