import { addMilliseconds, HOUR_MS } from '@daily-routine/domain/common/dates';
import { SILENCE_THRESHOLD_HOURS } from '@daily-routine/domain/devices/selectors';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import type { CronJob } from '../jobs/job';
import { createSilentPhoneNotice } from './messages';
import { notifyParents } from './notify-parents';

/** Marks and returns each child's latest phone if it watches places and has an unreported silence. */
function markSilentPhones(
  transaction: Database,
  now: string,
): Promise<{ householdId: string; childName: string }[]> {
  return transaction
    .updateTable('sessions')
    .from(['householdMembers', 'users'])
    .set({ silenceReportedAt: now })
    .whereRef('householdMembers.userId', '=', 'sessions.userId')
    .whereRef('users.id', '=', 'sessions.userId')
    .where('users.role', '=', 'child')
    .where('users.active', '=', true)
    .where('sessions.locationStatus', '=', 'always')
    .where('sessions.lastContactAt', '<=', addMilliseconds(now, -SILENCE_THRESHOLD_HOURS * HOUR_MS))
    .where(({ eb, or, ref }) =>
      or([
        eb('sessions.silenceReportedAt', 'is', null),
        eb('sessions.silenceReportedAt', '<=', ref('sessions.lastContactAt')),
      ]),
    )
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('places')
          .select('places.id')
          .whereRef('places.householdId', '=', 'householdMembers.householdId'),
      ),
    )
    .where(({ exists, not, selectFrom }) =>
      not(
        exists(
          selectFrom('sessions as newer')
            .select('newer.id')
            .whereRef('newer.userId', '=', 'sessions.userId')
            .whereRef('newer.lastContactAt', '>', 'sessions.lastContactAt'),
        ),
      ),
    )
    .returning(['householdMembers.householdId', 'users.displayName as childName'])
    .execute();
}

async function reportSilentPhones({ database, clock }: ServerContext): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    for (const { householdId, childName } of await markSilentPhones(transaction, clock.getNow())) {
      const notice = createSilentPhoneNotice(childName);
      await notifyParents(transaction, { type: 'phone_silent', householdId }, notice);
    }
  });
}

export const reportSilentPhonesJob: CronJob = {
  name: 'report_silent_phones',
  workerPool: 'general',
  schedule: '*/10 * * * *',
  run: reportSilentPhones,
};
