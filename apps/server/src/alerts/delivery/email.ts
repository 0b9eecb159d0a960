import type { Alert } from '@daily-routine/domain/alerts/schemas';
import { listActiveParents } from '../../accounts/memberships';
import type { Database } from '../../database/database';
import type { EmailContent } from '../../email/render-email';
import { enqueueEmail } from '../../email/send-email-job';
import type { AlertKey } from '../queries';
import type { AlertNotice } from './notice';

export function getAlertUrl(publicUrl: string, { householdId, alertId }: AlertKey): string {
  return `${publicUrl}/alerts/${alertId}?household=${householdId}`;
}

function getAdvice({ safeAt, isPractice }: Alert): string {
  if (safeAt !== null) {
    return 'The alert is now closed.';
  }
  return isPractice
    ? 'This is only a practice. Open the alert and reply, so that you both know what happens.'
    : 'Open the alert to see the details and to reply.';
}

export function buildAlertEmail(alert: Alert, notice: AlertNotice, url: string): EmailContent {
  return {
    subject: notice.title,
    heading: notice.title,
    paragraphs: [notice.body, getAdvice(alert)],
    action: { label: 'Open the alert', url },
    footnote: 'For privacy, emails never say where your child is.',
    isUrgent: alert.safeAt === null && !alert.isPractice,
  };
}

export async function enqueueEmailToParents(
  transaction: Database,
  householdId: string,
  content: EmailContent,
): Promise<void> {
  for (const { email } of await listActiveParents(transaction, householdId)) {
    await enqueueEmail(transaction, email, content);
  }
}
