import { describe, expect, test } from 'vitest';
import { colors, mutedColors } from './tokens';

/** Relative luminance of a `#RRGGBB` colour, as WCAG 2.2 defines it. */
function getLuminance(hexColor: string): number {
  const getChannel = (offset: number): number => {
    const value = Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', colors.light],
  ['dark', colors.dark],
  ['muted light', mutedColors.light],
  ['muted dark', mutedColors.dark],
])('%s palette', (_name, palette) => {
  const backgrounds = [
    palette.background,
    palette.surface,
    palette.surfaceMuted,
    palette.primaryContainer,
    palette.starContainer,
    palette.urgentContainer,
    ...Object.values(palette.tint),
  ];

  test.each(['text', 'textMuted', 'primary', 'urgent', 'onStarContainer'] as const)(
    '%s has a contrast ratio of at least 4.5 on every background',
    (token) => {
      const failures = backgrounds.filter((color) => getContrastRatio(palette[token], color) < 4.5);

      expect(failures).toEqual([]);
    },
  );

  test.each([
    ['onPrimary', 'primary'],
    ['onUrgent', 'urgent'],
  ] as const)('%s has a contrast ratio of at least 4.5 on %s', (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test('outline has a contrast ratio of at least 3 on surface', () => {
    expect(getContrastRatio(palette.outline, palette.surface)).toBeGreaterThanOrEqual(3);
  });
});
