import { describe, expect, test } from 'vitest';
import { addMilliseconds, MINUTE_MS } from '../common/dates';
import { START_TIME } from '../testing/household-fixture';
import { applyRepeatedRequest, createHelpAlert } from './build-alert';
import { buildLostRequest, buildPosition } from './testing/builders';

const request = buildLostRequest({ position: buildPosition(500) });
const storedAlert = { ...createHelpAlert(request, START_TIME), address: 'Mill Lane' };
const seenAlert = { ...storedAlert, acknowledgedAt: START_TIME, acknowledgedByName: 'Mum' };

function getTimeAfter(minuteCount: number): string {
  return addMilliseconds(START_TIME, minuteCount * MINUTE_MS);
}

describe('createHelpAlert', () => {
  test('keeps the time of a tap that renewed the request while it was unsent', () => {
    const requestedAt = getTimeAfter(120);

    expect(createHelpAlert({ ...request, requestedAt }, requestedAt)).toMatchObject({
      createdAt: START_TIME,
      requestedAt,
    });
  });

  test('treats a second tap within 5 minutes as the same request', () => {
    const requestedAt = getTimeAfter(4);

    expect(createHelpAlert({ ...request, requestedAt }, requestedAt).requestedAt).toBe(START_TIME);
  });
});

describe('applyRepeatedRequest', () => {
  test('ignores an older position', () => {
    const position = buildPosition(900, { recordedAt: getTimeAfter(-1) });

    expect(applyRepeatedRequest(storedAlert, { ...request, position }, START_TIME).alert).toEqual(
      storedAlert,
    );
  });

  test.for([
    { distanceM: 510, address: 'Mill Lane' },
    { distanceM: 600, address: null },
  ])('sets address=$address after a move from 500 m to $distanceM m', ({ distanceM, address }) => {
    const position = buildPosition(distanceM, { recordedAt: getTimeAfter(1) });

    const { alert } = applyRepeatedRequest(storedAlert, { ...request, position }, getTimeAfter(1));

    expect(alert.address).toBe(address);
  });

  test('keeps the acknowledgement after a tap 4 minutes later', () => {
    const requestedAt = getTimeAfter(4);

    expect(applyRepeatedRequest(seenAlert, { ...request, requestedAt }, requestedAt)).toEqual({
      alert: seenAlert,
      shouldNotify: false,
    });
  });

  test('needs a new acknowledgement after a tap 5 minutes later', () => {
    const requestedAt = getTimeAfter(5);

    expect(applyRepeatedRequest(seenAlert, { ...request, requestedAt }, requestedAt)).toMatchObject(
      { alert: { acknowledgedAt: null }, shouldNotify: true },
    );
  });

  test('does not reopen a closed alert', () => {
    const closedAlert = { ...storedAlert, safeAt: getTimeAfter(1) };

    expect(applyRepeatedRequest(closedAlert, request, getTimeAfter(2)).alert).toEqual(closedAlert);
  });
});
