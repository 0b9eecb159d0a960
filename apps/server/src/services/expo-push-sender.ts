import {
  Expo,
  type ExpoPushErrorReceipt,
  type ExpoPushMessage,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import { Agent } from 'undici';
import * as v from 'valibot';
import type { PushFailure, PushMessage, PushReceipt, PushSender, PushTicket } from './push-sender';

const DEFAULT_TIMEOUT_MS = 10_000;

interface ExpoPushOptions {
  /** Required if the Expo project has enhanced push security enabled. */
  accessToken?: string;
  timeoutMs?: number;
}

const httpErrorSchema = v.object({ statusCode: v.number() });
const mixedProjectsErrorSchema = v.object({ code: v.literal('PUSH_TOO_MANY_EXPERIENCE_IDS') });

/** The SDK's type declares only the deprecated `_contentAvailable`, but it forwards every field. */
type ExpoMessage = ExpoPushMessage & { contentAvailable?: boolean };

function convertMessage({ token, notification, data, ttlSeconds }: PushMessage): ExpoMessage {
  const message = { to: token, data, ttl: ttlSeconds };
  if (notification === undefined) {
    // Apple requires normal priority for a background push.
    return { ...message, contentAvailable: true, priority: 'normal' };
  }
  return {
    ...message,
    title: notification.title,
    body: notification.body,
    channelId: notification.channelId,
    priority: 'high',
    sound: 'default',
    interruptionLevel: notification.isTimeSensitive ? 'time-sensitive' : 'active',
  };
}

/** Ignores the receipt's `message`, which quotes the push token. */
function convertMessageError({ details }: ExpoPushErrorReceipt): PushFailure {
  const reason = details?.error ?? 'ExpoError';
  if (reason === 'DeviceNotRegistered') {
    return { status: 'invalid_token' };
  }
  const isRetryable = ['MessageRateExceeded', 'ExpoError', 'ProviderError'].includes(reason);
  return { status: 'failed', reason, isRetryable };
}

function convertRequestError(error: unknown): PushFailure {
  if (!v.is(httpErrorSchema, error)) {
    return { status: 'failed', reason: 'No valid response', isRetryable: true };
  }
  const { statusCode } = error;
  const isRefusal = statusCode >= 400 && statusCode < 500 && statusCode !== 429;
  return { status: 'failed', reason: `HTTP ${statusCode}`, isRetryable: !isRefusal };
}

function convertTicket(token: string, ticket: ExpoPushTicket | undefined): PushTicket {
  if (ticket === undefined) {
    return { token, status: 'failed', reason: 'No ticket', isRetryable: true };
  }
  return ticket.status === 'ok'
    ? { token, status: 'accepted', ticketId: ticket.id }
    : { token, ...convertMessageError(ticket) };
}

function splitIntoChunks(messages: PushMessage[]): PushMessage[][] {
  const chunkSize = Expo.pushNotificationChunkSizeLimit;
  return Array.from({ length: Math.ceil(messages.length / chunkSize) }, (_, index) =>
    messages.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export function createExpoPushSender({
  accessToken,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ExpoPushOptions): PushSender {
  // The agent aborts a hanging request. A raced timer would leave it holding one of the SDK's six
  // request slots, and six such requests would block every later alert.
  const httpAgent = new Agent({
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  });
  const expo = new Expo({ accessToken, httpAgent });

  async function sendChunks(chunks: PushMessage[][]): Promise<PushTicket[]> {
    return (await Promise.all(chunks.map(sendChunk))).flat();
  }

  async function sendChunk(messages: PushMessage[]): Promise<PushTicket[]> {
    try {
      const tickets = await expo.sendPushNotificationsAsync(messages.map(convertMessage));
      return messages.map(({ token }, index) => convertTicket(token, tickets[index]));
    } catch (error) {
      // One token from another Expo project fails the whole request.
      if (v.is(mixedProjectsErrorSchema, error) && messages.length > 1) {
        return sendChunks(messages.map((message) => [message]));
      }
      return messages.map(({ token }) => ({ token, ...convertRequestError(error) }));
    }
  }

  return {
    sendMessages: (messages) => sendChunks(splitIntoChunks(messages)),
    async getReceipts(ticketIds) {
      const responses = await Promise.all(
        expo
          .chunkPushNotificationReceiptIds(ticketIds)
          .map((chunk) => expo.getPushNotificationReceiptsAsync(chunk)),
      );
      return responses
        .flatMap((receipts) => Object.entries(receipts))
        .map(([ticketId, receipt]): PushReceipt =>
          receipt.status === 'ok'
            ? { ticketId, status: 'delivered' }
            : { ticketId, ...convertMessageError(receipt) },
        );
    },
  };
}
