import type { Reply } from '@daily-routine/domain/alerts/schemas';
import { buildPosition, buildReply, HOME } from '@daily-routine/domain/alerts/testing/builders';
import { buildPlace } from '@daily-routine/domain/places/testing/build-place';
import { expect, test } from 'vitest';
import type { WalkingRouteState } from '../maps/use-walking-route';
import { findDestination, findInstruction, getDirections, shouldStopAndCall } from './directions';

const school = buildPlace({ name: 'School', isHome: false, lng: -0.11 });

function buildRouteState(minuteCount: number): WalkingRouteState {
  return {
    status: 'success',
    route: { distanceM: 650, durationSeconds: minuteCount * 60, points: [], steps: [] },
  };
}

function buildDirections(
  overrides: Partial<Parameters<typeof getDirections>[0]>,
  replies: Reply[] = [],
) {
  const instruction = findInstruction(replies);
  return getDirections({
    instruction,
    destination: findDestination([HOME, school], instruction),
    position: buildPosition(480),
    isLocating: false,
    routeState: buildRouteState(9),
    ...overrides,
  });
}

test.for(['unavailable', 'no_route'] as const)(
  'route status %s gives a bearing and distance',
  (status) => {
    expect(buildDirections({ routeState: { status, route: null } })).toMatchObject({
      type: 'straight_line',
      line: { distanceM: 480, directionName: 'south' },
    });
  },
);

test.for([
  [30, false],
  [31, true],
] as const)('a walk of %i minutes gives shouldStopAndCall=%s', ([minuteCount, expected]) => {
  expect(shouldStopAndCall(buildDirections({ routeState: buildRouteState(minuteCount) }))).toBe(
    expected,
  );
});

test('with no home the child is told to stop and call', () => {
  expect(shouldStopAndCall(buildDirections({ destination: undefined }))).toBe(true);
});

test('an approximate fix gives no directions', () => {
  expect(buildDirections({ position: buildPosition(480, { accuracyM: 3000 }) }).type).toBe(
    'no_position',
  );
});

test('"Stay" still hides the route after a reply in the parent\'s own words', () => {
  expect(buildDirections({}, [buildReply(), buildReply({ kind: 'custom' })]).type).toBe('stay');
});

test('"Go to" replaces "Stay" and changes the destination', () => {
  const replies = [buildReply(), buildReply({ kind: 'go_to_place', placeId: school.id })];

  expect(buildDirections({}, replies)).toMatchObject({ type: 'route', destination: school });
});
