import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { UnknownRecipientError } from './email-sender';
import { createSmtpEmailSender } from './smtp-email-sender';

const from = 'Daily Routine <no-reply@example.org>';
const email = {
  to: 'mum@example.org',
  subject: 'Zoë’s code',
  text: '004217',
  html: '<b>004217</b>',
};

async function startSmtpServer(options: SMTPServerOptions = {}) {
  const messages: Buffer[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, accept) {
      messages.push(await buffer(stream));
      accept();
    },
    ...options,
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => server.close());
  return { messages, smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}` };
}

test('delivers the subject and both bodies to the recipient', async () => {
  const { messages, smtpUrl } = await startSmtpServer();

  await createSmtpEmailSender({ smtpUrl, from }).sendEmail(email);

  expect(await PostalMime.parse(Buffer.concat(messages))).toMatchObject({
    from: { name: 'Daily Routine', address: 'no-reply@example.org' },
    to: [{ address: email.to }],
    subject: email.subject,
    text: expect.stringContaining(email.text),
    html: expect.stringContaining(email.html),
  });
});

test('rejects a refused email without naming its recipient', async () => {
  const { smtpUrl } = await startSmtpServer({
    onRcptTo: ({ address }, _session, refuse) => refuse(new Error(`Unknown user ${address}`)),
  });

  await expect(createSmtpEmailSender({ smtpUrl, from }).sendEmail(email)).rejects.toThrow(
    new Error('SMTP delivery failed: code=EENVELOPE, responseCode=550'),
  );
});

test('rejects when the mail server never answers', async () => {
  const { smtpUrl } = await startSmtpServer({ onConnect: () => undefined });

  await expect(
    createSmtpEmailSender({ smtpUrl, from, timeoutMs: 50 }).sendEmail(email),
  ).rejects.toThrow('code=ETIMEDOUT');
});

test.for([
  ['5.1.1 No such user', true],
  ['5.7.1 Relaying denied', false],
] as const)('the refusal "%s" is final: %s', async ([response, isFinal]) => {
  const { smtpUrl } = await startSmtpServer({
    onRcptTo: (_address, _session, refuse) => refuse(new Error(response)),
  });

  const error = await createSmtpEmailSender({ smtpUrl, from })
    .sendEmail(email)
    .catch((reason: unknown) => reason);

  expect(error instanceof UnknownRecipientError).toBe(isFinal);
});

test('does not send its password without TLS', async () => {
  const onAuth = vi.fn((_credentials, _session, accept) => accept(null, { user: 'user' }));
  const server = await startSmtpServer({ disabledCommands: ['STARTTLS'], onAuth });
  const smtpUrl = server.smtpUrl.replace('//', '//user:password@');

  await Promise.allSettled([createSmtpEmailSender({ smtpUrl, from }).sendEmail(email)]);

  expect(onAuth).not.toHaveBeenCalled();
});
