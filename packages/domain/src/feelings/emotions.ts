import type { Emotion, LogEntryFields } from './schemas';

const MIN_STRONG_INTENSITY = 4;

export const difficultEmotions: readonly Emotion[] = ['worried', 'sad', 'angry', 'confused'];

export type EnergyLevel = 'high' | 'low';
export type ComfortLevel = 'comfortable' | 'uncomfortable';

const suggestedEmotions: Record<EnergyLevel, Record<ComfortLevel, Emotion[]>> = {
  high: { comfortable: ['excited', 'happy'], uncomfortable: ['worried', 'angry', 'confused'] },
  low: { comfortable: ['calm', 'happy', 'tired'], uncomfortable: ['sad', 'tired', 'confused'] },
};

/** Returns the emotions that fit the two answers of "I'm not sure", the closest first. */
export function suggestEmotions(energy: EnergyLevel, comfort: ComfortLevel): Emotion[] {
  return suggestedEmotions[energy][comfort];
}

/** A strong feeling that the child cannot name may be a difficult one, so `unsure` counts too. */
export function shouldOfferCalmPlan({ emotion, intensity }: LogEntryFields): boolean {
  const mayBeDifficult = emotion === 'unsure' || difficultEmotions.includes(emotion);
  return mayBeDifficult && intensity >= MIN_STRONG_INTENSITY;
}
