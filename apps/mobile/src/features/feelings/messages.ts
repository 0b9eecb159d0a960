import type { Emotion } from '@daily-routine/domain/feelings/schemas';

/** How each emotion can feel in the body. Each fits on one line of a 360 pt phone. */
export const emotionDescriptions: Record<Emotion, string> = {
  happy: 'My body feels good. I may smile.',
  calm: 'My breathing is slow. My body is relaxed.',
  excited: 'My heart is fast. I may want to move.',
  tired: 'My eyes and body can feel heavy.',
  worried: 'My tummy or chest can feel tight.',
  sad: 'My throat can feel tight. I may cry.',
  angry: 'My face can feel hot. I may make fists.',
  confused: 'My body may stop. It is hard to think.',
  unsure: 'It is OK not to know. You can still save it.',
};

/** Returns the line under the grid. With no emotion, it says why Save is disabled. */
export function getEmotionHint(emotion: Emotion | null): string {
  return emotion === null ? 'Tap a face. Then tap Save.' : emotionDescriptions[emotion];
}
