import type {
  AnalyticsClient,
  AnalyticsEventName,
} from '@daily-routine/server/src/services/analytics-client';

export interface FakeAnalyticsClient extends AnalyticsClient {
  trackedEvents: AnalyticsEventName[];
}

export function createFakeAnalyticsClient(): FakeAnalyticsClient {
  const trackedEvents: AnalyticsEventName[] = [];
  return { trackedEvents, trackEvent: (name) => void trackedEvents.push(name) };
}
