import * as ExpoLocation from 'expo-location';
import { nativeLocation } from './location';

jest.mock('expo-location');

const expoLocation = jest.mocked(ExpoLocation);

const fix = {
  coords: { latitude: 51.5, longitude: -0.12, accuracy: 15 },
  timestamp: Date.parse('2027-01-11T15:13:00Z'),
};

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

describe('nativeLocation', () => {
  test.each([
    ['switched_off', false, { granted: false, status: 'denied' }, false],
    ['not_asked', true, { granted: false, status: 'undetermined' }, false],
    ['denied', true, { granted: false, status: 'denied' }, false],
    ['approximate', true, { granted: true, ios: { accuracy: 'reduced' } }, true],
    ['approximate', true, { granted: true, android: { accuracy: 'coarse' } }, true],
    ['foreground_only', true, { granted: true }, false],
    ['always', true, { granted: true }, true],
  ])(
    'reports %s for services=%s and foreground=%j',
    async (expected, hasServices, foreground, hasBackground) => {
      expoLocation.hasServicesEnabledAsync.mockResolvedValue(hasServices);
      expoLocation.getForegroundPermissionsAsync.mockResolvedValue(foreground);
      expoLocation.getBackgroundPermissionsAsync.mockResolvedValue({ granted: hasBackground });

      expect(await nativeLocation.getStatus()).toBe(expected);
    },
  );

  test('gives the last known position its own timestamp', async () => {
    expoLocation.getLastKnownPositionAsync.mockResolvedValue(fix);

    expect(await nativeLocation.getLastKnownPosition()).toEqual({
      lat: 51.5,
      lng: -0.12,
      accuracyM: 15,
      recordedAt: '2027-01-11T15:13:00.000Z',
    });
  });

  test('returns null when a fresh fix does not arrive within the timeout', async () => {
    expoLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

    const position = nativeLocation.getCurrentPosition(5000);
    jest.advanceTimersByTime(5000);

    expect(await position).toBeNull();
  });

  test('returns null when a fresh fix is refused', async () => {
    expoLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Not authorized'));

    expect(await nativeLocation.getCurrentPosition(5000)).toBeNull();
  });

  test('falls back to the magnetic heading', () => {
    const listener = jest.fn();
    expoLocation.watchHeadingAsync.mockImplementation(async (callback) =>
      callback({ trueHeading: -1, magHeading: 80 }),
    );

    nativeLocation.watchHeading(listener);

    expect(listener).toHaveBeenCalledWith(80);
  });

  test('removes a watch that was unsubscribed before it started', async () => {
    const remove = jest.fn();
    expoLocation.watchPositionAsync.mockResolvedValue({ remove });

    nativeLocation.watchPosition(jest.fn())();
    await jest.runAllTimersAsync();

    expect(remove).toHaveBeenCalled();
  });
});
