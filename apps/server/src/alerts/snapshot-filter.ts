import { type RawBuilder, sql } from 'kysely';

const RECENT_ALERT_COUNT = 20;
const UNANSWERED_ALERT_COUNT = 20;

/**
 * Selects the alerts of a snapshot whose history starts at `startDate`: the most recent ones, the
 * unanswered requests for help of any age, and the latest "Get me home", which may still be open.
 */
export function buildAlertSnapshotFilter(startDate: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`id = any(array(
    (
      select id from alerts
      where household_id = households.id and received_at >= ${startDate}
      order by received_at desc, created_at desc, id desc limit ${sql.lit(RECENT_ALERT_COUNT)}
    ) union all (
      select id from alerts
      where household_id = households.id and kind in ('lost', 'message')
        and message is distinct from 'ok' and acknowledged_at is null and safe_at is null
      order by received_at desc limit ${sql.lit(UNANSWERED_ALERT_COUNT)}
    ) union all (
      select id from alerts
      where household_id = households.id and kind = 'lost' and received_at >= ${startDate}
      order by received_at desc limit 1
    )
  ))`;
}
