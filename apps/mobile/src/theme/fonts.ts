// The package's root module would add all nine weights to the bundle.
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';

export const fontSources = { Lexend_400Regular, Lexend_500Medium, Lexend_600SemiBold };

/** Each weight is its own family, because Android ignores `fontWeight` for a font loaded at run time. */
export const fontFamilies = {
  400: 'Lexend_400Regular',
  500: 'Lexend_500Medium',
  600: 'Lexend_600SemiBold',
} satisfies Record<number, keyof typeof fontSources>;

export type FontWeight = keyof typeof fontFamilies;
