// The exhalation is the longer phase, and there is no hold, which some children find distressing.
const INHALE_SECONDS = 4;
const EXHALE_SECONDS = 6;
const BREATH_SECONDS = INHALE_SECONDS + EXHALE_SECONDS;

export const BREATH_COUNT = 6;
export const EXERCISE_SECONDS = BREATH_COUNT * BREATH_SECONDS;

export interface BreathingStep {
  /** From 1 to `BREATH_COUNT`. */
  breathNumber: number;
  phase: 'inhale' | 'exhale';
  phaseSeconds: number;
  /** From 1 to `phaseSeconds`. */
  secondNumber: number;
}

/** @param elapsedSeconds An integer from 0 to `EXERCISE_SECONDS - 1`. */
export function getBreathingStep(elapsedSeconds: number): BreathingStep {
  const breathNumber = Math.floor(elapsedSeconds / BREATH_SECONDS) + 1;
  const secondNumber = (elapsedSeconds % BREATH_SECONDS) + 1;
  if (secondNumber <= INHALE_SECONDS) {
    return { breathNumber, phase: 'inhale', phaseSeconds: INHALE_SECONDS, secondNumber };
  }
  return {
    breathNumber,
    phase: 'exhale',
    phaseSeconds: EXHALE_SECONDS,
    secondNumber: secondNumber - INHALE_SECONDS,
  };
}
