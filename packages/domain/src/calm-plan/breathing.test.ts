import { expect, test } from 'vitest';
import { getBreathingStep } from './breathing';

test.each([
  [0, 1, 'inhale', 1],
  [3, 1, 'inhale', 4],
  [4, 1, 'exhale', 1],
  [10, 2, 'inhale', 1],
  [59, 6, 'exhale', 6],
])('after %i s it is breath %i, %s, second %i', (seconds, breathNumber, phase, secondNumber) => {
  expect(getBreathingStep(seconds)).toMatchObject({ breathNumber, phase, secondNumber });
});
