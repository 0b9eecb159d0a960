import { listPhotosEndpoint, uploadPhotoEndpoint } from '@daily-routine/domain/photos/endpoints';
import { MAX_PHOTO_BYTES } from '@daily-routine/domain/photos/limits';
import { formatPhotoPicture } from '@daily-routine/domain/photos/references';
import { buildRedemption, buildReward } from '@daily-routine/domain/rewards/testing/builders';
import { buildState } from '@daily-routine/domain/testing/household-fixture';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp, renderScreen, type RenderOptions } from '../../testing/render-app';
import { fillField, pressButton, pressControl } from '../../testing/user-actions';

function renderRewards(overrides: Parameters<typeof buildState>[0] = {}) {
  return renderScreen('Rewards', { role: 'parent', state: buildState(overrides) });
}

test('a new reward gets the picture that matches its title', async () => {
  const { server, client } = await renderRewards();

  await pressButton('New reward');
  await fillField('Title', 'Pizza');
  await fillField('Cost in stars', '20');
  await pressButton('Save reward');

  await act(client.flushQueues);
  expect(server.getState().rewards).toMatchObject([{ title: 'Pizza', icon: 'pizza', cost: 20 }]);
});

test('a reward is deleted after confirmation', async () => {
  await renderRewards({ rewards: [buildReward()] });

  await pressButton(/Game time/);
  await pressButton('Delete');
  await pressButton('Delete reward');

  expect(await screen.findByText('No rewards yet')).toBeOnTheScreen();
});

test('a declined swap is listed with its reason', async () => {
  await renderRewards({ redemptions: [buildRedemption()] });

  await pressButton('Decline Game time');
  await fillField('Reason (optional)', 'After homework');
  await pressButton('Decline swap');

  expect(screen.getByText('Declined by Mum · Today “After homework”')).toBeOnTheScreen();
});

describe("a reward's photo", () => {
  const photoId = crypto.randomUUID();

  const beforeStart: RenderOptions['beforeStart'] = ({ server }) => {
    server.handleEndpoint(listPhotosEndpoint, () => ({ photoIds: [photoId] }));
    server.handleEndpoint(uploadPhotoEndpoint, () => ({}));
    server.handleEndpoint({ ...uploadPhotoEndpoint, method: 'GET' }, () => ({}));
  };

  function renderChildApp() {
    const rewards = [buildReward({ icon: formatPhotoPicture(photoId) })];
    return renderApp({ state: buildState({ rewards }), beforeStart });
  }

  test('is cached before the Stars tab is opened', async () => {
    const { platform } = await renderChildApp();

    await waitFor(() => expect(platform.photoCache.getUri(photoId)).not.toBeNull());
  });

  test('is erased when the session ends', async () => {
    const { platform, server, client } = await renderChildApp();
    await waitFor(() => expect(platform.photoCache.getUri(photoId)).not.toBeNull());

    server.endSession();
    await act(client.flushQueues);

    await waitFor(() => expect(platform.photoCache.getUri(photoId)).toBeNull());
  });

  test('stays cached through a sync while its form is unsaved', async () => {
    const { platform, server, client } = await renderScreen('RewardEditor', {
      role: 'parent',
      beforeStart,
    });
    await pressButton('Choose a picture');
    await pressControl('radio', 'Photo 1');
    await screen.findByTestId('photo', { includeHiddenElements: true });

    server.setState(server.getState());
    await act(client.flushQueues);

    expect(platform.photoCache.getUri(photoId)).not.toBeNull();
  });

  test('is refused on the phone if it is over 15 MB', async () => {
    const { platform } = await renderScreen('RewardEditor', { role: 'parent', beforeStart });
    const bytes = new Uint8Array(MAX_PHOTO_BYTES + 1);
    platform.photoPicker.store.setState({ result: { status: 'success', bytes } });

    await pressButton('Choose a picture');
    await pressButton('Add photo');

    expect(await screen.findByText(/bigger than 15 MB/)).toBeOnTheScreen();
  });

  test('has its refusal cleared by the next attempt', async () => {
    const { platform } = await renderScreen('RewardEditor', { role: 'parent', beforeStart });
    const bytes = new Uint8Array(MAX_PHOTO_BYTES + 1);
    platform.photoPicker.store.setState({ result: { status: 'success', bytes } });
    await pressButton('Choose a picture');
    await pressButton('Add photo');
    await screen.findByText(/bigger than 15 MB/);

    platform.photoPicker.store.setState({ result: { status: 'permission_denied' } });
    await pressButton('Take photo');
    await screen.findByText(/camera is turned off/);

    expect(screen.queryByText(/bigger than 15 MB/)).not.toBeOnTheScreen();
  });
});
