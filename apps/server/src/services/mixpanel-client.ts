import { randomUUID } from 'node:crypto';
import type { Clock } from '@daily-routine/domain/common/clock';
import Mixpanel from 'mixpanel';
import type { AnalyticsClient } from './analytics-client';

/** The library has no timeout, so this bounds the sockets that an unresponsive Mixpanel can hold. */
const MAX_PENDING_EVENT_COUNT = 100;

interface MixpanelOptions {
  token: string;
  /** A project with EU data residency needs `api-eu.mixpanel.com`. */
  host?: string;
  protocol?: 'https' | 'http';
  clock: Clock;
}

export function createMixpanelClient({
  token,
  host = 'api.mixpanel.com',
  protocol = 'https',
  clock,
}: MixpanelOptions): AnalyticsClient {
  const mixpanel = Mixpanel.init(token, { host, protocol, geolocate: false });
  let pendingEventCount = 0;

  return {
    trackEvent(name) {
      if (pendingEventCount >= MAX_PENDING_EVENT_COUNT) {
        return;
      }
      pendingEventCount += 1;
      // An empty distinct_id attributes the event to nobody. Mixpanel refuses placeholder values.
      const properties = {
        distinct_id: '',
        time: Date.parse(clock.getNow()),
        $insert_id: randomUUID(),
      };
      mixpanel.track(name, properties, () => {
        pendingEventCount -= 1;
      });
    },
  };
}
