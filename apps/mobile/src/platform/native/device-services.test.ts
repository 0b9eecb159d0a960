import { webCryptography } from '@daily-routine/dev/fakes/phone/cryptography';
import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { pbkdf2 } from 'react-native-quick-crypto';
import { nativeAppState } from './app-state';
import { getBuildSettings } from './build-settings';
import { nativeCryptography } from './cryptography';
import { nativeDeviceInfo } from './device-info';
import { nativeDisplay } from './display';
import { createNativeNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({
  expoConfig: jest.requireActual('../../../app.config').default,
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
// The library implements Node's interface.
jest.mock('react-native-quick-crypto', () => ({
  pbkdf2: jest.fn(jest.requireActual('node:crypto').pbkdf2),
}));

beforeEach(() => jest.clearAllMocks());

describe('app state', () => {
  function listReportedStatuses(nativeStatuses: string[]) {
    const listener = jest.fn();
    nativeAppState.subscribe(listener);
    const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
    nativeStatuses.forEach((nativeStatus) => emitChange(nativeStatus));
    return listener.mock.calls.flat();
  }

  test("iOS's inactive state is not a change", () => {
    expect(listReportedStatuses(['inactive', 'active'])).toEqual([]);
  });

  test('leaving and returning are each reported once', () => {
    expect(listReportedStatuses(['inactive', 'background', 'inactive', 'active'])).toEqual([
      'background',
      'foreground',
    ]);
  });
});

describe('key derivation', () => {
  test('returns PBKDF2-HMAC-SHA256 in hexadecimal', async () => {
    expect(await nativeCryptography.deriveKey('password', 'salt', 1)).toBe(
      '120fb6cffcf8b32c43e7225256c4f837a86548c92ccc35480805987cb70be17b',
    );
  });

  test('gives the same key as in a browser', async () => {
    const expectedKey = await webCryptography.deriveKey('0042', 'salt', 10);

    expect(await nativeCryptography.deriveKey('0042', 'salt', 10)).toBe(expectedKey);
  });

  test("rejects with the library's error", async () => {
    jest
      .mocked(pbkdf2)
      .mockImplementationOnce((...parameters) => parameters[5](new Error('native failure')));

    await expect(nativeCryptography.deriveKey('password', 'salt', 1)).rejects.toThrow(
      'native failure',
    );
  });
});

test('the build settings are read from the output of app.config.ts', () => {
  expect(getBuildSettings().apiUrl).toBe('http://localhost:3000');
});

test('the time zone is read again on each call', () => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Europe/London' }]);
  nativeDeviceInfo.getTimeZone();

  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Europe/Paris' }]);

  expect(nativeDeviceInfo.getTimeZone()).toBe('Europe/Paris');
});

test('ending one request to keep the screen on leaves another active', () => {
  const endFirstRequest = nativeDisplay.keepAwake();
  nativeDisplay.keepAwake();

  endFirstRequest();

  const endedTags = jest.mocked(deactivateKeepAwake).mock.calls.flat();
  const tags = jest.mocked(activateKeepAwakeAsync).mock.calls.flat();
  expect(tags.filter((tag) => !endedTags.includes(tag))).toHaveLength(1);
});

describe('network', () => {
  test("NetInfo's requests to a third party are turned off", () => {
    createNativeNetwork();

    const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });

  test('an unknown connection counts as online', () => {
    const listener = jest.fn();
    createNativeNetwork().subscribeToStatus(listener);

    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
    emitState({ isConnected: null });

    expect(listener).toHaveBeenCalledWith(true);
  });
});
