import type { IconName } from '@daily-routine/design/icons';
import { spacing } from '@daily-routine/design/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../theme/theme';
import { Icon, LARGE_TEXT_ICON_SIZE } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function SectionHeader({ title, icon, trailing }: SectionHeaderProps): ReactElement {
  const { isLargeText } = useAppTheme();
  return (
    <Row style={styles.header}>
      {icon && (
        <Icon name={icon} size={isLargeText ? LARGE_TEXT_ICON_SIZE : 18} color="textMuted" />
      )}
      <Text role="heading" variant="caption" weight={500} color="textMuted" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  title: { flexGrow: 1 },
});
