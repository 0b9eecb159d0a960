import { spacing } from '@daily-routine/design/tokens';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, useAppTheme } from '../theme/theme';

export interface ScreenLayoutProps {
  /** The main action. It stays under the content, and above the keyboard. */
  footer?: ReactNode;
  /** `fixed` fills the screen and leaves scrolling to a child, such as a FlatList. */
  layout?: 'scroll' | 'fixed';
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** Laid out in a padded column with a gap between them. */
  children?: ReactNode;
}

/** The base of TabScreen and StackScreen: safe areas, keyboard avoidance and the width on tablets. */
export function Screen({
  header,
  footer,
  layout = 'scroll',
  scrollRef,
  children,
}: ScreenLayoutProps & { header?: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);

  // A tab bar covers the bottom inset itself.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const bottomPadding = Math.max(bottomInset + spacing.xs, spacing.lg);
  const heightBelowFooter = (tabBarHeight ?? 0) + bottomPadding - spacing.sm;
  const screenStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, screenStyle]}>
      {header && <View style={styles.column}>{header}</View>}
      {layout === 'fixed' ? (
        <View style={[styles.column, styles.fill, { paddingBottom: footer ? 0 : bottomInset }]}>
          {children}
        </View>
      ) : (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={(footer ? footerHeight : 0) + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grow}
        >
          <View
            style={[
              styles.column,
              styles.grow,
              { paddingBottom: footer ? spacing.xs : bottomPadding },
            ]}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: heightBelowFooter }}>
          <View
            style={[
              styles.column,
              styles.footer,
              { backgroundColor: colors.background, paddingBottom: bottomPadding },
            ]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
