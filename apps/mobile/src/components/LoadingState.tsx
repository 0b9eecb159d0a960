import { spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAppTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  const { colors, isMotionReduced } = useAppTheme();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      align="center"
      justify="center"
      gap="md"
      style={{ flexGrow: 1, padding: spacing.xxl }}
    >
      {isMotionReduced ? (
        <Icon name="hourglass-medium" size={36} color="primary" />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      )}
      <Text color="textMuted" align="center">
        {label}
      </Text>
    </Column>
  );
}
