import { createChildCodeEndpoint } from '@daily-routine/domain/accounts/endpoints';
import { addMilliseconds, MINUTE_MS } from '@daily-routine/domain/common/dates';
import { listDevicesEndpoint } from '@daily-routine/domain/devices/endpoints';
import { renameMemberEndpoint } from '@daily-routine/domain/household/endpoints';
import { buildState, START_TIME } from '@daily-routine/domain/testing/household-fixture';
import { screen } from '@testing-library/react-native';
import { resumeAppAt } from '../../testing/device-actions';
import { renderApp, renderScreen, type RenderOptions } from '../../testing/render-app';
import { fillField, openTab, pressButton, pressControl } from '../../testing/user-actions';
import { unlockParentMode } from '../parent-mode/testing/unlock-parent-mode';

function renderSettings(options?: RenderOptions) {
  return renderScreen('Settings', {
    role: 'parent',
    beforeStart({ server }) {
      const expiresAt = addMilliseconds(START_TIME, 10 * MINUTE_MS);
      server.handleEndpoint(listDevicesEndpoint, () => ({ devices: [] }));
      server.handleEndpoint(createChildCodeEndpoint, () => ({ code: '004217', expiresAt }));
    },
    ...options,
  });
}

async function savePhoneNumber(text: string) {
  await pressButton(/^Phone number/);
  await fillField('Phone number', text);
  await pressButton('Save number');
}

async function renameChild(displayName: string) {
  await pressButton(/^Sam/);
  await fillField('Name', displayName);
  await pressButton('Save name');
}

test("the child's number is accepted as people type it", async () => {
  const { server } = await renderSettings();

  await savePhoneNumber('07400 123456');

  expect(server.getState().household.childPhone).toBe('+447400123456');
});

test('an incomplete number is refused with its cause', async () => {
  await renderSettings();

  await savePhoneNumber('07400 1234');

  expect(screen.getByText(/This number is too short/)).toBeOnTheScreen();
});

test("an empty field removes the child's number", async () => {
  const { server } = await renderSettings({
    state: buildState({ household: { childPhone: '+447400123456' } }),
  });

  await savePhoneNumber(' ');

  expect(server.getState().household.childPhone).toBeNull();
});

test('the country and time zone are chosen by search', async () => {
  const { server } = await renderSettings();

  await pressButton(/^Country/);
  await pressButton('Country: United Kingdom');
  await fillField('Search', 'irel');
  await pressControl('radio', 'Ireland');
  await pressButton('Time zone: Europe / London');
  await fillField('Search', 'dublin');
  await pressControl('radio', /Dublin/);
  await pressButton('Save');

  expect(server.getState().household).toMatchObject({
    countryCode: 'IE',
    timeZone: 'Europe/Dublin',
  });
});

test('a new name is sent to the server', async () => {
  const { server } = await renderSettings();
  const handleRename = jest.fn(() => ({}));
  server.handleEndpoint(renameMemberEndpoint, handleRename);

  await renameChild('Sammy');

  expect(handleRename).toHaveBeenCalledWith(
    expect.objectContaining({ body: { displayName: 'Sammy' } }),
  );
});

test('renaming offline says that it needs the internet', async () => {
  await renderSettings({ beforeStart: ({ platform }) => platform.network.setMode('offline') });

  await renameChild('Sammy');

  expect(screen.getByText(/Check the internet connection/)).toBeOnTheScreen();
});

test('the sign-in code is shown in two groups', async () => {
  await renderSettings();

  await pressButton(/^Sign-in code/);

  expect(await screen.findByText('004 217')).toBeOnTheScreen();
});

test('an expired sign-in code says so', async () => {
  const app = await renderSettings();
  await pressButton(/^Sign-in code/);
  await screen.findByText('Works once. Runs out in 10:00.');

  await resumeAppAt(app, addMilliseconds(START_TIME, 10 * MINUTE_MS));

  expect(await screen.findByText('This code has run out.')).toBeOnTheScreen();
});

test('the PIN does not give access to a sign-in code', async () => {
  await renderApp();
  await unlockParentMode();

  await openTab('More');
  await pressButton('Settings');

  expect(screen.queryByRole('button', { name: /^Sign-in code/ })).toBeNull();
});
