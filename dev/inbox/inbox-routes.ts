import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { renderInboxPage } from './render-inbox-page';
import { listSignInCodes } from './sign-in-codes';
import type { SmtpInbox } from './smtp-inbox';

/** An email runs no script and loads no remote content. Its links open in a new tab. */
const EMAIL_CONTENT_SECURITY_POLICY =
  "sandbox allow-popups allow-popups-to-escape-sandbox; default-src 'none'; style-src 'unsafe-inline'; img-src data:";

export function registerInboxRoutes(server: FastifyInstance, inbox: SmtpInbox): void {
  server.get<{ Querystring: { email?: string } }>('/', (request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .send(renderInboxPage(inbox.listEmails(), Number(request.query.email))),
  );

  // The Detox suite signs in with these.
  server.get('/sign-in-codes', () => listSignInCodes(inbox.listEmails()));

  server.get('/inbox.css', async (_request, reply) =>
    reply.type('text/css').send(await readFile(join(import.meta.dirname, 'inbox.css'))),
  );

  server.get<{ Params: { id: string } }>('/emails/:id', (request, reply) => {
    const email = inbox.listEmails().find(({ id }) => id === Number(request.params.id));
    if (email === undefined) {
      return reply.code(404).send('This email no longer exists.');
    }
    const html = email.html ?? `<pre>${escapeHtml(email.text)}</pre>`;
    return reply
      .header('content-security-policy', EMAIL_CONTENT_SECURITY_POLICY)
      .type('text/html; charset=utf-8')
      .send(`${html}<base target="_blank" />`);
  });
}
