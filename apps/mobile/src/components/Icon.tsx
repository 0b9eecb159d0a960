import { iconPaths } from '@daily-routine/design/icon-paths.generated';
import { iconViewBox, type IconName, type IconWeight } from '@daily-routine/design/icons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme, type ColorName } from '../theme/theme';

/** The size of an icon beside a label when `isLargeText` is true. */
export const LARGE_TEXT_ICON_SIZE = 28;

interface IconProps {
  name: IconName;
  weight?: IconWeight;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
  name,
  weight = 'regular',
  size = 24,
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={iconViewBox}>
        <Path d={iconPaths[name][weight]} fill={colors[color]} />
      </Svg>
    </View>
  );
}
