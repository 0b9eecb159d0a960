import { json } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { landmarks } from '../dev/fakes/services/tomtom/landmarks';
import { expect, test } from './support/fixtures';
import { enterPin, type Phone } from './support/phone';
import { getCodeInput, signIn } from './support/sign-in';

const PARENT_EMAIL = 'priya@example.org';
const PIN = '2580';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

async function submitDialog(
  portal: Page,
  valuesByLabel: Record<string, string> = {},
): Promise<void> {
  const dialog = portal.getByRole('dialog');
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await dialog.getByLabel(label, { exact: true }).fill(value);
  }
  await dialog.locator('[type=submit]').click();
  await dialog.waitFor({ state: 'detached' });
}

async function selectOption(portal: Page, label: string, name: string): Promise<void> {
  await portal.getByRole('dialog').getByLabel(label).first().fill(name);
  await portal.getByRole('option', { name }).click();
}

async function inviteFamily(portal: Page): Promise<void> {
  await pressButton(portal, 'New household');
  await selectOption(portal, 'Time zone', 'Europe/London');
  await selectOption(portal, 'Country', 'United Kingdom');
  await submitDialog(portal, { 'Household name': 'Shah family' });
  await pressButton(portal, 'Add parent');
  await submitDialog(portal, { Name: 'Mum', 'Email address': PARENT_EMAIL });
  await pressButton(portal, 'Add child');
  await submitDialog(portal, { Name: 'Arun' });
}

async function choosePin(portal: Page): Promise<void> {
  await pressButton(portal, 'Choose a PIN');
  await submitDialog(portal, { 'New PIN': PIN, 'Type it again': PIN });
}

async function addTemplates(portal: Page): Promise<void> {
  await pressButton(portal, 'Pick some tasks');
  await portal.getByRole('checkbox', { name: 'Feed the pet' }).check();
  await portal.getByRole('checkbox', { name: 'Get ready for bed' }).check();
  await pressButton(portal, 'Add 2 tasks');
  await portal.getByRole('dialog').waitFor({ state: 'detached' });
}

async function signChildIn(portal: Page, phone: Phone): Promise<void> {
  await pressButton(portal, "Sign in Arun's phone");
  const code = await portal.getByRole('status', { name: 'Sign-in code' }).innerText();
  await pressButton(phone, 'I have a code from my parent');
  await phone.getByLabel("Your parent's email").fill(PARENT_EMAIL);
  await pressButton(phone, 'Next');
  await getCodeInput(phone).fill(code);
  await portal.getByText('Arun is signed in').waitFor();
}

test('a new household goes from the invitation to its first validated task', async ({
  admin,
  server,
  openPortal,
  openPhone,
}) => {
  test.slow();
  await inviteFamily(await openPortal(admin));
  const portal = await openPortal(null);
  await signIn(portal, server, PARENT_EMAIL);
  await choosePin(portal);
  await addTemplates(portal);
  const phone = await openPhone(null, {
    systemState: { notifications: { permission: 'not_asked' }, location: { status: 'not_asked' } },
  });
  await signChildIn(portal, phone);

  await phone.getByRole('heading', { name: 'Hello, Arun' }).waitFor();
  for (const name of ['Next', 'Next', 'Next', 'Not now', 'Not now']) {
    await pressButton(phone, name);
  }
  for (const name of ['Show steps', 'Next step', 'Next step', 'I did it']) {
    await pressButton(phone, name);
  }
  await enterPin(phone, PIN);

  await expect(portal.getByText('1 of 2', { exact: true })).toBeVisible();
});

test('the checklist ends for good once its last step is done', async ({
  household,
  openPortal,
  openPhone,
}) => {
  test.slow();
  const phone = await openPhone(household.child);
  const portal = await openPortal(household.parent);

  await choosePin(portal);
  await addTemplates(portal);
  await pressButton(portal, 'Add a reward');
  await submitDialog(portal, { Title: 'Film night' });
  await pressButton(portal, 'Add someone to call');
  await submitDialog(portal, { Name: 'Mum', 'Phone number': '07400 123456' });
  await pressButton(portal, 'Put home on the map');
  await selectOption(portal, 'Address or landmark', landmarks.home.address);
  await submitDialog(portal);
  await portal.getByText('6 of 7 steps done').waitFor();
  await phone.getByRole('tab', { name: 'Help' }).click();
  await pressButton(phone, 'Practise asking for help');
  await pressButton(phone, 'Start the practice');

  await expect.poll(async () => (await household.getState()).household.isSetupFinished).toBe(true);
});

test("a parent downloads the household's data from Settings", async ({ household, openPortal }) => {
  await household.createTask();
  const portal = await openPortal(household.parent, { path: '/settings' });

  const [download] = await Promise.all([
    portal.waitForEvent('download'),
    pressButton(portal, 'Download'),
  ]);

  expect(await json(await download.createReadStream())).toMatchObject({
    tasks: [{ title: 'Brush teeth' }],
  });
});
