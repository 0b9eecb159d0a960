import type { PushData } from '@daily-routine/domain/devices/push';
import { listActiveParents } from '../accounts/memberships';
import type { Database } from '../database/database';
import { enqueueEmail } from '../email/send-email-job';
import type { Notice } from './messages';
import { enqueuePush } from './push/enqueue-push';
import { listDevices } from './queries';

export async function pushToParents(
  transaction: Database,
  data: PushData,
  notice: Notice,
): Promise<void> {
  await enqueuePush(transaction, {
    recipientRole: 'parent',
    data,
    notification: { ...notice, channelId: 'updates' },
  });
}

/** Pushes `notice`, and emails it to each parent who has no phone that can display the push. */
export async function notifyParents(
  transaction: Database,
  data: PushData,
  notice: Notice,
): Promise<void> {
  await pushToParents(transaction, data, notice);

  const devices = await listDevices(transaction, data.householdId);
  for (const { id, email } of await listActiveParents(transaction, data.householdId)) {
    const receivesPush = devices.some(
      ({ userId, canReceivePush }) => userId === id && canReceivePush,
    );
    if (!receivesPush) {
      await enqueueEmail(transaction, email, {
        subject: notice.title,
        heading: notice.title,
        paragraphs: [notice.body],
        footnote:
          'You got this by email because no phone of yours gets notifications from the app.',
      });
    }
  }
}
