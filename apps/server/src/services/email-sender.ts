export interface Email {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface EmailSender {
  /** Resolves when the mail server has accepted `email`. Rejects on refusal or timeout. */
  sendEmail(email: Email): Promise<void>;
}
