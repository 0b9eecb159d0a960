import { sendHelpRequestEndpoint } from '@daily-routine/domain/alerts/endpoints';
import { buildLostRequest } from '@daily-routine/domain/alerts/testing/builders';
import { test } from '../../support/fixtures';
import { sendLostAlert } from '../../support/portal-data';
import { captureEmails } from '../support/capture-email';

test('alert emails', async ({ page, server, household }) => {
  const createdAt = server.clock.getNow();
  await sendLostAlert(server, household, { isPractice: true });
  await captureEmails(page, server, { practice: /^Practice/ });

  const id = await sendLostAlert(server, household, { createdAt });
  await captureEmails(page, server, { 'get-me-home': /^Sam needs help/ });

  await sendLostAlert(server, household, { id, createdAt, safeAt: server.clock.getNow() });
  await household.child.call(sendHelpRequestEndpoint, {
    params: { householdId: household.id },
    body: { ...buildLostRequest({ createdAt }), kind: 'message', message: 'come_get_me' },
  });
  await captureEmails(page, server, { 'safe-now': /is safe now/, message: /^Sam says/ });
});
