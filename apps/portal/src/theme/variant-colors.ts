import type { VariantColorResolverResult, VariantColorsResolver } from '@mantine/core';

const primaryRole = {
  main: 'var(--color-primary)',
  onMain: 'var(--color-on-primary)',
  container: 'var(--color-primary-container)',
};

const rolesByColor: Record<string, typeof primaryRole> = {
  urgent: {
    main: 'var(--color-urgent)',
    onMain: 'var(--color-on-urgent)',
    container: 'var(--color-urgent-container)',
  },
  star: {
    main: 'var(--color-on-star-container)',
    onMain: 'var(--color-star-container)',
    container: 'var(--color-star-container)',
  },
  gray: {
    main: 'var(--color-text-muted)',
    onMain: 'var(--color-surface)',
    container: 'var(--color-surface-muted)',
  },
};

function createColors(
  background: string,
  color: string,
  borderColor = 'transparent',
): VariantColorResolverResult {
  const hover = `color-mix(in srgb, ${background}, ${color} 9%)`;
  return { background, color, hover, border: `1px solid ${borderColor}` };
}

/** Supports the `color` values `primary` (the default), `urgent`, `star` and `gray`. */
export const resolveVariantColors: VariantColorsResolver = ({ color = 'primary', variant }) => {
  const role = rolesByColor[color] ?? primaryRole;
  switch (variant) {
    case 'filled':
      return createColors(role.main, role.onMain);
    case 'light':
      return createColors(role.container, role.main);
    case 'outline':
      return createColors('transparent', role.main, role.main);
    case 'white':
      return createColors('var(--color-surface)', 'var(--color-text)');
    case 'default':
      return createColors('var(--color-surface)', 'var(--color-text)', 'var(--color-divider)');
    default:
      return createColors('transparent', role.main);
  }
};
