import { notificationChannelIdSchema, pushDataSchema } from '@daily-routine/domain/devices/push';
import * as v from 'valibot';
import type { Database } from '../../database/database';

/** A push to every phone of the members of `data.householdId` who have `recipientRole`. */
export const householdPushSchema = v.object({
  recipientRole: v.picklist(['child', 'parent']),
  data: pushDataSchema,
  /** Omitted for a data-only push. */
  notification: v.optional(
    v.object({ title: v.string(), body: v.string(), channelId: notificationChannelIdSchema }),
  ),
});
export type HouseholdPush = v.InferOutput<typeof householdPushSchema>;

interface PushRecipient {
  sessionId: string;
  pushToken: string;
}

/** Leaves out disabled users, and parents who have turned this type of push off. */
export function listPushRecipients(
  database: Database,
  { recipientRole, data }: HouseholdPush,
): Promise<PushRecipient[]> {
  return database
    .selectFrom('householdMembers')
    .innerJoin('users', 'users.id', 'householdMembers.userId')
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select(['sessions.id as sessionId', 'sessions.pushToken'])
    .where('householdMembers.householdId', '=', data.householdId)
    .where('householdMembers.role', '=', recipientRole)
    .where('users.active', '=', true)
    .where('sessions.pushToken', 'is not', null)
    .$if(data.type === 'redemption', (query) => query.where('receivesRedemptions', '=', true))
    .$if(data.type === 'awaiting_tasks', (query) => query.where('receivesAwaitingTasks', '=', true))
    .$narrowType<{ pushToken: string }>()
    .execute();
}
