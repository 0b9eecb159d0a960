import { addMilliseconds, DAY_MS, MINUTE_MS } from '@daily-routine/domain/common/dates';
import type { ServerContext } from '../../context';
import type { CronJob } from '../../jobs/job';
import type { PushReceipt } from '../../services/push-sender';
import { clearPushToken } from '../queries';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPT_LIFETIME_MS = DAY_MS;

async function applyReceipt(
  { database, logger }: ServerContext,
  receipt: PushReceipt,
): Promise<void> {
  const ticket = await database
    .deleteFrom('pushTickets')
    .where('id', '=', receipt.ticketId)
    .returning(['householdId', 'pushToken'])
    .executeTakeFirst();
  if (ticket === undefined) {
    return;
  }
  if (receipt.status === 'invalid_token') {
    await clearPushToken(database, ticket.pushToken);
  } else if (receipt.status === 'failed') {
    logger.warn(
      { householdId: ticket.householdId, reason: receipt.reason },
      'A push was not delivered',
    );
  }
}

async function checkReceipts(context: ServerContext): Promise<void> {
  const { database, clock, pushSender } = context;
  const now = clock.getNow();
  await database
    .deleteFrom('pushTickets')
    .where('createdAt', '<', addMilliseconds(now, -RECEIPT_LIFETIME_MS))
    .execute();
  const tickets = await database
    .selectFrom('pushTickets')
    .select('id')
    .where('createdAt', '<=', addMilliseconds(now, -RECEIPT_DELAY_MS))
    .execute();
  if (tickets.length === 0) {
    return;
  }
  for (const receipt of await pushSender.getReceipts(tickets.map(({ id }) => id))) {
    await applyReceipt(context, receipt);
  }
}

/** An uninstalled app's token is usually reported invalid in the receipt, not in the ticket. */
export const checkReceiptsJob: CronJob = {
  name: 'check_push_receipts',
  workerPool: 'general',
  schedule: '*/5 * * * *',
  run: checkReceipts,
};
