import { radius, spacing } from '@daily-routine/design/tokens';
import type { PropsWithChildren, ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { useAppTheme } from '../theme/theme';
import { IconLabel } from './IconLabel';
import { Column } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
  /** Shown under the control while there is no `error`. */
  hint?: string;
  error?: string;
}

export interface FieldOption<Value> {
  value: Value;
  label: string;
}

/** Returns the outlined box that all inputs share. */
export function useFieldBoxStyle(error: string | undefined): ViewStyle {
  const { colors } = useAppTheme();
  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: error ? colors.urgent : colors.outline,
    backgroundColor: colors.surface,
  };
}

/** Puts a label above a control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  useAnnouncement(error);
  const captionStyle = { paddingHorizontal: spacing.xs };
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="caption" color="textMuted" style={captionStyle}>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <IconLabel icon="warning-circle" iconWeight="fill" color="urgent" label={error} />
      ) : null}
      {!error && hint !== undefined && (
        <Text variant="caption" color="textMuted" style={captionStyle}>
          {hint}
        </Text>
      )}
    </Column>
  );
}
