import { expect, test } from 'vitest';
import { convertRoute } from './convert-route';
import type { TomTomInstruction, TomTomRoute } from './response-schemas';

function createRoute(
  instructions: Partial<TomTomInstruction>[],
  travelMode = 'pedestrian',
): TomTomRoute {
  return {
    summary: { lengthInMeters: 650, travelTimeInSeconds: 540 },
    legs: [{ points: [{ latitude: 51.5, longitude: -0.12 }] }],
    sections: [{ travelMode }],
    guidance: {
      instructions: instructions.map((fields) => ({
        maneuver: 'STRAIGHT',
        pointIndex: 0,
        routeOffsetInMeters: 0,
        ...fields,
      })),
    },
  };
}

test.each([
  ['DEPART', 'Mill Lane', 'Walk along Mill Lane'],
  ['DEPART', undefined, 'Start walking'],
  ['TURN_LEFT', 'Mill Lane', 'Turn left into Mill Lane'],
  ['SHARP_RIGHT', undefined, 'Turn right'],
  ['BEAR_LEFT', 'Mill Lane', 'Go slightly left into Mill Lane'],
  ['MAKE_UTURN', 'Mill Lane', 'Turn around'],
  ['FOLLOW', 'Mill Lane', 'Keep walking along Mill Lane'],
  ['ARRIVE_LEFT', 'Mill Lane', 'You have arrived'],
])('words %s on street %s as "%s"', (maneuver, street, expected) => {
  expect(convertRoute(createRoute([{ maneuver, street }]))?.steps[0]?.text).toBe(expected);
});

test('gives each step the distance to the next', () => {
  const route = createRoute([0, 400, 650].map((routeOffsetInMeters) => ({ routeOffsetInMeters })));

  expect(convertRoute(route)?.steps.map((step) => step.distanceM)).toEqual([400, 250, 0]);
});

test('refuses a route with a section that is closed to pedestrians', () => {
  expect(convertRoute(createRoute([], 'other'))).toBeNull();
});

test('refuses a route that needs a ferry', () => {
  expect(convertRoute(createRoute([{ maneuver: 'TAKE_FERRY' }]))).toBeNull();
});
