import { createFakeAnalyticsClient, type FakeAnalyticsClient } from './fake-analytics-client';
import { createFakeEmailSender, type FakeEmailSender } from './fake-email-sender';
import { createFakeMapsClient, type FakeMapsClient } from './fake-maps-client';
import { createFakePushSender, type FakePushSender } from './fake-push-sender';

interface FakeServices {
  analyticsClient: FakeAnalyticsClient;
  emailSender: FakeEmailSender;
  mapsClient: FakeMapsClient;
  pushSender: FakePushSender;
}

/** Creates an in-memory fake of each external service that `createServer` takes. */
export function createFakeServices(): FakeServices {
  return {
    analyticsClient: createFakeAnalyticsClient(),
    emailSender: createFakeEmailSender(),
    mapsClient: createFakeMapsClient(),
    pushSender: createFakePushSender(),
  };
}
