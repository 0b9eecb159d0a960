import { landmarks } from '@daily-routine/dev/fakes/services/tomtom/landmarks';
import { startFakeTomTom } from '@daily-routine/dev/fakes/services/tomtom/start-fake-tomtom';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { MapsUnavailableError } from '../maps-client';
import { startStubServer } from '../testing/stub-server';
import { createTomTomClient } from './tomtom-client';

const tomTom = await startFakeTomTom();
const stub = await startStubServer();
const home = landmarks.home.coordinates;
const millLane = landmarks.millLane.coordinates;
const openSea = { lat: 45, lng: -30 };

function createClient(baseUrl: string, timeoutMs = 30_000) {
  return createTomTomClient({ apiKey: 'api-key', tileKey: 'tile-key', baseUrl, timeoutMs });
}

function getRequestParameters() {
  return Object.fromEntries(stub.requests[0]?.url.searchParams ?? []);
}

beforeEach(() => {
  tomTom.setMode('working');
  stub.setHandler(() => ({ body: { results: [], routes: [] } }));
});

afterAll(async () => {
  stub.close();
  await tomTom.close();
});

describe('getTileConfig', () => {
  test('never reveals the API key', () => {
    expect(JSON.stringify(createClient(tomTom.url).getTileConfig())).not.toContain('api-key');
  });

  test.each(['tileUrl', 'darkTileUrl'] as const)('%s leads to a PNG', async (name) => {
    const template = createClient(tomTom.url).getTileConfig()[name];

    const response = await fetch(template.replace('{z}/{x}/{y}', '15/16373/10897'));

    expect(response.headers.get('content-type')).toBe('image/png');
  });
});

describe('searchAddresses', () => {
  test('finds a landmark by the start of its name', async () => {
    const { name, address, coordinates } = landmarks.school;

    expect(await createClient(tomTom.url).searchAddresses({ text: 'oakf' })).toMatchObject([
      { name, text: address, coordinates },
    ]);
  });

  test('encodes the text as one path segment', async () => {
    await createClient(stub.url).searchAddresses({ text: 'Flat 2/1 #?' });

    expect(stub.requests[0]?.url.pathname).toBe('/search/2/search/Flat%202%2F1%20%23%3F.json');
  });

  test('sends only an approximate position for ranking', async () => {
    await createClient(stub.url).searchAddresses({
      text: 'school',
      near: { lat: 51.50412, lng: -0.12345 },
    });

    expect(getRequestParameters()).toMatchObject({ lat: '51.50', lon: '-0.12' });
  });
});

describe('findAddressAt', () => {
  test('returns the nearest address', async () => {
    expect(await createClient(tomTom.url).findAddressAt(home)).toBe(landmarks.home.address);
  });

  test('returns null where there is no address', async () => {
    expect(await createClient(tomTom.url).findAddressAt(openSea)).toBeNull();
  });
});

describe('findWalkingRoute', () => {
  test('asks for a pedestrian route with instructions', async () => {
    await createClient(stub.url).findWalkingRoute(millLane, home);

    expect(getRequestParameters()).toMatchObject({
      travelMode: 'pedestrian',
      instructionsType: 'text',
    });
  });

  test('returns steps that follow the streets', async () => {
    const route = await createClient(tomTom.url).findWalkingRoute(millLane, home);

    expect(route?.steps.map((step) => step.text)).toEqual([
      'Walk along Mill Lane',
      'Turn right into Orchard Road',
      'You have arrived',
    ]);
  });

  test('returns null when no route is found', async () => {
    tomTom.setMode('no_route');

    expect(await createClient(tomTom.url).findWalkingRoute(millLane, home)).toBeNull();
  });

  test('returns null when the origin is far from any street', async () => {
    expect(await createClient(tomTom.url).findWalkingRoute(openSea, home)).toBeNull();
  });

  test('succeeds while the search queue is full', async () => {
    const client = createClient(tomTom.url);
    Promise.allSettled(Array.from({ length: 50 }, () => client.searchAddresses({ text: 'mill' })));

    expect(await client.findWalkingRoute(millLane, home)).not.toBeNull();
  });
});

describe('a provider failure', () => {
  test.each([
    ['failing', 503],
    ['rate_limited', 429],
    ['forbidden', 403],
  ] as const)('is reported by its status when TomTom is %s', async (mode, status) => {
    tomTom.setMode(mode);

    await expect(createClient(tomTom.url).findWalkingRoute(millLane, home)).rejects.toThrow(
      new MapsUnavailableError(`TomTom request failed: status=${status}`),
    );
  });

  test('is reported when TomTom hangs', async () => {
    tomTom.setMode('hanging');

    await expect(createClient(tomTom.url, 50).findAddressAt(home)).rejects.toThrow('timed out');
  });

  test('is reported when the connection drops', async () => {
    stub.setHandler(() => 'disconnect');

    await expect(createClient(stub.url).findAddressAt(home)).rejects.toThrow('unreachable');
  });

  test('is reported when the response is not JSON', async () => {
    stub.setHandler(() => ({ body: '<html></html>' }));

    await expect(createClient(stub.url).findAddressAt(home)).rejects.toThrow('response is invalid');
  });
});
