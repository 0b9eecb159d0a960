import * as v from 'valibot';
import type { Database } from '../database/database';
import { defineJob, enqueueJob } from '../jobs/job';
import { renderEmail, type EmailContent } from './render-email';

export const sendEmailJob = defineJob({
  name: 'send_email',
  workerPool: 'email',
  payloadSchema: v.object({
    to: v.string(),
    subject: v.string(),
    text: v.string(),
    html: v.string(),
  }),
  run: ({ emailSender }, email) => emailSender.sendEmail(email),
});

/** Queues an email, which is sent only if `transaction` commits. */
export async function enqueueEmail(
  transaction: Database,
  to: string,
  content: EmailContent,
): Promise<void> {
  await enqueueJob(transaction, sendEmailJob, renderEmail(to, content));
}
