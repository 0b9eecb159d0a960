import type { PictureId } from '@daily-routine/design/pictures';
import { spacing } from '@daily-routine/design/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../theme/theme';
import { Column } from './Layout';
import { PictureTile } from './PictureTile';
import { Text } from './Text';

interface EmptyStateProps {
  picture: PictureId;
  title: string;
  message?: string;
  /** `screen` fills the free space. `section` is for one part of a screen. */
  size?: 'screen' | 'section';
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  picture,
  title,
  message,
  size = 'screen',
  children,
}: EmptyStateProps): ReactElement {
  const { isLargeText } = useAppTheme();
  const isScreen = size === 'screen';
  return (
    <Column align="center" justify="center" gap={isScreen ? 'xl' : 'md'} style={styles[size]}>
      <PictureTile picture={picture} shape="circle" size={isScreen && !isLargeText ? 168 : 80} />
      <Column gap="xs" style={styles.fullWidth}>
        <Text role="heading" variant={isScreen ? 'title' : 'heading'} align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant={isScreen ? 'body' : 'caption'} color="textMuted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {children && (
        <Column gap="sm" style={styles.fullWidth}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xl },
  section: { padding: spacing.sm },
  fullWidth: { alignSelf: 'stretch' },
});
