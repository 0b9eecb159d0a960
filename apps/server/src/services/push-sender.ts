interface PushNotification {
  title: string;
  body: string;
  /** An Android notification channel that the app has created; an unknown one hides the message. */
  channelId: string;
  /** True to break through iOS Focus modes. */
  isTimeSensitive: boolean;
}

export interface PushMessage {
  token: string;
  /** Omit for a data-only message, which wakes the app and shows nothing. */
  notification?: PushNotification;
  data: Record<string, string>;
  /** How long the push service keeps trying to reach a phone that is offline. */
  ttlSeconds: number;
}

/** After `invalid_token`, clear the token. After `failed`, keep it. `reason` is safe to log. */
export type PushFailure =
  { status: 'invalid_token' } | { status: 'failed'; reason: string; isRetryable: boolean };

export type PushTicket = { token: string } & (
  { status: 'accepted'; ticketId: string } | PushFailure
);

/** `delivered` means that Apple or Google accepted the message, not that anybody saw it. */
export type PushReceipt = { ticketId: string } & ({ status: 'delivered' } | PushFailure);

export interface PushSender {
  /** Resolves with one ticket per message, in order. Errors and timeouts become `failed` tickets. */
  sendMessages(messages: PushMessage[]): Promise<PushTicket[]>;
  /**
   * Resolves with the receipts that exist: each appears within about 15 minutes of its ticket and
   * expires after 24 hours. Rejects if the push service fails.
   */
  getReceipts(ticketIds: string[]): Promise<PushReceipt[]>;
}
