import { addDays, getLocalDate } from '@daily-routine/domain/common/dates';
import { applyChanges } from '@daily-routine/domain/household/changes';
import { getHouseholdDate } from '@daily-routine/domain/household/selectors';
import { closePastDays } from '@daily-routine/domain/tasks/day-close';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { markHouseholdChanged } from '../sync/household-version';
import { loadHousehold } from '../sync/load-household';
import { storeChanges } from '../sync/store-changes';

/**
 * Stores the missed tasks of every household whose local date has advanced. Households are closed
 * one at a time, so the job uses a single connection and never competes with alerts for the pool.
 */
export async function closeDueHouseholds({
  database,
  clock,
  logger,
}: ServerContext): Promise<void> {
  const zones = await database.selectFrom('households').select('timeZone').distinct().execute();
  for (const { timeZone } of zones) {
    const yesterday = addDays(getLocalDate(clock.getNow(), timeZone), -1);
    // `closedThroughDate` is null until the first mutation, and until then there are no tasks.
    const dueHouseholds = database
      .selectFrom('households')
      .select('id')
      .where('timeZone', '=', timeZone)
      .where('closedThroughDate', '<', yesterday);

    for (const { id } of await dueHouseholds.execute()) {
      try {
        await database.transaction().execute(async (transaction) => {
          // An overlapping run or a sync may have closed it since the list was read.
          const { rows } = await transaction.executeQuery(
            dueHouseholds.where('id', '=', id).forNoKeyUpdate(),
          );
          if (rows.length > 0) {
            await closeLockedHousehold(transaction, id, clock.getNow());
          }
        });
      } catch (error) {
        logger.error({ err: error, householdId: id }, 'Day close failed; the next run retries it');
      }
    }
  }
}

async function closeLockedHousehold(
  transaction: Database,
  householdId: string,
  now: string,
): Promise<void> {
  // `loadHousehold` extends this scope back to the last closed day.
  const scope = { startDate: now.slice(0, 10), taskIds: [] };
  const { state, keys } = await loadHousehold(transaction, householdId, scope);
  const changes = closePastDays(state, getHouseholdDate(state, now));
  await storeChanges(transaction, { state: applyChanges(state, changes), keys }, changes);
  await markHouseholdChanged(transaction, householdId);
}
