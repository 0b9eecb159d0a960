import { radius } from '@daily-routine/design/tokens';
import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme, type ColorName } from '../theme/theme';
import { getSpacing, type SpacingName } from './Layout';
import { Touchable } from './Touchable';

interface CardProps extends AccessibilityProps {
  background?: ColorName;
  /** `hero` has the rounder corners of a screen's main card. */
  variant?: 'card' | 'hero';
  padding?: SpacingName;
  gap?: SpacingName;
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  background = 'surface',
  variant = 'card',
  padding = 'lg',
  gap = 'md',
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useAppTheme();
  const cardStyle: ViewStyle = {
    backgroundColor: colors[background],
    borderRadius: radius[variant],
    padding: getSpacing(padding),
    gap: getSpacing(gap),
    overflow: 'hidden',
  };
  if (onPress) {
    return <Touchable onPress={onPress} style={[cardStyle, style]} {...viewProps} />;
  }
  return <View style={[cardStyle, style]} {...viewProps} />;
}
