import {
  MAX_INTENSITY,
  type Emotion,
  type LogEntry,
  type TagCategory,
} from '@daily-routine/domain/feelings/schemas';
import type { Formatters } from '../format/use-formatters';

export const emotionLabels: Record<Emotion, string> = {
  happy: 'Happy',
  calm: 'Calm',
  excited: 'Excited',
  tired: 'Tired',
  worried: 'Worried',
  sad: 'Sad',
  angry: 'Angry',
  confused: 'Confused',
  unsure: 'Not sure',
};

export const tagCategoryLabels: Record<TagCategory, string> = {
  situation: 'What is happening',
  body: 'My body',
  behaviour: 'What I am doing',
};

const intensityLabels = ['Tiny', 'Small', 'Medium', 'Strong', 'Huge'];

export function getIntensityLabel(intensity: number): string {
  return intensityLabels[intensity - 1] ?? '';
}

/** Returns "Strength 4 of 5". */
export function describeIntensity(intensity: number): string {
  return `Strength ${intensity} of ${MAX_INTENSITY}`;
}

/** Returns "12:40 · Too loud, Pacing". */
export function formatTimeAndTags({ time, tags }: LogEntry, { formatTime }: Formatters): string {
  return tags.length === 0 ? formatTime(time) : `${formatTime(time)} · ${tags.join(', ')}`;
}
