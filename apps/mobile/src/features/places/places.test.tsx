import {
  findAddressEndpoint,
  getTileConfigEndpoint,
  searchAddressesEndpoint,
} from '@daily-routine/domain/maps/endpoints';
import type { Place } from '@daily-routine/domain/places/schemas';
import { buildPlace } from '@daily-routine/domain/places/testing/build-place';
import { buildState } from '@daily-routine/domain/testing/household-fixture';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen, type RenderedApp } from '../../testing/render-app';
import { fillField, pressButton, pressControl } from '../../testing/user-actions';
import { tileConfig } from '../maps/testing/tile-config';

const home = buildPlace();
const school = buildPlace({ name: 'School', isHome: false });
const coordinates = { lat: 51.505, lng: -0.11 };

function renderPlaces(places: Place[]): Promise<RenderedApp> {
  return renderScreen('Places', {
    role: 'parent',
    state: buildState({ places }),
    beforeStart({ server }) {
      server.handleEndpoint(getTileConfigEndpoint, () => tileConfig);
      server.handleEndpoint(findAddressEndpoint, () => ({ address: '3 Mill Lane' }));
      server.handleEndpoint(searchAddressesEndpoint, () => ({
        addresses: [{ id: '1', name: 'Oakfield School', text: '2 School Lane', coordinates }],
      }));
    },
  });
}

async function savePlace({ client, server }: RenderedApp): Promise<Place[]> {
  await pressButton('Save place');
  await act(client.flushQueues);
  return server.getState().places;
}

test('a search result gives a new place its name and centre', async () => {
  const app = await renderPlaces([home]);

  await pressButton('New place');
  await fillField('Address or landmark', 'oakfield');
  await pressButton(/Oakfield School/);

  expect(await savePlace(app)).toMatchObject([
    home,
    { name: 'Oakfield School', address: '2 School Lane', ...coordinates },
  ]);
});

test('tapping the map sets the centre and finds its address', async () => {
  const app = await renderPlaces([]);

  await pressButton('Set home');
  fireEvent.press(await screen.findByLabelText('Map for choosing the place'), coordinates);
  await screen.findByText('3 Mill Lane');

  expect(await savePlace(app)).toMatchObject([
    { isHome: true, address: '3 Mill Lane', ...coordinates },
  ]);
});

test('"Use where I am" sets the centre to the position of the phone', async () => {
  const app = await renderPlaces([]);
  app.platform.location.moveTo(coordinates);

  await pressButton('Set home');
  await pressButton('Use where I am');

  expect(await savePlace(app)).toMatchObject([coordinates]);
});

test('"Use where I am" refuses an inaccurate position', async () => {
  const { platform } = await renderPlaces([]);
  platform.location.moveTo(coordinates, 1500);

  await pressButton('Set home');
  await pressButton('Use where I am');

  expect(await screen.findByText(/cannot tell exactly where it is/)).toBeOnTheScreen();
});

test('"Use where I am" offers Settings when permission is refused', async () => {
  const { platform } = await renderPlaces([]);
  platform.location.store.setState({ status: 'not_asked', grantsPermission: false });

  await pressButton('Set home');
  await pressButton('Use where I am');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a place cannot be saved without a centre', async () => {
  await renderPlaces([]);

  await pressButton('Set home');
  await pressButton('Save place');

  expect(
    screen.getByText('Search for an address, or choose the spot on the map.'),
  ).toBeOnTheScreen();
});

test('an edit keeps a field that another parent changed meanwhile', async () => {
  const app = await renderPlaces([home, school]);
  await pressButton(/School/);
  await act(async () =>
    app.server.runAsParent('updatePlace', { placeId: school.id, fields: { radiusM: 500 } }),
  );

  await pressControl('radio', 'Leaves');

  expect(await savePlace(app)).toMatchObject([home, { radiusM: 500, alertOn: 'exit' }]);
});

test('a deleted place leaves the list', async () => {
  await renderPlaces([home, school]);

  await pressButton(/School/);
  await pressButton('Delete School');
  await pressButton('Delete place');

  expect(await screen.findByText('1 of 20 places')).toBeOnTheScreen();
});
