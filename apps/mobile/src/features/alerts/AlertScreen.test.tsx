import { serveAlertEndpoints } from '@daily-routine/client/alerts/testing/alert-endpoints';
import { replyToAlertEndpoint } from '@daily-routine/domain/alerts/endpoints';
import type { Alert } from '@daily-routine/domain/alerts/schemas';
import { buildAlert } from '@daily-routine/domain/alerts/testing/builders';
import { buildState } from '@daily-routine/domain/testing/household-fixture';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp, type RenderedApp, renderScreen } from '../../testing/render-app';
import { fillField, pressButton, pressControl } from '../../testing/user-actions';

function openAlert(alert: Alert = buildAlert()): Promise<RenderedApp> {
  return renderScreen('Alert', {
    role: 'parent',
    state: buildState({ alerts: [alert] }),
    params: { alertId: alert.id },
  });
}

test('shows the accuracy and age of an old position', async () => {
  await openAlert(
    buildAlert({
      lat: 51.5,
      lng: -0.12,
      accuracyM: 15,
      positionRecordedAt: '2027-01-11T06:13:00.000Z',
    }),
  );

  expect(await screen.findByText('Within 15 m · 47 min ago')).toBeOnTheScreen();
});

test('says that the location is unknown if the alert has none', async () => {
  await openAlert();

  expect(screen.getByText('Location unknown')).toBeOnTheScreen();
});

test('keeps a typed reply that could not be sent', async () => {
  const { server } = await openAlert();
  server.setFailureMode('drop_requests');
  await pressButton('Write your own reply');
  await fillField('Your reply', 'Wait in the library.');

  await pressButton('Send reply');
  await screen.findByText('Your reply was not sent');

  expect(screen.getByDisplayValue('Wait in the library.')).toBeOnTheScreen();
});

test('retries a reply with the same id after a lost response', async () => {
  const { server } = await openAlert();
  const replyIds: string[] = [];
  server.handleEndpoint(replyToAlertEndpoint, ({ body }) => {
    replyIds.push(body.replyId);
    return {};
  });
  server.setFailureMode('drop_responses');
  await pressButton('Stay there. I am coming.');
  await screen.findByText('Your reply was not sent');

  await pressButton('Stay there. I am coming.');

  await waitFor(() => expect(replyIds).toEqual([replyIds[0], replyIds[0]]));
});

describe("in parent mode on the child's phone", () => {
  beforeEach(async () => {
    const { client } = await renderApp({
      state: buildState({ alerts: [buildAlert()] }),
      beforeStart: ({ server, platform }) => serveAlertEndpoints(server, platform.clock),
    });
    const household = client.households.store.getState().selected;
    await act(async () =>
      household?.parentAccess.unlockParentMode({ kind: 'pin', key: '0'.repeat(64) }),
    );
    await pressControl('tab', /Alerts/);

    await pressButton(/Get me home/);
  });

  test.each(['Stay there. I am coming.', 'I have seen this'])('"%s" is disabled', (name) => {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('says where the alert can be answered', () => {
    expect(screen.getByText(/use your own phone or the website/)).toBeOnTheScreen();
  });
});
