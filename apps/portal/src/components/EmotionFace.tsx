import spriteUrl from '@daily-routine/design/assets/emotions.generated.svg';
import { emotionColors, type EmotionName } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';

interface EmotionFaceProps {
  emotion: EmotionName;
  size?: number;
}

export function EmotionFace({ emotion, size = 44 }: EmotionFaceProps): ReactElement {
  return (
    <svg
      width={size}
      height={size}
      style={{ flexShrink: 0, color: emotionColors[emotion] }}
      aria-hidden
    >
      <use href={`${spriteUrl}#${emotion}`} />
    </svg>
  );
}
