import { expect, test } from 'vitest';
import { buildPosition, HOME } from '../alerts/testing/builders';
import { verifyTransition } from './rules';

test.for([
  ['geofence_exit', 0, 15, 'contradicted'],
  ['geofence_exit', 500, 1500, 'uncertain'],
  ['geofence_exit', 500, 15, 'plausible'],
  ['geofence_exit', 185, 5, 'plausible'],
  ['geofence_exit', 3000, 1500, 'plausible'],
  ['geofence_enter', 2000, 15, 'contradicted'],
  ['geofence_enter', 300, 15, 'plausible'],
  ['geofence_enter', 0, 1500, 'uncertain'],
] as const)(
  '%s with a fix %i m from the centre, accurate to %i m, is %s',
  ([kind, distanceM, accuracyM, expected]) => {
    expect(verifyTransition(HOME, kind, buildPosition(distanceM, { accuracyM }))).toBe(expected);
  },
);

test('a transition with no fix is plausible', () => {
  expect(verifyTransition(HOME, 'geofence_exit', null)).toBe('plausible');
});
