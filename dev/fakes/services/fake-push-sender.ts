import { randomUUID } from 'node:crypto';
import type {
  PushMessage,
  PushReceipt,
  PushSender,
  PushTicket,
} from '@daily-routine/server/src/services/push-sender';
import { createModeSwitch, type ServiceMode } from './service-mode';

type PushListener = (message: PushMessage) => void;

export interface FakePushSender extends PushSender {
  /** The accepted messages, oldest first. */
  sentMessages: PushMessage[];
  setMode(mode: ServiceMode): void;
  /** Reports `token` as invalid in later tickets, and in the receipts of its earlier tickets. */
  invalidateToken(token: string): void;
  /** Calls `listener` with each accepted message. Returns the unsubscribe function. */
  subscribe(listener: PushListener): () => void;
}

export function createFakePushSender(): FakePushSender {
  const { setMode, waitForMode } = createModeSwitch();
  const sentMessages: PushMessage[] = [];
  const invalidTokens = new Set<string>();
  const tokensByTicketId = new Map<string, string>();
  const listeners = new Set<PushListener>();

  function sendMessage(message: PushMessage): PushTicket {
    const { token } = message;
    if (invalidTokens.has(token)) {
      return { token, status: 'invalid_token' };
    }
    const ticketId = randomUUID();
    tokensByTicketId.set(ticketId, token);
    sentMessages.push(message);
    listeners.forEach((listener) => listener(message));
    return { token, status: 'accepted', ticketId };
  }

  return {
    sentMessages,
    setMode,
    invalidateToken(token) {
      invalidTokens.add(token);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async sendMessages(messages) {
      if ((await waitForMode()) === 'failing') {
        return messages.map(({ token }) => ({
          token,
          status: 'failed',
          reason: 'HTTP 503',
          isRetryable: true,
        }));
      }
      return messages.map(sendMessage);
    },
    async getReceipts(ticketIds) {
      if ((await waitForMode()) === 'failing') {
        throw new Error('The fake push sender is in mode=failing');
      }
      return [...tokensByTicketId]
        .filter(([ticketId]) => ticketIds.includes(ticketId))
        .map(([ticketId, token]): PushReceipt => ({
          ticketId,
          status: invalidTokens.has(token) ? 'invalid_token' : 'delivered',
        }));
    },
  };
}
