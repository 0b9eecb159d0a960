import { minTouchTarget, spacing } from '@daily-routine/design/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HelpShortcut } from '../navigation/HelpShortcut';
import { useAndroidBack } from '../navigation/use-android-back';
import { useAppTheme } from '../theme/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Screen, type ScreenLayoutProps } from './Screen';
import { Text } from './Text';

const MAX_TITLE_FONT_SIZE = 22;

interface StackScreenProps extends ScreenLayoutProps {
  title: string;
  /** An IconButton or ReadAloudButton opposite the back button. */
  action?: ReactNode;
  /** Replaces going back one screen, for the back button and for Android's Back. */
  onBack?: () => void;
}

/** Grows only to `MAX_TITLE_FONT_SIZE`, as in the system's own bars, to leave room for the content. */
function BarTitle({ title }: { title: string }): ReactElement {
  const fontSize = Math.min(useAppTheme().typography.heading.style.fontSize, MAX_TITLE_FONT_SIZE);
  return (
    <Text
      role="heading"
      variant="heading"
      align="center"
      numberOfLines={3}
      maxFontSizeMultiplier={MAX_TITLE_FONT_SIZE / fontSize}
      style={{ fontSize, lineHeight: fontSize * 1.25 }}
    >
      {title}
    </Text>
  );
}

/** A screen above the tabs, with a round back button that stays in view. */
export function StackScreen({
  title,
  action,
  onBack,
  children,
  ...layoutProps
}: StackScreenProps): ReactElement {
  const navigation = useNavigation();

  useAndroidBack(onBack);
  const header = (
    <Row justify="space-between" style={styles.header}>
      <IconButton icon="arrow-left" label="Back" onPress={onBack ?? navigation.goBack} />
      <BarTitle title={title} />
      <Row style={styles.action}>
        <HelpShortcut />
        {action}
      </Row>
    </Row>
  );

  return (
    <Screen header={header} {...layoutProps}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  action: { minWidth: minTouchTarget },
});
