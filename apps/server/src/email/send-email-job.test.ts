import { expect, vi } from 'vitest';
import { UnknownRecipientError } from '../services/email-sender';
import { test } from '../testing/fixtures';
import { countQueuedJobs } from '../testing/jobs';
import { enqueueEmail } from './send-email-job';

const to = 'mum@example.org';
const invitation = { subject: 'Invitation', heading: '', paragraphs: [] };

test('an urgent email is sent before queued ones', async ({ database, runJobs, emailSender }) => {
  await enqueueEmail(database, to, invitation);
  await enqueueEmail(database, to, { ...invitation, subject: 'Alert', isUrgent: true });

  await runJobs();

  expect(emailSender.sentEmails.map(({ subject }) => subject)).toEqual(['Alert', 'Invitation']);
});

test('an email to an unknown recipient is not retried', async ({
  server,
  database,
  runJobs,
  emailSender,
}) => {
  server.log.level = 'silent';
  vi.spyOn(emailSender, 'sendEmail').mockRejectedValue(new UnknownRecipientError());
  await enqueueEmail(database, to, invitation);

  await runJobs();

  expect(await countQueuedJobs(database)).toBe(0);
});
