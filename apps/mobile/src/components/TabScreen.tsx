import { minTouchTarget, spacing } from '@daily-routine/design/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../theme/theme';
import { Column, Row } from './Layout';
import { Screen, type ScreenLayoutProps } from './Screen';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** A badge or small button beside the title. */
  action?: ReactNode;
}

export function TabHeader({ title, subtitle, action }: TabHeaderProps): ReactElement {
  const { isLargeText } = useAppTheme();
  const canTitleWrap = title.includes(' ');
  const subtitleText = subtitle !== undefined && <Text color="textMuted">{subtitle}</Text>;
  return (
    <Column justify="center" style={styles.header}>
      <Row wrap={isLargeText && !canTitleWrap} justify="space-between">
        <Column style={styles.titles}>
          <Text role="heading" variant="display">
            {title}
          </Text>
          {!isLargeText && subtitleText}
        </Column>
        {action}
      </Row>
      {isLargeText && subtitleText}
    </Column>
  );
}

/** The screen of a tab. Its large title scrolls with the content. */
export function TabScreen({
  title,
  subtitle,
  action,
  children,
  ...layoutProps
}: TabHeaderProps & ScreenLayoutProps): ReactElement {
  return (
    <Screen {...layoutProps}>
      <TabHeader title={title} subtitle={subtitle} action={action} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: minTouchTarget, marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  titles: { flexShrink: 1 },
});
