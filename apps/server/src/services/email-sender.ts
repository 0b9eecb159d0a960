export interface Email {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

/** The mail server has permanently refused the recipient, so a retry cannot succeed. */
export class UnknownRecipientError extends Error {
  override name = 'UnknownRecipientError';
}

export interface EmailSender {
  /** Resolves when the mail server has accepted `email`. Rejects on refusal or timeout. */
  sendEmail(email: Email): Promise<void>;
}
