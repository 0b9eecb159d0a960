import type { Device } from '@daily-routine/domain/devices/schemas';
import { expect, test } from 'vitest';
import { listDeviceWarnings } from './device-warnings';

const now = '2027-01-11T10:00:00.000Z';

function listWarningIds({
  hasPlaces = true,
  canParentReceivePush = true,
  ...phoneOverrides
}: Partial<Device> & { hasPlaces?: boolean; canParentReceivePush?: boolean } = {}) {
  const childPhone: Device = {
    sessionId: crypto.randomUUID(),
    userId: crypto.randomUUID(),
    userName: 'Sam',
    role: 'child',
    clientKind: 'phone',
    deviceName: 'Test phone',
    hasLatestChanges: true,
    canReceivePush: true,
    lastContactAt: now,
    notificationStatus: 'granted',
    locationStatus: 'always',
    ...phoneOverrides,
  };
  const warnings = listDeviceWarnings(
    { childPhone, canParentReceivePush },
    { childName: 'Sam', hasPlaces, now },
  );
  return warnings.map(({ id }) => id);
}

test('working phones cause no warning', () => {
  expect(listWarningIds()).toEqual([]);
});

test('a phone that has not reported its permissions causes no warning', () => {
  expect(listWarningIds({ notificationStatus: null, locationStatus: null })).toEqual([]);
});

test.each(['switched_off', 'not_asked', 'denied', 'approximate', 'foreground_only'] as const)(
  'location alerts are off with status %s',
  (locationStatus) => {
    expect(listWarningIds({ locationStatus })).toEqual(['location_off']);
  },
);

test('foreground permission is enough while there are no places', () => {
  expect(listWarningIds({ locationStatus: 'foreground_only', hasPlaces: false })).toEqual([]);
});

test('denied notifications mean that reminders are off', () => {
  expect(listWarningIds({ notificationStatus: 'denied' })).toEqual(['reminders_off']);
});

test('a phone is silent after 24 hours', () => {
  expect(listWarningIds({ lastContactAt: '2027-01-10T10:00:00.000Z' })).toEqual(['phone_silent']);
});

test('parents are warned when none of them can receive a push', () => {
  expect(listWarningIds({ canParentReceivePush: false })).toEqual(['no_parent_push']);
});
