import type { Alert } from '@daily-routine/domain/alerts/schemas';
import { isUrgent } from '@daily-routine/domain/alerts/selectors';
import { addMilliseconds, SECOND_MS } from '@daily-routine/domain/common/dates';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/database';
import type { DB } from '../../database/tables.generated';
import type { AlertKey } from '../queries';

/** An attempt that fails, hangs or dies with its process is repeated after this time. */
const LEASE_DURATION_MS = 20 * SECOND_MS;

export type Delivery = Selectable<DB['alertDeliveries']>;

/** Builds a delivery that is due at once. */
export function buildDelivery(householdId: string, alert: Alert, now: string): Delivery {
  return {
    householdId,
    alertId: alert.id,
    startedAt: now,
    dueAt: now,
    isEmailDue: isUrgent(alert),
    isReminder: false,
    pushedSessionIds: [],
  };
}

/** Postpones a due delivery, which excludes other workers. Returns undefined if it is not due. */
export function leaseDelivery(
  database: Database,
  key: AlertKey,
  now: string,
): Promise<Delivery | undefined> {
  return (
    database
      .updateTable('alertDeliveries')
      .set({ dueAt: addMilliseconds(now, LEASE_DURATION_MS) })
      .where((row) => row.and(key))
      // A first attempt is due even if this process's clock is behind the one that stored it.
      .where((row) => row('dueAt', '<=', now).or('dueAt', '=', row.ref('startedAt')))
      .returningAll()
      .executeTakeFirst()
  );
}

/** Does nothing if the delivery was restarted or leased again, either of which changes `dueAt`. */
export async function updateLeasedDelivery(
  database: Database,
  { householdId, alertId, dueAt }: Delivery,
  fields: Partial<Delivery>,
): Promise<void> {
  await database
    .updateTable('alertDeliveries')
    .set(fields)
    .where((row) => row.and({ householdId, alertId, dueAt }))
    .execute();
}

export async function deleteLeasedDelivery(
  database: Database,
  { householdId, alertId, dueAt }: Delivery,
): Promise<void> {
  await database
    .deleteFrom('alertDeliveries')
    .where((row) => row.and({ householdId, alertId, dueAt }))
    .execute();
}
