import type { Client } from '@daily-routine/client/create-client';
import * as v from 'valibot';
import type { Platform } from '../platform/platform';
import { getChildHousehold } from './child-household';
import { createRuntimeService, type RuntimeService } from './runtime-service';

/**
 * Moves the household to the zone of the child's phone when that zone changes. A difference alone
 * is not reported, because a parent may have chosen the household's zone in Settings.
 */
export function startTimeZoneReporting({ deviceInfo }: Platform, client: Client): RuntimeService {
  async function reportTimeZone(): Promise<void> {
    const household = getChildHousehold(client);
    const timeZone = deviceInfo.getTimeZone();
    if (household === null || timeZone === null) {
      return;
    }
    const storageKey = `${household.keyPrefix}device-time-zone`;
    const previousTimeZone = client.storage.readValue(storageKey, v.string());
    if (previousTimeZone === null) {
      client.storage.writeValue(storageKey, timeZone);
    } else if (previousTimeZone !== timeZone) {
      const outcome = await household.submitMutation('setTimeZone', { timeZone });
      if (outcome.status === 'applied') {
        client.storage.writeValue(storageKey, timeZone);
      }
    }
  }

  return createRuntimeService(reportTimeZone, [
    client.households.store.subscribe,
    client.clock.minuteStore.subscribe,
  ]);
}
