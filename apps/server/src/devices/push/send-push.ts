import type { ServerContext } from '../../context';
import type { PushMessage, PushTicket } from '../../services/push-sender';
import { clearPushToken } from '../queries';
import type { HouseholdPush } from './household-push';

const TTL_SECONDS = 24 * 60 * 60;
/** A child must not get "Stay there" when their phone reconnects hours later. */
const REPLY_TTL_SECONDS = 60 * 60;

interface PushResult {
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

/** Makes one attempt, for a job that has its own retry policy. Anything else calls `enqueuePush`. */
export async function sendPush(
  context: ServerContext,
  push: HouseholdPush,
  pushToken: string,
): Promise<PushResult> {
  const tickets = await context.pushSender.sendMessages([createMessage(push, pushToken)]);
  for (const ticket of tickets) {
    await recordTicket(context, push.data.householdId, ticket);
  }
  return {
    shouldRetry: tickets.some((ticket) => ticket.status === 'failed' && ticket.isRetryable),
  };
}
