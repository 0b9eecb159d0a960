import type { IconName, IconWeight } from '@daily-routine/design/icons';
import { minTouchTarget, radius, spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme, type ColorName } from '../theme/theme';
import { Icon, LARGE_TEXT_ICON_SIZE } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const iconSizes = { large: 22, small: 20 };

interface ButtonColors {
  background: ColorName;
  foreground: ColorName;
}

const variantColors = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  surface: { background: 'surface', foreground: 'text' },
  text: { background: 'transparent', foreground: 'primary' },
  urgent: { background: 'urgentContainer', foreground: 'urgent' },
  destructive: { background: 'urgent', foreground: 'onUrgent' },
} satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof variantColors;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  iconWeight?: IconWeight;
  /** Shows a spinner in place of `icon` and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when several buttons share one: "Call Mum" for "Call". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) {
    return variantColors[variant];
  }
  return {
    background: variant === 'text' ? 'transparent' : 'surfaceMuted',
    foreground: 'textMuted',
  };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  iconWeight,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors, isLargeText } = useAppTheme();
  const { background, foreground } = getButtonColors(variant, isDisabled);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        isLargeText && styles.largeText,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && (
        <Icon
          name={icon}
          weight={iconWeight}
          size={isLargeText ? LARGE_TEXT_ICON_SIZE : iconSizes[size]}
          color={foreground}
        />
      )}
      <Text
        variant={size === 'large' ? 'heading' : 'body'}
        weight={500}
        color={foreground}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    borderRadius: radius.hero,
    paddingVertical: spacing.sm,
  },
  large: { minWidth: 108, minHeight: 56, paddingHorizontal: spacing.sm },
  small: { gap: 6, minHeight: minTouchTarget, paddingHorizontal: spacing.lg },
  largeText: { paddingHorizontal: spacing.md },
});
