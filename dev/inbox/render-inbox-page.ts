import { iconPaths } from '@daily-routine/design/icon-paths.generated';
import { iconViewBox } from '@daily-routine/design/icons';
import escapeHtml from 'escape-html';
import { CONTROL_SOCKET_PATH } from '../control/protocol';
import type { ReceivedEmail } from './smtp-inbox';

const timeFormat = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  hour: 'numeric',
  minute: '2-digit',
});

const EMPTY_STATE_HTML = `
  <section class="empty-state">
    <svg viewBox="${iconViewBox}" aria-hidden="true"><path d="${iconPaths['envelope-simple'].regular}" /></svg>
    <h2>No mail yet</h2>
    <p>Ask for a sign-in code in the portal or the phone preview. It appears here at once.</p>
  </section>`;

/** Renders the inbox with the email `selectedId` open, or else the newest one. */
export function renderInboxPage(emails: ReceivedEmail[], selectedId: number): string {
  const selectedEmail = emails.find(({ id }) => id === selectedId) ?? emails[0];
  const content =
    selectedEmail === undefined
      ? EMPTY_STATE_HTML
      : renderEmailList(emails, selectedEmail) + renderEmail(selectedEmail);

  return `<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Mail inbox (${emails.length}) · Daily Routine</title>
        <link rel="icon" href="/logo.svg" />
        <link rel="stylesheet" href="/theme.css" />
        <link rel="stylesheet" href="/inbox.css" />
      </head>
      <body>
        <header>
          <img src="/logo.svg" alt="" width="44" height="44" />
          <div>
            <h1>Mail inbox</h1>
            <p>Every email that the development server sends. Nothing leaves this computer.</p>
          </div>
        </header>
        <main>${content}</main>
        <script>
          new WebSocket('ws://' + location.host + '${CONTROL_SOCKET_PATH}').onmessage = ({ data }) => {
            if (JSON.parse(data).type === 'email_received') location.reload();
          };
        </script>
      </body>
    </html>`;
}

function renderEmailList(emails: ReceivedEmail[], selectedEmail: ReceivedEmail): string {
  const links = emails.map(
    (email) => `
      <a href="/?email=${email.id}" aria-current="${email === selectedEmail}">
        <span>${escapeHtml(email.to)}</span>
        <time>${timeFormat.format(new Date(email.receivedAt))}</time>
        <strong>${escapeHtml(email.subject)}</strong>
      </a>`,
  );
  return `<nav aria-label="Emails">${links.join('')}</nav>`;
}

function renderEmail(email: ReceivedEmail): string {
  return `
    <article>
      <h2>${escapeHtml(email.subject)}</h2>
      <p>From ${escapeHtml(email.from)} to ${escapeHtml(email.to)}</p>
      <iframe title="Email content" src="/emails/${email.id}"></iframe>
      <details>
        <summary>Plain text</summary>
        <pre>${escapeHtml(email.text)}</pre>
      </details>
    </article>`;
}
