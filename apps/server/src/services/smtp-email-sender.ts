import { createTransport } from 'nodemailer';
import * as v from 'valibot';
import type { EmailSender } from './email-sender';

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

/** Keeps only the codes of `error`: its message and fields name the recipient, and it is logged. */
function redactSmtpError(error: unknown): Error {
  const { code, responseCode } = v.parse(smtpErrorSchema, error);
  return new Error(`SMTP delivery failed: code=${code}, responseCode=${responseCode ?? 'none'}`);
}

export function createSmtpEmailSender({
  smtpUrl,
  from,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmtpOptions): EmailSender {
  const transport = createTransport({
    url: smtpUrl,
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
