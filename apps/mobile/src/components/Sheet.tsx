import { radius, spacing } from '@daily-routine/design/tokens';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, useAppTheme } from '../theme/theme';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

const SLIDE_DISTANCE = 48;
const SLIDE_DURATION_MS = 180;

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called by the Close button, a tap outside the sheet, Android's Back and a change of screen. */
  onClose: () => void;
  /** Buttons that stay visible under the content. */
  footer?: ReactNode;
  /** `fixed` makes the sheet full height and leaves scrolling to a child, such as a FlatList. */
  layout?: 'scroll' | 'fixed';
  children?: ReactNode;
}

function SheetContent({ title, onClose, footer, layout, children }: SheetProps): ReactElement {
  const { isLargeText } = useAppTheme();
  const header = (
    <Row justify="space-between" align="flex-start">
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="x" label="Close" onPress={onClose} />
    </Row>
  );
  const buttons = footer && <Column gap="sm">{footer}</Column>;

  if (layout === 'fixed') {
    return (
      <>
        {header}
        <Column flex={1} gap="md">
          {children}
        </Column>
        {buttons}
      </>
    );
  }
  return (
    <>
      {!isLargeText && header}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.scrollContent}
      >
        {isLargeText && header}
        {children}
      </ScrollView>
      {buttons}
    </>
  );
}

function OpenSheet(props: SheetProps): ReactElement {
  const { onClose } = props;
  const navigation = useContext(NavigationContext);
  const { colors, isMotionReduced } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE));
  const sheetStyle = {
    flexGrow: props.layout === 'fixed' ? 1 : 0,
    backgroundColor: colors.background,
    borderColor: colors.divider,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
    transform: [{ translateY }],
  };

  useEffect(() => {
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      useNativeDriver: true,
    });
    slide.start();
    return () => slide.stop();
  }, [translateY]);

  // A tapped notification opens its screen underneath the sheet.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  return (
    <ModalLayer label={props.title} onClose={onClose}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + spacing.md }]}
        >
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          <Animated.View style={[styles.sheet, sheetStyle]} onAccessibilityEscape={onClose}>
            <SheetContent {...props} />
          </Animated.View>
        </KeyboardAvoidingView>
        <DoubleTapGuard />
      </View>
    </ModalLayer>
  );
}

/**
 * A modal bottom sheet. Its content is mounted only while it is open. To open a sheet over another,
 * render it among that sheet's children, because iOS presents one modal per parent.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: spacing.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
  title: { paddingLeft: spacing.xs, paddingTop: 10 },
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
