import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { Card } from '../../../components/Card';
import { IconLabel } from '../../../components/IconLabel';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { usePlatform } from '../../../platform/platform-context';
import { useAppTheme } from '../../../theme/theme';
import type { DirectionsText } from './describe-directions';

const DIAL_SIZE = 184;
const LETTER_RADIUS = 82;
const LETTER_BASELINE_OFFSET = 5;
const ARROW_PATH = 'M0 -54 L34 42 L0 24 L-34 42 Z';

interface DialProps {
  bearingDegrees: number;
  headingDegrees: number;
}

function Dial({ bearingDegrees, headingDegrees }: DialProps): ReactElement {
  const { colors, typography } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox="-100 -100 200 200">
        <Circle r={100} fill={colors.background} />
        {['N', 'E', 'S', 'W'].map((letter, index) => {
          const radians = ((index * 90 - headingDegrees) * Math.PI) / 180;
          return (
            <SvgText
              key={letter}
              x={LETTER_RADIUS * Math.sin(radians)}
              y={LETTER_BASELINE_OFFSET - LETTER_RADIUS * Math.cos(radians)}
              fill={colors.textMuted}
              fontFamily={typography.caption.style.fontFamily}
              fontSize={15}
              textAnchor="middle"
            >
              {letter}
            </SvgText>
          );
        })}
        <Path
          d={ARROW_PATH}
          transform={`rotate(${bearingDegrees - headingDegrees})`}
          fill={colors.primary}
          stroke={colors.primary}
          strokeWidth={8}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

interface CompassCardProps {
  bearingDegrees: number;
  text: DirectionsText;
}

/** An arrow that points at the destination as the phone turns. */
export function CompassCard({ bearingDegrees, text }: CompassCardProps): ReactElement {
  const { location } = usePlatform();
  const [headingDegrees, setHeadingDegrees] = useState<number | null>(null);
  useEffect(
    () => location.watchHeading((degrees) => setHeadingDegrees(Math.round(degrees))),
    [location],
  );
  const hint =
    headingDegrees === null ? 'The arrow does not turn with you.' : 'Hold your phone flat.';

  return (
    <Card style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}>
      <Dial bearingDegrees={bearingDegrees} headingDegrees={headingDegrees ?? 0} />
      <Column gap="xs" style={{ alignSelf: 'stretch' }}>
        <Text variant="heading" align="center">
          {text.title}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {text.message}
        </Text>
        <IconLabel isCentered icon="compass" label={hint} />
      </Column>
    </Card>
  );
}
