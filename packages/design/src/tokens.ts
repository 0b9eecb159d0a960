export const fontFamily = 'Lexend';

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: 600 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: 600 },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: 500 },
  body: { fontSize: 16, lineHeight: 23, fontWeight: 400 },
  caption: { fontSize: 14, lineHeight: 19, fontWeight: 400 },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radius = { control: 14, card: 22, hero: 28, pill: 999 } as const;

export const minTouchTarget = 48;

export const tintNames = ['yellow', 'green', 'blue', 'purple', 'orange', 'pink'] as const;
export type TintName = (typeof tintNames)[number];

export type ColorScheme = 'light' | 'dark';

export interface Palette {
  background: string;
  surface: string;
  surfaceMuted: string;
  divider: string;
  outline: string;
  text: string;
  textMuted: string;
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  star: string;
  starContainer: string;
  onStarContainer: string;
  urgent: string;
  onUrgent: string;
  urgentContainer: string;
  tint: Record<TintName, string>;
}

export const colors: Record<ColorScheme, Palette> = {
  light: {
    background: '#F8F6F1',
    surface: '#FFFFFF',
    surfaceMuted: '#EFECE4',
    divider: '#E6E2D8',
    outline: '#857F74',
    text: '#1F2A33',
    textMuted: '#565F68',
    primary: '#1D6560',
    onPrimary: '#FFFFFF',
    primaryContainer: '#DAECE7',
    star: '#EFAE2B',
    starContainer: '#FCF0D0',
    onStarContainer: '#684A06',
    urgent: '#AE3E2D',
    onUrgent: '#FFFFFF',
    urgentContainer: '#FBE6E0',
    tint: {
      yellow: '#FCF0D0',
      green: '#DFF0DF',
      blue: '#DEEBF8',
      purple: '#EAE4F7',
      orange: '#FDE6D5',
      pink: '#FAE2E7',
    },
  },
  dark: {
    background: '#141A1E',
    surface: '#1F272C',
    surfaceMuted: '#2A343A',
    divider: '#303B42',
    outline: '#85929A',
    text: '#ECEAE4',
    textMuted: '#AAB4BA',
    primary: '#8FD3C7',
    onPrimary: '#0C2B28',
    primaryContainer: '#1F3B3A',
    star: '#EFB949',
    starContainer: '#3B3219',
    onStarContainer: '#F6DC9C',
    urgent: '#F2A392',
    onUrgent: '#3A120B',
    urgentContainer: '#432823',
    tint: {
      yellow: '#3B3522',
      green: '#26392D',
      blue: '#243546',
      purple: '#332E48',
      orange: '#423024',
      pink: '#412A32',
    },
  },
};

/** Low-saturation alternative to `colors`, selected in the display settings. */
export const mutedColors: Record<ColorScheme, Palette> = {
  light: {
    ...colors.light,
    background: '#F5F4F1',
    surfaceMuted: '#EBEAE6',
    divider: '#E2E1DC',
    primary: '#435654',
    primaryContainer: '#E1E7E5',
    star: '#A39168',
    starContainer: '#EFEBE1',
    onStarContainer: '#574F3C',
    urgent: '#83504A',
    urgentContainer: '#EFE6E3',
    tint: {
      yellow: '#EFECE3',
      green: '#E7EBE6',
      blue: '#E6E9ED',
      purple: '#E9E7EC',
      orange: '#EFE9E4',
      pink: '#EEE7E8',
    },
  },
  dark: {
    ...colors.dark,
    background: '#17191B',
    surface: '#232628',
    surfaceMuted: '#2F3335',
    divider: '#363A3D',
    primary: '#B0C2BE',
    onPrimary: '#1C2625',
    primaryContainer: '#2C3635',
    star: '#BFB08C',
    starContainer: '#35322A',
    onStarContainer: '#DDD4BD',
    urgent: '#D3B1AA',
    onUrgent: '#2E1B18',
    urgentContainer: '#392F2D',
    tint: {
      yellow: '#34332D',
      green: '#2D3330',
      blue: '#2D3237',
      purple: '#323037',
      orange: '#36312D',
      pink: '#362F31',
    },
  },
};

export const emotionColors = {
  happy: '#F8D36B',
  calm: '#9FD6BC',
  excited: '#F9B27C',
  tired: '#BFC4D6',
  worried: '#C5B1EA',
  sad: '#98C0EC',
  angry: '#EE9588',
  confused: '#D3D98C',
  unsure: '#DDD8CC',
};

export type EmotionName = keyof typeof emotionColors;

export const mutedEmotionColors: Record<EmotionName, string> = {
  happy: '#DDD3B4',
  calm: '#BBCDC4',
  excited: '#DAC3B1',
  tired: '#C5C7CE',
  worried: '#C6BFD3',
  sad: '#B5C1CF',
  angry: '#D0B2AD',
  confused: '#CDCFB6',
  unsure: '#D9D7D1',
};
