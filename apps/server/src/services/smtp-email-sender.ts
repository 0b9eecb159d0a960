import { createTransport } from 'nodemailer';
import * as v from 'valibot';
import { UnknownRecipientError, type EmailSender } from './email-sender';

const DEFAULT_TIMEOUT_MS = 15_000;

interface SmtpOptions {
  /** `smtp://` or `smtps://`, with optional credentials. */
  smtpUrl: string;
  from: string;
  /** Applies separately to name resolution, connecting, the greeting and each later reply. */
  timeoutMs?: number;
}

const smtpErrorSchema = v.fallback(
  v.object({ code: v.string(), responseCode: v.optional(v.number()) }),
  { code: 'unknown' },
);

/** RFC 3463. Other permanent codes also report a blocked or misconfigured sender, which can be fixed. */
const unknownRecipientSchema = v.object({
  command: v.literal('RCPT TO'),
  response: v.pipe(v.string(), v.regex(/^5\d\d[ -]5\.1\.[123]\b/)),
});

/** Keeps only the codes of `error`: its message and fields name the recipient, and it is logged. */
function redactSmtpError(error: unknown): Error {
  const { code, responseCode } = v.parse(smtpErrorSchema, error);
  const message = `SMTP delivery failed: code=${code}, responseCode=${responseCode ?? 'none'}`;
  return v.is(unknownRecipientSchema, error)
    ? new UnknownRecipientError(message)
    : new Error(message);
}

export function createSmtpEmailSender({
  smtpUrl,
  from,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmtpOptions): EmailSender {
  const transport = createTransport({
    url: smtpUrl,
    // By default nodemailer sends the password in plain text if the server offers no STARTTLS.
    requireTLS: new URL(smtpUrl).password !== '',
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async sendEmail(email) {
      try {
        // RFC 3834: the header stops out-of-office replies.
        await transport.sendMail({
          ...email,
          from,
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      } catch (error) {
        throw redactSmtpError(error);
      }
    },
  };
}
