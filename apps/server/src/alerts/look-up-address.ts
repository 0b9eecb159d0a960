import type { Alert } from '@daily-routine/domain/alerts/schemas';
import { getAlertPosition, isUrgent } from '@daily-routine/domain/alerts/selectors';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { defineJob, enqueueJob, URGENT_PRIORITY } from '../jobs/job';
import { lockHousehold } from '../sync/household-version';
import { type AlertKey, alertKeySchema, findAlert, updateAlert } from './queries';

// With either priority, the attempts span about half an hour.
const JOB_OPTIONS = { maxAttempts: 8 };
const URGENT_JOB_OPTIONS = { priority: URGENT_PRIORITY, maxAttempts: 75 };

async function lookUpAddress(
  { database, mapsClient }: ServerContext,
  key: AlertKey,
): Promise<void> {
  const alert = await findAlert(database, key);
  const position = alert?.address === null ? getAlertPosition(alert) : null;
  if (position === null) {
    return;
  }
  const { lat, lng } = position;
  const address = await mapsClient.findAddressAt({ lat, lng });
  if (address === null) {
    return;
  }
  await database.transaction().execute(async (transaction) => {
    await lockHousehold(transaction, key.householdId);
    const currentAlert = await findAlert(transaction, key);
    // A position that changed during the lookup has its own job.
    if (currentAlert?.lat === lat && currentAlert.lng === lng) {
      await updateAlert(transaction, key.householdId, { ...currentAlert, address });
    }
  });
}

export const lookUpAddressJob = defineJob({
  name: 'look_up_alert_address',
  workerPool: 'general',
  payloadSchema: alertKeySchema,
  run: lookUpAddress,
});

/** Does nothing unless `alert` has a position and no address. */
export async function enqueueAddressLookup(
  transaction: Database,
  householdId: string,
  alert: Alert,
): Promise<void> {
  if (alert.lat === null || alert.address !== null) {
    return;
  }
  const jobKey = `${lookUpAddressJob.name}:${householdId}:${alert.id}`;
  const options = { ...(isUrgent(alert) ? URGENT_JOB_OPTIONS : JOB_OPTIONS), jobKey };
  await enqueueJob(transaction, lookUpAddressJob, { householdId, alertId: alert.id }, options);
}
