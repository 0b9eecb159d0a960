import { MINUTE_MS, SECOND_MS } from '@daily-routine/domain/common/dates';
import { deriveCardKey } from '@daily-routine/domain/credentials/keys';
import { buildState, buildTask } from '@daily-routine/domain/testing/household-fixture';
import { act, screen } from '@testing-library/react-native';
import type { NfcStatus } from '../../platform/nfc-reader';
import { resumeAppAt } from '../../testing/device-actions';
import { renderApp, TEST_PIN, type RenderOptions } from '../../testing/render-app';
import { enterPin, pressButton } from '../../testing/user-actions';

const CARD_TAG_ID = '04A1B2C3D4E5F6';
const task = buildTask();
const instanceKey = { taskId: task.id, date: '2027-01-11' };

async function openValidate(options: RenderOptions = {}) {
  const app = await renderApp({ state: buildState({ tasks: [task] }), ...options });
  await pressButton('I did it');
  return app;
}

function openValidateWithCard(nfcStatus: NfcStatus = 'available') {
  return openValidate({
    beforeStart({ platform, server }) {
      platform.nfcReader.setStatus(nfcStatus);
      server.runAsParent('registerCard', { key: deriveCardKey(CARD_TAG_ID) });
    },
  });
}

async function enterWrongPins(attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await enterPin('9999');
    await screen.findByLabelText('0 of 4 numbers entered');
  }
}

function findTaskRow(statusLabel: string) {
  return screen.findByLabelText(new RegExp(`^Brush teeth, 8:00, ${statusLabel}`));
}

describe('PIN', () => {
  test('the correct PIN returns to Today with the task done', async () => {
    await openValidate();

    await enterPin(TEST_PIN);

    expect(await findTaskRow('Done')).toBeOnTheScreen();
  });

  test('one toast names the stars', async () => {
    const { platform } = await openValidate();

    await enterPin(TEST_PIN);
    await findTaskRow('Done');

    expect(platform.toast.store.getState().toasts).toEqual([
      { title: 'You earned 3 stars', kind: 'success' },
    ]);
  });

  test('the toast leaves out the stars while they are hidden', async () => {
    const { platform } = await openValidate({ displaySettings: { hidesStars: true } });

    await enterPin(TEST_PIN);
    await findTaskRow('Done');

    expect(platform.toast.store.getState().toasts).toMatchObject([{ title: 'The task is done' }]);
  });

  test('a wrong PIN shows the remaining attempts', async () => {
    await openValidate();

    await enterWrongPins(1);

    expect(await screen.findByText('4 tries left')).toBeOnTheScreen();
  });

  test('five wrong PINs disable the keys', async () => {
    await openValidate();

    await enterWrongPins(5);

    expect(screen.getByLabelText('1')).toBeDisabled();
  });

  test('the lockout keeps its remaining time across a restart', async () => {
    const { platform, restartApp } = await openValidate();
    await enterWrongPins(5);

    platform.clock.advanceBy(MINUTE_MS);
    await restartApp();
    await pressButton(/Waiting for check/);

    expect(screen.getByText('Try again in 4:00')).toBeOnTheScreen();
  });

  test('a household with no PIN is told so', async () => {
    await openValidate({ hasPin: false });

    expect(screen.getByText('There is no PIN yet.')).toBeOnTheScreen();
  });
});

describe('card', () => {
  test('the registered card validates the task offline', async () => {
    const { platform } = await openValidateWithCard();
    await act(async () => platform.network.setMode('offline'));

    await pressButton('Parent taps card');
    await act(async () => platform.nfcReader.presentTag(CARD_TAG_ID));

    expect(await findTaskRow('Done')).toBeOnTheScreen();
  });

  test('another tag is not recognised', async () => {
    const { platform } = await openValidateWithCard();

    await pressButton('Parent taps card');
    await act(async () => platform.nfcReader.presentTag('04FFFFFFFFFFFF'));

    expect(screen.getByText('Card not recognised')).toBeOnTheScreen();
  });

  test('the reader times out after 30 seconds', async () => {
    const { platform } = await openValidateWithCard();

    await pressButton('Parent taps card');
    await act(async () => platform.clock.advanceBy(30 * SECOND_MS));

    expect(screen.getByText('No card was found')).toBeOnTheScreen();
  });

  test('Cancel stops the reader', async () => {
    const { platform } = await openValidateWithCard();

    await pressButton('Parent taps card');
    await pressButton('Cancel');

    expect(platform.nfcReader.store.getState().isReading).toBe(false);
  });

  test.each(['unsupported', 'switched_off'] as const)(
    'the option is hidden when NFC is %s',
    async (nfcStatus) => {
      await openValidateWithCard(nfcStatus);

      expect(screen.queryByRole('button', { name: 'Parent taps card' })).toBeNull();
    },
  );
});

test('"I did it" can be undone', async () => {
  await openValidate();

  await pressButton('Not finished');

  expect(await findTaskRow('Next')).toBeOnTheScreen();
});

test("an approval from a parent's device closes the screen", async () => {
  const { server } = await openValidate();

  await act(async () => void server.runAsParent('validateTask', { ...instanceKey, stars: 3 }));

  expect(await findTaskRow('Done')).toBeOnTheScreen();
});

test('an offline undo that the server rejects is explained', async () => {
  const { platform, server } = await openValidate();
  await act(async () => platform.network.setMode('offline'));
  server.runAsParent('validateTask', { ...instanceKey, stars: 3 });
  await pressButton('Not finished');

  await act(async () => platform.network.setMode('online'));
  await pressButton('Undoing "I did it" did not work');

  expect(screen.getByText(/has already been checked/)).toBeOnTheScreen();
});

test('"I did it" reports a failed storage write', async () => {
  const { platform } = await renderApp({ state: buildState({ tasks: [task] }) });
  jest.spyOn(platform.storage, 'setItem').mockImplementation(() => {
    throw new Error('Storage is full');
  });

  await pressButton('I did it');

  expect(screen.getByText(/This phone could not save/)).toBeOnTheScreen();
});

test('Not finished returns to Today after midnight', async () => {
  const app = await openValidate();
  await resumeAppAt(app, '2027-01-12T00:02:00.000Z');

  await pressButton('Not finished');

  expect(await findTaskRow('Next')).toBeOnTheScreen();
});
