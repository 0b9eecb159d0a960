import {
  colors,
  emotionColors,
  mutedColors,
  mutedEmotionColors,
  typography,
  type ColorScheme,
  type EmotionName,
  type Palette,
  type TintName,
} from '@daily-routine/design/tokens';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';
import { fontFamilies } from './fonts';

/** A palette colour or a tint. Components take these names, never colour values. */
export type ColorName = Exclude<keyof Palette, 'tint'> | TintName | 'transparent';
export type TextVariant = keyof typeof typography;

/** Content is centred at this width on tablets. */
export const MAX_CONTENT_WIDTH = 600;

/** Below this width, measured in unscaled text, a picture, a label and a button do not fit one row. */
const MIN_ROW_WIDTH = 290;

/** Limits on the system scale times the app's. Large styles grow less, so that words stay whole. */
const maxTextScales = { display: 1.25, title: 1.6, heading: 1.9, body: 2, caption: 2 };

interface ScaledFont {
  style: { fontFamily: string; fontSize: number; lineHeight: number };
  /** The share of the variant's maximum scale that remains for the system's setting. */
  maxFontSizeMultiplier: number;
}

interface ThemeOptions {
  colorScheme: ColorScheme;
  isMuted: boolean;
  isMotionReduced: boolean;
  appTextScale: number;
  systemTextScale: number;
  windowWidth: number;
}

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Record<ColorName, string>;
  emotionColors: Record<EmotionName, string>;
  typography: Record<TextVariant, ScaledFont>;
  isMuted: boolean;
  /** True if either the system or the display settings ask for reduced motion. */
  isMotionReduced: boolean;
  /** True if text is so large for the window that side-by-side content must stack. */
  isLargeText: boolean;
}

function scaleFont(variant: TextVariant, appTextScale: number): ScaledFont {
  const { fontSize, lineHeight, fontWeight } = typography[variant];
  const scale = Math.min(appTextScale, maxTextScales[variant]);
  return {
    style: {
      fontFamily: fontFamilies[fontWeight],
      fontSize: Math.round(fontSize * scale),
      // Large text needs proportionally less space between its lines.
      lineHeight: Math.round(fontSize * scale + (lineHeight - fontSize) * Math.sqrt(scale)),
    },
    maxFontSizeMultiplier: maxTextScales[variant] / scale,
  };
}

export function createTheme(options: ThemeOptions): AppTheme {
  const { colorScheme, isMuted, isMotionReduced, appTextScale, systemTextScale } = options;
  const paperTheme = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const { tint, ...palette } = (isMuted ? mutedColors : colors)[colorScheme];
  return {
    ...paperTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies[400], letterSpacing: 0 } }),
    colors: {
      ...paperTheme.colors,
      ...palette,
      ...tint,
      transparent: 'transparent',
      onBackground: palette.text,
      onSurface: palette.text,
      onSurfaceVariant: palette.textMuted,
      onPrimaryContainer: palette.primary,
      surfaceVariant: palette.surfaceMuted,
      outlineVariant: palette.divider,
      error: palette.urgent,
      backdrop: colorScheme === 'dark' ? 'rgba(0, 0, 0, 0.75)' : 'rgba(20, 26, 30, 0.5)',
    },
    emotionColors: isMuted ? mutedEmotionColors : emotionColors,
    typography: {
      display: scaleFont('display', appTextScale),
      title: scaleFont('title', appTextScale),
      heading: scaleFont('heading', appTextScale),
      body: scaleFont('body', appTextScale),
      caption: scaleFont('caption', appTextScale),
    },
    isMuted,
    isMotionReduced,
    isLargeText: options.windowWidth / (appTextScale * systemTextScale) < MIN_ROW_WIDTH,
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
