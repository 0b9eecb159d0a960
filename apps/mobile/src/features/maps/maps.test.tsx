import { ClientProvider } from '@daily-routine/client/client-provider';
import { offsetCoordinates } from '@daily-routine/client/maps/geometry';
import { useWalkingRoute } from '@daily-routine/client/maps/use-walking-route';
import {
  findWalkingRouteEndpoint,
  getTileConfigEndpoint,
} from '@daily-routine/domain/maps/endpoints';
import type { Coordinates } from '@daily-routine/domain/maps/schemas';
import { buildPlace } from '@daily-routine/domain/places/testing/build-place';
import { buildState } from '@daily-routine/domain/testing/household-fixture';
import { fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { renderApp, renderScreen } from '../../testing/render-app';
import { pressButton, pressControl } from '../../testing/user-actions';
import { tileConfig } from './testing/tile-config';

const home = buildPlace();

describe('HouseholdMap', () => {
  function renderMap() {
    return renderScreen('Places', {
      role: 'parent',
      state: buildState({ places: [home] }),
      beforeStart: ({ server }) => server.handleEndpoint(getTileConfigEndpoint, () => tileConfig),
    });
  }

  test('the attribution opens the copyright text', async () => {
    const { platform } = await renderMap();

    await pressControl('link', '©TomTom');

    expect(platform.linking.store.getState().openedLinks).toMatchObject([
      { url: tileConfig.attributionUrl },
    ]);
  });

  test('a map that failed to load can be retried', async () => {
    await renderMap();
    fireEvent(await screen.findByLabelText('Map of your places'), 'error');

    await pressButton('Try again');

    expect(screen.queryByText('The map cannot load right now.')).toBeNull();
  });
});

describe('useWalkingRoute', () => {
  const start = offsetCoordinates(home, 0, 600);

  async function renderRoute() {
    const { client, server } = await renderApp();
    const findRoute = jest.fn(({ body }) => ({
      route: {
        distanceM: 600,
        durationSeconds: 480,
        points: [body.origin, body.destination],
        steps: [],
      },
    }));
    server.handleEndpoint(findWalkingRouteEndpoint, findRoute);
    const { result, rerender } = renderHook(
      (origin: Coordinates) => useWalkingRoute(origin, home),
      {
        initialProps: start,
        wrapper: ({ children }) => (
          <ClientProvider client={client} uses24HourClock>
            {children}
          </ClientProvider>
        ),
      },
    );
    await waitFor(() => expect(result.current.status).toBe('success'));

    async function moveEast(distanceM: number) {
      rerender(offsetCoordinates(start, distanceM, 0));
      await waitFor(() => expect(client.queryClient.isFetching()).toBe(0));
    }
    return { result, server, findRoute, moveEast };
  }

  test('a small move requests no new route', async () => {
    const { findRoute, moveEast } = await renderRoute();

    await moveEast(20);

    expect(findRoute).toHaveBeenCalledTimes(1);
  });

  test('a larger move requests one new route', async () => {
    const { findRoute, moveEast } = await renderRoute();

    await moveEast(80);

    expect(findRoute).toHaveBeenCalledTimes(2);
  });

  test('a walker who goes offline near the route keeps it', async () => {
    const { result, server, moveEast } = await renderRoute();
    server.setFailureMode('drop_requests');

    await moveEast(80);

    expect(result.current.status).toBe('success');
  });

  test('a walker who goes offline far from the route loses it', async () => {
    const { result, server, moveEast } = await renderRoute();
    server.setFailureMode('drop_requests');

    await moveEast(500);

    await waitFor(() => expect(result.current.status).toBe('unavailable'));
  });
});
