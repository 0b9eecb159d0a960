import { ClientProvider } from '@daily-routine/client/client-provider';
import {
  getDeviceSummaryEndpoint,
  getNotificationPreferencesEndpoint,
  listDevicesEndpoint,
  signOutDeviceEndpoint,
  updateNotificationPreferencesEndpoint,
} from '@daily-routine/domain/devices/endpoints';
import { summarizeDevices } from '@daily-routine/domain/devices/selectors';
import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';
import { PlatformContext } from '../../platform/platform-context';
import { renderApp } from '../../testing/render-app';
import { pressButton, pressControl } from '../../testing/user-actions';
import { createTheme } from '../../theme/theme';
import { DevicesSection } from './DevicesSection';
import { DeviceWarnings } from './DeviceWarnings';
import { NotificationPreferencesSection } from './NotificationPreferencesSection';
import { PhoneStatusTile } from './PhoneStatusTile';

const theme = createTheme({
  colorScheme: 'light',
  appTextScale: 1,
  systemTextScale: 1,
  windowWidth: 390,
});

const childPhone = {
  sessionId: crypto.randomUUID(),
  userName: 'Sam',
  role: 'child',
  clientKind: 'phone',
  deviceName: 'Pixel 8a',
  lastContactAt: '2027-01-11T06:56:00.000Z',
  hasLatestChanges: true,
  notificationStatus: 'granted',
  locationStatus: 'always',
};

function handleDeviceEndpoints({ server }) {
  let devices = [childPhone];
  server.handleEndpoint(getDeviceSummaryEndpoint, () => summarizeDevices(devices));
  server.handleEndpoint(listDevicesEndpoint, () => ({ devices }));
  server.handleEndpoint(signOutDeviceEndpoint, () => {
    devices = [];
    return {};
  });
  server.handleEndpoint(getNotificationPreferencesEndpoint, () => ({
    receivesAwaitingTasks: true,
    receivesRedemptions: true,
  }));
  server.handleEndpoint(updateNotificationPreferencesEndpoint, ({ body }) => body);
}

/** Replaces the app's screens with the device sections, on a parent's own phone. */
async function renderSections() {
  const { platform, client } = await renderApp({
    role: 'parent',
    beforeStart: handleDeviceEndpoints,
  });
  screen.unmount();
  render(
    <PlatformContext value={platform}>
      <ClientProvider client={client} uses24HourClock>
        <ThemeProvider theme={theme}>
          <PhoneStatusTile />
          <DeviceWarnings />
          <DevicesSection />
          <NotificationPreferencesSection />
        </ThemeProvider>
      </ClientProvider>
    </PlatformContext>,
  );
  await screen.findByText('Reward requests');
  return platform;
}

test("a parent sees when the child's phone last connected", async () => {
  await renderSections();

  expect(await screen.findByText('Phone last connected 4 min ago')).toBeOnTheScreen();
});

test('a parent is warned when no parent can receive a push', async () => {
  await renderSections();

  expect(await screen.findByText("No parent's phone can get alerts")).toBeOnTheScreen();
});

test("a parent can sign the child's phone out", async () => {
  await renderSections();

  await pressButton('Sign out Sam · Pixel 8a');
  await pressButton('Sign it out');

  expect(await screen.findByText('Sam is not signed in on a phone')).toBeOnTheScreen();
});

test('a parent can turn a notification off', async () => {
  await renderSections();

  await pressControl('switch', /Reward requests/);

  expect(
    await screen.findByRole('switch', { name: /Reward requests/, checked: false }),
  ).toBeOnTheScreen();
});

test('a switch moves back when its change cannot be saved', async () => {
  const platform = await renderSections();
  platform.network.setMode('no_internet');

  await pressControl('switch', /Reward requests/);
  await screen.findByText(/connect right now/);

  expect(screen.getByRole('switch', { name: /Reward requests/ })).toBeChecked();
});
