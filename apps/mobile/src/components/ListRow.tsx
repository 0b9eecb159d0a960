import type { IconName } from '@daily-routine/design/icons';
import { minTouchTarget, spacing } from '@daily-routine/design/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useAppTheme, type ColorName } from '../theme/theme';
import { Icon, LARGE_TEXT_ICON_SIZE } from './Icon';
import { Column, Row, Spacer } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  /** A string is shown as a muted caption. */
  subtitle?: ReactNode;
  /** A picture, face or avatar before the text. */
  leading?: ReactNode;
  /** Shorthand for an icon as `leading`. */
  icon?: IconName;
  /** A badge or value after the text. It can be a control only if the row has no `onPress`. */
  trailing?: ReactNode;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
}

interface ListRowProps extends RowContentProps, Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  onPress?: () => void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  /** A second control, such as an IconButton, outside the row's touch target. Needs `leading` or `icon`. */
  action?: ReactNode;
}

function RowContent({
  title,
  titleColor,
  subtitle,
  leading,
  icon,
  trailing,
  hasChevron,
  hasAction,
}: RowContentProps & { hasAction: boolean }): ReactElement {
  const { isLargeText } = useAppTheme();
  const iconSize = isLargeText ? LARGE_TEXT_ICON_SIZE : undefined;
  const start = icon ? (
    <Icon name={icon} size={iconSize} color={titleColor ?? 'primary'} />
  ) : (
    leading
  );
  const chevron = hasChevron && <Icon name="caret-right" size={20} />;
  const text = (
    <>
      <Text variant="heading" color={titleColor}>
        {title}
      </Text>
      {typeof subtitle === 'string' ? (
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      ) : (
        subtitle
      )}
    </>
  );

  // Large text gets the row's full width, under the picture.
  const isMenuItem = icon && !subtitle && !trailing && !hasChevron && !hasAction;
  if (isLargeText && start && !isMenuItem) {
    return (
      <Column gap="xs">
        <Row wrap style={hasAction && styles.besideAction}>
          {start}
          <Spacer />
          {trailing}
          {chevron}
        </Row>
        {text}
      </Column>
    );
  }
  return (
    <Row gap="md">
      {start}
      <Column flex={1}>{text}</Column>
      {trailing}
      {chevron}
    </Row>
  );
}

export function ListRow({
  onPress,
  isDisabled = false,
  accessibilityLabel,
  role = 'button',
  'aria-checked': isChecked,
  action,
  ...contentProps
}: ListRowProps): ReactElement {
  const { isLargeText } = useAppTheme();
  const content = <RowContent {...contentProps} hasAction={Boolean(action)} />;
  const style = [
    styles.content,
    !contentProps.leading && styles.inset,
    isDisabled && styles.disabled,
  ];
  return (
    <Row gap="none">
      {onPress ? (
        <Touchable
          role={role}
          aria-label={accessibilityLabel}
          aria-checked={isChecked}
          isDisabled={isDisabled}
          onPress={onPress}
          style={style}
        >
          {content}
        </Touchable>
      ) : (
        <View
          accessible={accessibilityLabel !== undefined}
          aria-label={accessibilityLabel}
          style={style}
        >
          {content}
        </View>
      )}
      {action && <View style={isLargeText ? styles.cornerAction : styles.action}>{action}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  inset: { paddingHorizontal: spacing.lg },
  disabled: { opacity: 0.6 },
  action: { paddingRight: spacing.xs },
  cornerAction: { position: 'absolute', top: 10, right: spacing.xs },
  besideAction: { alignContent: 'center', minHeight: minTouchTarget, paddingRight: minTouchTarget },
});
