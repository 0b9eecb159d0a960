import { uuidSchema } from '@daily-routine/domain/common/schemas';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { defineJob, enqueueJob, URGENT_PRIORITY } from '../../jobs/job';
import { householdPushSchema, listPushRecipients, type HouseholdPush } from './household-push';
import { sendPush } from './send-push';

/** The queue's backoff spreads these attempts over about three and a half hours. */
const JOB_OPTIONS = { maxAttempts: 10 };
/** These attempts span about an hour, after which a reply to an alert would be out of date. */
const URGENT_JOB_OPTIONS = { priority: URGENT_PRIORITY, maxAttempts: 150 };

const payloadSchema = v.object({ sessionId: uuidSchema, push: householdPushSchema });

async function sendQueuedPush(
  context: ServerContext,
  { sessionId, push }: v.InferOutput<typeof payloadSchema>,
): Promise<void> {
  // The session may have ended, or its user may have left the household, since the job was queued.
  const recipients = await listPushRecipients(context.database, push);
  const recipient = recipients.find((candidate) => candidate.sessionId === sessionId);
  if (recipient === undefined) {
    return;
  }
  const { shouldRetry } = await sendPush(context, push, recipient.pushToken);
  if (shouldRetry) {
    throw new Error(`The push was not accepted: type=${push.data.type}, sessionId=${sessionId}`);
  }
}

const sendPushJob = defineJob({
  name: 'send_push',
  workerPool: 'general',
  payloadSchema,
  run: sendQueuedPush,
});
const sendUrgentPushJob = defineJob({
  ...sendPushJob,
  name: 'send_urgent_push',
  workerPool: 'alerts',
});

export const pushJobs = [sendPushJob, sendUrgentPushJob];

/**
 * Sends `push` once `transaction` commits. Each phone has its own job, so a retry for one does not
 * repeat the push on another.
 */
export async function enqueuePush(transaction: Database, push: HouseholdPush): Promise<void> {
  const isUrgent = 'alertId' in push.data;
  const job = isUrgent ? sendUrgentPushJob : sendPushJob;
  const options = isUrgent ? URGENT_JOB_OPTIONS : JOB_OPTIONS;
  for (const { sessionId } of await listPushRecipients(transaction, push)) {
    await enqueueJob(transaction, job, { sessionId, push }, options);
  }
}
