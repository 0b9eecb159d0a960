import { emotionSvgs } from '@daily-routine/design/emotion-svgs.generated';
import type { EmotionName } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useAppTheme } from '../theme/theme';

interface EmotionFaceProps {
  emotion: EmotionName;
  size?: number;
}

/** Decorative: the emotion's name must appear beside it. */
export function EmotionFace({ emotion, size = 44 }: EmotionFaceProps): ReactElement {
  const { emotionColors } = useAppTheme();
  return (
    <View aria-hidden>
      <SvgXml
        xml={emotionSvgs[emotion]}
        color={emotionColors[emotion]}
        width={size}
        height={size}
      />
    </View>
  );
}
