import type { Page } from '@playwright/test';
import { expect, test as baseTest } from './support/fixtures';

const test = baseTest.extend<{ preview: Page }>({
  preview: async ({ pages, previewUrl, server }, use) => {
    const page = await pages.openPage({ viewport: { width: 1440, height: 1000 } });
    await page.goto(`${previewUrl}/?controlPort=${new URL(server.controlUrl).port}`);
    await use(page);
  },
});

test('clicking a code in the panel signs the phone in', async ({ preview, household }) => {
  const { email } = household.parent;
  const app = preview.frameLocator('iframe');
  await app.getByRole('textbox', { name: 'Email' }).fill(email);
  await app.getByRole('button', { name: 'Send me a code' }).click();
  await app.getByRole('textbox', { name: 'Code' }).waitFor();

  await preview.getByTitle(`Sign-in code for ${email}`).click();

  await expect(app.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test("the panel's clock moves the server with the phone", async ({ preview, clock }) => {
  await preview.getByRole('button', { name: '+1 day' }).click();

  await expect(preview.getByRole('region', { name: 'Clock' })).toContainText('Tuesday 12 January');
  expect(clock.getNow()).toContain('2027-01-12');
});

test('the inbox shows a new email without running its scripts', async ({ pages, server }) => {
  const inbox = await pages.openPage({});
  const connected = inbox
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  await inbox.goto(server.controlUrl);
  await connected;
  const script = '<script>document.body.textContent = "Script ran"</script>';

  await server.apiServer.context.emailSender.sendEmail({
    to: 'mum@example.org',
    subject: script,
    text: script,
    html: `<p>Hello</p>${script}`,
  });

  await expect(inbox.getByRole('heading', { name: script })).toBeVisible();
  await expect(inbox.frameLocator('iframe').getByText('Hello')).toBeVisible();
});
