import type { ReactElement, ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { fontFamilies, type FontWeight } from '../theme/fonts';
import { useAppTheme, type ColorName, type TextVariant } from '../theme/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  children: ReactNode;
}

/** Themed text. In a row it shrinks and wraps instead of overflowing. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align = 'left',
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, typography } = useAppTheme();
  const font = typography[variant];
  return (
    <PaperText
      maxFontSizeMultiplier={font.maxFontSizeMultiplier}
      style={[
        font.style,
        { color: colors[color], textAlign: align, flexShrink: 1 },
        variant === 'display' && { letterSpacing: -0.6 },
        weight !== undefined && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
