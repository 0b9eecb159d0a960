import {
  serveAlertEndpoints,
  updateAlerts,
} from '@daily-routine/client/alerts/testing/alert-endpoints';
import { sendHelpRequestEndpoint } from '@daily-routine/domain/alerts/endpoints';
import { ApiError } from '@daily-routine/client/api/errors';
import { buildPosition, buildReply, HOME } from '@daily-routine/domain/alerts/testing/builders';
import { buildContacts } from '@daily-routine/domain/contacts/testing/build-contacts';
import { findWalkingRouteEndpoint } from '@daily-routine/domain/maps/endpoints';
import { buildState, START_TIME } from '@daily-routine/domain/testing/household-fixture';
import { act, screen } from '@testing-library/react-native';
import { renderApp, type RenderedApp } from '../../testing/render-app';
import { openTab, pressButton } from '../../testing/user-actions';

const contacts = buildContacts('Mum', 'Grandma');
const route = {
  distanceM: 650,
  durationSeconds: 540,
  points: [buildPosition(480), HOME],
  steps: [],
};

/** Opens Help on a phone that is 480 m north of Home. */
async function openHelp(state = buildState({ contacts, places: [HOME] })): Promise<RenderedApp> {
  const app = await renderApp({
    state,
    beforeStart({ server, platform }) {
      serveAlertEndpoints(server, platform.clock);
      server.handleEndpoint(findWalkingRouteEndpoint, () => ({ route }));
      platform.location.moveTo(buildPosition(480));
    },
  });
  await openTab('Help');
  return app;
}

function listOpenedLinks({ platform }: RenderedApp) {
  return platform.linking.store.getState().openedLinks;
}

async function replyWithStay({ server, client }: RenderedApp): Promise<void> {
  await screen.findByText('Sent to Mum');
  await act(async () => {
    updateAlerts(server, {
      acknowledgedAt: START_TIME,
      acknowledgedByName: 'Mum',
      replies: [buildReply()],
    });
    await client.flushQueues();
  });
}

describe('Help', () => {
  test('with no contacts, says whom to ask', async () => {
    await openHelp(buildState());

    expect(screen.getByText('Ask your parent to add contacts.')).toBeOnTheScreen();
  });

  test('does not dial the emergency number on the first tap', async () => {
    const app = await openHelp();

    await pressButton('Emergency: call 999');

    expect(listOpenedLinks(app)).toEqual([]);
  });

  test('dials the emergency number after a confirmation', async () => {
    const app = await openHelp(buildState());

    await pressButton('Emergency: call 999');
    await pressButton('Call 999');

    expect(listOpenedLinks(app)).toEqual([{ kind: 'dialler', phoneNumber: '999' }]);
  });

  test('says so if the dialler does not open', async () => {
    const { platform } = await openHelp();
    platform.linking.store.setState({ hasTelephony: false });

    await pressButton('Call Grandma');

    expect(screen.getByText('Use another phone to call this number.')).toBeOnTheScreen();
  });

  test.each(['denied', 'approximate', 'switched_off'] as const)(
    'warns when location is %s',
    async (status) => {
      const { platform } = await openHelp();

      await act(async () => platform.location.setStatus(status));

      expect(screen.getByText('Location alerts are off')).toBeOnTheScreen();
    },
  );

  test('sends a message with one tap', async () => {
    const { server } = await openHelp();
    await pressButton('Send a message');

    await pressButton('It is too much here');

    await screen.findByText('Sent to Mum');
    expect(server.getState().alerts).toMatchObject([{ message: 'too_much' }]);
  });

  test('still calls after the session has ended', async () => {
    const app = await openHelp();
    app.server.endSession();
    await act(app.client.flushQueues);

    await pressButton('Open Help');
    await pressButton('Call Mum');

    expect(listOpenedLinks(app)).toEqual([{ kind: 'dialler', phoneNumber: contacts[0]?.phone }]);
  });
});

describe('Get me home', () => {
  test('hides the route after "Stay there"', async () => {
    const app = await openHelp();
    await pressButton('Get me home');
    await screen.findByText('Home is a 9 minute walk');

    await replyWithStay(app);

    expect(screen.queryByText('Home is a 9 minute walk')).toBeNull();
  });

  test('reads the reply aloud', async () => {
    const app = await openHelp();
    await pressButton('Get me home');
    await replyWithStay(app);

    await pressButton('Read aloud');

    expect(app.platform.speech.store.getState().spokenTexts).toEqual([
      expect.stringContaining('Mum says:\nStay there. I am coming.'),
    ]);
  });

  test('shows a straight line when routing is unavailable', async () => {
    const { server } = await openHelp();
    server.handleEndpoint(findWalkingRouteEndpoint, () => {
      throw new ApiError(503, { code: 'unavailable', message: 'Maps are unavailable' });
    });

    await pressButton('Get me home');

    expect(await screen.findByText('Home is 480 m south')).toBeOnTheScreen();
  });

  test('offers a text with a map link when offline', async () => {
    const app = await openHelp();
    await act(async () => app.platform.network.setMode('offline'));

    await pressButton('Get me home');
    await pressButton('Send a text to Mum');

    expect(listOpenedLinks(app)).toMatchObject([
      { kind: 'text_message', body: expect.stringContaining('query=51.50431%2C-0.12000') },
    ]);
  });

  test('tells the child if the server refuses the alert', async () => {
    const { server } = await openHelp();
    server.handleEndpoint(sendHelpRequestEndpoint, () => {
      throw new ApiError(403, { code: 'forbidden', message: 'Forbidden' });
    });

    await pressButton('Get me home');

    expect(await screen.findByText('This did not send. Call or send a text.')).toBeOnTheScreen();
  });

  test('can be reopened and closed after a restart', async () => {
    const app = await openHelp();
    await pressButton('Get me home');
    await app.restartApp();

    await pressButton(/You asked for help/);
    await pressButton("I'm safe now");
    await pressButton('Yes, I am safe');

    expect(await screen.findByText('The app told Mum that you are safe.')).toBeOnTheScreen();
  });
});

describe('a practice', () => {
  async function startPractice(): Promise<RenderedApp> {
    const app = await openHelp();
    await pressButton('Practise asking for help');
    await pressButton('Start the practice');
    await screen.findByText('Sent to Mum');
    return app;
  }

  test('is labelled on the phone', async () => {
    await startPractice();

    expect(screen.getByText('This is a practice.')).toBeOnTheScreen();
  });

  test('is marked in the alert', async () => {
    const { server } = await startPractice();

    expect(server.getState().alerts).toMatchObject([{ isPractice: true }]);
  });
});

test('Help is one tap away from a screen that is two levels above the tabs', async () => {
  await openHelp();
  await pressButton('My calm plan');
  await pressButton('Open breathing');

  await pressButton('Help');

  expect(await screen.findByRole('button', { name: 'Get me home' })).toBeOnTheScreen();
});
