import { colors, emotionColors, type Palette } from '@daily-routine/design/tokens';
import type { CSSVariablesResolver } from '@mantine/core';

type CssVariables = Record<string, string>;

/** Maps `{ textMuted: value }` to `{ '--<prefix>-text-muted': value }`. */
function createVariables(prefix: string, values: Record<string, string>): CssVariables {
  const entries = Object.entries(values).map(([name, value]) => {
    const kebabCaseName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    return [`--${prefix}-${kebabCaseName}`, value] as const;
  });
  return Object.fromEntries(entries);
}

function createSchemeVariables({ tint, ...palette }: Palette): CssVariables {
  return {
    ...createVariables('color', palette),
    ...createVariables('tint', tint),
    ...createVariables('mantine-color', {
      body: palette.surface,
      text: palette.text,
      bright: palette.text,
      dimmed: palette.textMuted,
      placeholder: palette.textMuted,
      anchor: palette.primary,
      error: palette.urgent,
      default: palette.surface,
      defaultHover: palette.surfaceMuted,
      defaultColor: palette.text,
      defaultBorder: palette.divider,
      disabled: palette.surfaceMuted,
      disabledColor: palette.textMuted,
      primaryLight: palette.primaryContainer,
      primaryLightHover: palette.primaryContainer,
    }),
    '--mantine-primary-color-contrast': palette.onPrimary,
  };
}

/** Exposes the tokens to CSS as `--color-*`, `--tint-*` and `--emotion-*`. */
export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: createVariables('emotion', emotionColors),
  light: createSchemeVariables(colors.light),
  dark: createSchemeVariables(colors.dark),
});
