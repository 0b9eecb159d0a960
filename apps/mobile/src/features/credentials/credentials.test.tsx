import { addMilliseconds, SECOND_MS } from '@daily-routine/domain/common/dates';
import { buildState, buildTask, START_TIME } from '@daily-routine/domain/testing/household-fixture';
import { act, screen } from '@testing-library/react-native';
import {
  renderApp,
  renderScreen,
  type RenderedApp,
  type RenderOptions,
} from '../../testing/render-app';
import { fillField, openTab, pressButton } from '../../testing/user-actions';
import { unlockParentMode } from '../parent-mode/testing/unlock-parent-mode';

const TAG_ID = '04A1B2C3D4E5F6';

async function openCredentials(options?: RenderOptions) {
  const app = await renderApp(options);
  await unlockParentMode();
  await openTab('More');
  await pressButton('PIN and card');
  return app;
}

async function changePin(pin: string, confirmation: string) {
  await pressButton('Change PIN');
  await fillField('New PIN', pin);
  await fillField('Type it again', confirmation);
  await pressButton('Save PIN');
}

async function scanTags({ platform }: RenderedApp, ...tagIds: string[]) {
  await pressButton('Register card');
  for (const tagId of tagIds) {
    await pressButton(/^Scan/);
    await act(async () => platform.nfcReader.presentTag(tagId));
  }
}

describe('PIN', () => {
  test('a changed PIN opens parent mode', async () => {
    await openCredentials();
    await changePin('135790', '135790');
    await screen.findByText('A 6-digit PIN is set');
    await pressButton('Back');
    await pressButton('Lock');

    await unlockParentMode('135790');

    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  });

  test('two different PINs are refused', async () => {
    await openCredentials();

    await changePin('1357', '1358');

    expect(screen.getByText('The two PINs are not the same.')).toBeOnTheScreen();
  });

  test('it cannot be changed offline', async () => {
    await openCredentials({ beforeStart: ({ platform }) => platform.network.setMode('offline') });

    expect(screen.getByRole('button', { name: 'Change PIN' })).toBeDisabled();
  });
});

describe('card', () => {
  test('two matching scans register it', async () => {
    await scanTags(await openCredentials(), TAG_ID, TAG_ID);

    expect(screen.getByText('A card is registered')).toBeOnTheScreen();
  });

  test('it validates a task once it is registered', async () => {
    const app = await openCredentials({ state: buildState({ tasks: [buildTask({ stars: 3 })] }) });
    await scanTags(app, TAG_ID, TAG_ID);
    await pressButton('Back');
    await pressButton('Lock');

    await pressButton('I did it');
    await pressButton('Parent taps card');
    await act(async () => app.platform.nfcReader.presentTag(TAG_ID));

    expect(await screen.findByLabelText('You have 3 stars')).toBeOnTheScreen();
  });

  test('two different scans are refused', async () => {
    await scanTags(await openCredentials(), TAG_ID, '04FFFFFFFFFFFF');

    expect(screen.getByText('The two scans did not match')).toBeOnTheScreen();
  });

  test('a random ID is explained on the first scan', async () => {
    await scanTags(await openCredentials(), '08A1B2C3');

    expect(screen.getByText(/^It gives a different number each time/)).toBeOnTheScreen();
  });

  test('a scan times out after 30 seconds', async () => {
    const { platform } = await renderScreen('RegisterCard', { role: 'parent' });
    await pressButton('Scan card');

    await act(async () => platform.clock.setNow(addMilliseconds(START_TIME, 30 * SECOND_MS)));

    expect(screen.getByText('No card was found')).toBeOnTheScreen();
  });

  test('Cancel stops the reader', async () => {
    const { platform } = await renderScreen('RegisterCard', { role: 'parent' });
    await pressButton('Scan card');

    await pressButton('Cancel');

    expect(platform.nfcReader.store.getState().isReading).toBe(false);
  });

  test('it is removed after confirmation', async () => {
    await scanTags(await openCredentials(), TAG_ID, TAG_ID);

    await pressButton('Remove card');
    await pressButton('Remove it');

    expect(screen.getByText('No card registered')).toBeOnTheScreen();
  });

  test('a phone without NFC says why it cannot register one', async () => {
    await openCredentials({
      beforeStart: ({ platform }) => platform.nfcReader.setStatus('unsupported'),
    });

    expect(screen.getByText(/it has no NFC/)).toBeOnTheScreen();
  });
});
