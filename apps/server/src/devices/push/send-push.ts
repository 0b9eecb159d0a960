import type { ServerContext } from '../../context';
import type { PushMessage, PushTicket } from '../../services/push-sender';
import { clearPushToken } from '../queries';
import { listPushRecipients, type HouseholdPush, type PushRecipient } from './household-push';

const TTL_SECONDS = 24 * 60 * 60;
/** A child must not get "Stay there" when a flat phone is switched on hours later. */
const REPLY_TTL_SECONDS = 60 * 60;

interface PushResult {
  /** How many messages the push service accepted. 0 if no recipient has a push token. */
  acceptedCount: number;
  /** True if a message failed for a temporary reason, such as an outage or a timeout. */
  shouldRetry: boolean;
}

function createMessage({ data, notification }: HouseholdPush, token: string): PushMessage {
  return {
    token,
    data,
    ttlSeconds: data.type === 'alert_reply' ? REPLY_TTL_SECONDS : TTL_SECONDS,
    ...(notification && {
      notification: { ...notification, isTimeSensitive: notification.channelId !== 'updates' },
    }),
  };
}

async function recordTicket(
  { database, clock, logger }: ServerContext,
  householdId: string,
  ticket: PushTicket,
): Promise<void> {
  switch (ticket.status) {
    case 'accepted':
      await database
        .insertInto('pushTickets')
        .values({
          id: ticket.ticketId,
          householdId,
          pushToken: ticket.token,
          createdAt: clock.getNow(),
        })
        .execute();
      return;
    case 'invalid_token':
      await clearPushToken(database, ticket.token);
      return;
    case 'failed':
      // A permanent failure, such as a wrong EXPO_ACCESS_TOKEN, needs an operator.
      logger[ticket.isRetryable ? 'warn' : 'error'](
        { householdId, reason: ticket.reason },
        'The push service refused a message',
      );
  }
}

export async function sendPushToRecipients(
  context: ServerContext,
  push: HouseholdPush,
  recipients: PushRecipient[],
): Promise<PushResult> {
  const messages = recipients.map(({ pushToken }) => createMessage(push, pushToken));
  const tickets = messages.length === 0 ? [] : await context.pushSender.sendMessages(messages);
  for (const ticket of tickets) {
    await recordTicket(context, push.data.householdId, ticket);
  }
  return {
    acceptedCount: tickets.filter(({ status }) => status === 'accepted').length,
    shouldRetry: tickets.some((ticket) => ticket.status === 'failed' && ticket.isRetryable),
  };
}

/** Makes one attempt, for a job that has its own retry policy. Anything else calls `enqueuePush`. */
export async function sendPush(context: ServerContext, push: HouseholdPush): Promise<PushResult> {
  return sendPushToRecipients(context, push, await listPushRecipients(context.database, push));
}
