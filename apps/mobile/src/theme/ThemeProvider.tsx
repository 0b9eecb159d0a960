import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useDisplaySettings, type DisplaySettings } from './display-settings';
import { createTheme } from './theme';

const textScales: Record<DisplaySettings['textSize'], number> = {
  standard: 1,
  large: 1.2,
  larger: 1.5,
  largest: 2,
};

function useSystemReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => {
      if (isEnabled) {
        setIsReduced(true);
      }
    });
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

/** Provides the theme that results from the system's settings and the app's display settings. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { settings } = useDisplaySettings();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isSystemMotionReduced = useSystemReducedMotion();
  const { fontScale, width } = useWindowDimensions();

  const theme = useMemo(
    () =>
      createTheme({
        colorScheme: settings.theme === 'system' ? systemColorScheme : settings.theme,
        isMuted: settings.isMuted,
        isMotionReduced: settings.isMotionReduced || isSystemMotionReduced,
        appTextScale: textScales[settings.textSize],
        systemTextScale: fontScale,
        windowWidth: width,
      }),
    [settings, systemColorScheme, isSystemMotionReduced, fontScale, width],
  );

  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
