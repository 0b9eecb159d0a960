import { minTouchTarget, spacing } from '@daily-routine/design/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAndroidBack } from '../navigation/use-android-back';
import { useAppTheme } from '../theme/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Screen, type ScreenLayoutProps } from './Screen';
import { Text } from './Text';

interface StackScreenProps extends ScreenLayoutProps {
  title: string;
  /** An IconButton or ReadAloudButton opposite the back button. */
  action?: ReactNode;
  /** Replaces going back one screen, for the back button and for Android's Back. */
  onBack?: () => void;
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
  const { isLargeText } = useAppTheme();
  useAndroidBack(onBack);
  const heading = (
    <Text role="heading" variant="heading" align="center">
      {title}
    </Text>
  );
  // A large title does not fit between the buttons, so it scrolls with the content.
  const isTitleInContent = isLargeText && layoutProps.layout !== 'fixed';
  const header = (
    <Row justify="space-between" style={styles.header}>
      <IconButton icon="arrow-left" label="Back" onPress={onBack ?? navigation.goBack} />
      {!isTitleInContent && heading}
      <View style={styles.action}>{action}</View>
    </Row>
  );

  return (
    <Screen header={header} {...layoutProps}>
      {isTitleInContent && heading}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  action: { minWidth: minTouchTarget },
});
