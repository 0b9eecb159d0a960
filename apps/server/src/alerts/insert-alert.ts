import { randomUUID } from 'node:crypto';
import type { Alert } from '@daily-routine/domain/alerts/schemas';
import type { HouseholdMessage } from '@daily-routine/domain/realtime/messages';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { executePrepared } from '../database/prepared-statements';
import { NOTIFICATION_CHANNEL } from '../realtime/notifications';
import { deliverAlertJob, getDeliveryJobKey } from './delivery/deliver-alert';
import { buildDelivery } from './delivery/queries';
import { convertToRow } from './queries';

/**
 * Stores `alert`, sets a new household version, announces both and queues the delivery. It is one
 * statement, and not a transaction of seven, because a parent is waiting for it.
 * @returns False, with nothing changed, if an alert with this id exists.
 */
export async function insertAlert(
  database: Database,
  householdId: string,
  alert: Alert,
): Promise<boolean> {
  const key = { householdId, alertId: alert.id };
  const version = randomUUID();
  const message: HouseholdMessage = { type: 'household_changed', householdId, version, alert };
  const row = convertToRow(householdId, alert);
  const delivery = buildDelivery(householdId, alert, alert.receivedAt);

  const query = sql`
    with new_alert as (
      insert into alerts (${sql.join(Object.keys(row).map(sql.ref))})
      values (${sql.join(Object.values(row))})
      on conflict do nothing
      returning id
    ), new_delivery as (
      insert into alert_deliveries (${sql.join(Object.keys(delivery).map(sql.ref))})
      select ${sql.join(Object.values(delivery))} from new_alert
    ), new_version as (
      update households set version = ${version} from new_alert where households.id = ${householdId}
    )
    select
      pg_notify(${NOTIFICATION_CHANNEL}, ${JSON.stringify(message)}),
      graphile_worker.add_job(
        identifier => ${deliverAlertJob.name},
        payload => ${JSON.stringify(key)}::json,
        job_key => ${getDeliveryJobKey(key)}
      )
    from new_alert
  `;
  const rows = await executePrepared(database, query);
  return rows.length > 0;
}
