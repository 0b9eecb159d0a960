import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Clock } from '@daily-routine/domain/common/clock';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import { LOOPBACK_HOST } from '../environment';

export interface ReceivedEmail {
  id: number;
  from: string;
  to: string;
  subject: string;
  text: string;
  html: string | null;
  receivedAt: string;
}

export interface SmtpInbox {
  smtpUrl: string;
  /** Lists the received emails, newest first. */
  listEmails(): ReceivedEmail[];
  /** Calls `listener` after each new email. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  close(): Promise<void>;
}

/** Starts an SMTP server on an ephemeral port that keeps mail in memory and relays nothing. */
export async function startSmtpInbox(clock: Clock): Promise<SmtpInbox> {
  const emails: ReceivedEmail[] = [];
  const listeners = new Set<() => void>();

  async function storeEmail(
    stream: SMTPServerDataStream,
    session: SMTPServerSession,
  ): Promise<void> {
    const message = await PostalMime.parse(await buffer(stream));
    for (const recipient of session.envelope.rcptTo) {
      emails.push({
        id: emails.length + 1,
        from: message.from?.address ?? '',
        to: recipient.address,
        subject: message.subject ?? '',
        text: message.text ?? '',
        html: message.html ?? null,
        receivedAt: clock.getNow(),
      });
    }
    for (const listener of listeners) {
      listener();
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      storeEmail(stream, session).then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMTP inbox connection failed: ${error.message}`));
  const tcpServer = smtpServer.listen(0, LOOPBACK_HOST);
  await once(tcpServer, 'listening');

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(tcpServer.address() as AddressInfo).port}`,
    listEmails: () => emails.toReversed(),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
