import { logoSvg } from '@daily-routine/design/logo-svg.generated';
import { colors, radius, spacing, typography } from '@daily-routine/design/tokens';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, useColorScheme } from 'react-native';
import { SvgXml } from 'react-native-svg';

const LOGO_SIZE = 72;

/** Uses no shared component, because the theme reads the storage that has failed to open. */
export function StartupErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const palette = useColorScheme() === 'dark' ? colors.dark : colors.light;
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ScrollView
      style={{ backgroundColor: palette.background }}
      contentContainerStyle={styles.content}
    >
      <SvgXml xml={logoSvg} width={LOGO_SIZE} height={LOGO_SIZE} />
      <Text role="heading" style={[styles.title, { color: palette.text }]}>
        The app could not open
      </Text>
      <Text style={[styles.body, { color: palette.textMuted }]}>
        Nothing is lost. Try again, or turn your phone off and on. If you need help now, call
        someone with the Phone app.
      </Text>
      <Pressable
        role="button"
        onPress={onRetry}
        style={({ pressed }) => [
          styles.button,
          { backgroundColor: palette.primary, opacity: pressed ? 0.8 : 1 },
        ]}
      >
        <Text style={[typography.heading, { color: palette.onPrimary }]}>Try again</Text>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingVertical: 2 * spacing.xxl,
  },
  title: { ...typography.title, textAlign: 'center' },
  body: { ...typography.body, textAlign: 'center' },
  button: {
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
    borderRadius: radius.pill,
  },
});
