const RETAINED_SATURATION = 0.35;

function desaturateColor(hexDigits: string): string {
  const sixDigits = hexDigits.length === 3 ? hexDigits.replace(/./g, '$&$&') : hexDigits;
  const red = parseInt(sixDigits.slice(0, 2), 16);
  const green = parseInt(sixDigits.slice(2, 4), 16);
  const blue = parseInt(sixDigits.slice(4, 6), 16);
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
  const channels = [red, green, blue].map((channel) =>
    Math.round(luma + (channel - luma) * RETAINED_SATURATION),
  );
  return `rgb(${channels.join(',')})`;
}

/** Rewrites the colours of `svg` for the muted palette. iOS has no `saturate` style filter. */
export function desaturateSvg(svg: string): string {
  return svg.replace(
    /(fill|stroke)="#([0-9a-f]{6}|[0-9a-f]{3})"/gi,
    (_match, attribute: string, hexDigits: string) =>
      `${attribute}="${desaturateColor(hexDigits)}"`,
  );
}
