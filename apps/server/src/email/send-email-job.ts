import * as v from 'valibot';
import type { Database } from '../database/database';
import { defineJob, enqueueJob, URGENT_PRIORITY } from '../jobs/job';
import { UnknownRecipientError } from '../services/email-sender';
import { renderEmail, type EmailContent } from './render-email';

/** These attempts span about a day. */
const URGENT_JOB_OPTIONS = { priority: URGENT_PRIORITY, maxAttempts: 3600 };

export const sendEmailJob = defineJob({
  name: 'send_email',
  workerPool: 'email',
  payloadSchema: v.object({
    to: v.string(),
    subject: v.string(),
    text: v.string(),
    html: v.string(),
  }),
  async run({ emailSender, logger }, email) {
    try {
      await emailSender.sendEmail(email);
    } catch (error) {
      if (!(error instanceof UnknownRecipientError)) {
        throw error;
      }
      logger.error({ err: error }, 'An email to an unknown recipient was dropped');
    }
  },
});

/** Queues an email, which is sent only if `transaction` commits. */
export async function enqueueEmail(
  transaction: Database,
  to: string,
  content: EmailContent,
): Promise<void> {
  const options = content.isUrgent ? URGENT_JOB_OPTIONS : {};
  await enqueueJob(transaction, sendEmailJob, renderEmail(to, content), options);
}
