import { isDeepStrictEqual } from 'node:util';
import { applyRepeatedRequest, createHelpAlert } from '@daily-routine/domain/alerts/build-alert';
import type { HelpRequest } from '@daily-routine/domain/alerts/schemas';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { ConflictError } from '../http/errors';
import { lockHousehold } from '../sync/household-version';
import { restartDelivery } from './delivery/deliver-alert';
import { insertAlert } from './insert-alert';
import { enqueueAddressLookup } from './look-up-address';
import { loadAlert, updateAlert } from './queries';

/** Creates the alert of `request`, or updates it if its id is known. */
export async function receiveHelpRequest(
  { database, clock, analyticsClient }: ServerContext,
  householdId: string,
  request: HelpRequest,
): Promise<void> {
  const now = clock.getNow();
  if (await insertAlert(database, householdId, createHelpAlert(request, now))) {
    analyticsClient.trackEvent('alert_sent');
    return;
  }
  await database
    .transaction()
    .execute((transaction) => storeRepeatedRequest(transaction, householdId, request, now));
}

async function storeRepeatedRequest(
  transaction: Database,
  householdId: string,
  request: HelpRequest,
  now: string,
): Promise<void> {
  await lockHousehold(transaction, householdId);
  const storedAlert = await loadAlert(transaction, { householdId, alertId: request.id });
  if (storedAlert.kind !== request.kind) {
    throw new ConflictError(
      `The id belongs to an alert of kind=${storedAlert.kind}`,
      'alert_kind_mismatch',
    );
  }
  const { alert, shouldNotify } = applyRepeatedRequest(storedAlert, request, now);
  if (isDeepStrictEqual(alert, storedAlert)) {
    return;
  }
  await updateAlert(transaction, householdId, alert);
  await enqueueAddressLookup(transaction, householdId, alert);
  if (shouldNotify) {
    await restartDelivery(transaction, householdId, alert, now);
  }
}
