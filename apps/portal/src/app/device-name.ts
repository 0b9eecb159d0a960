type NamePatterns = [pattern: RegExp, name: string][];

// The order matters: Edge also reports Chrome and Safari, and Android also reports Linux.
const browserPatterns: NamePatterns = [
  [/Edg/, 'Edge'],
  [/Firefox|FxiOS/, 'Firefox'],
  [/Chrome|CriOS/, 'Chrome'],
  [/Safari/, 'Safari'],
];

const systemPatterns: NamePatterns = [
  [/iPhone/, 'iPhone'],
  [/iPad/, 'iPad'],
  [/Android/, 'Android'],
  [/Windows/, 'Windows'],
  [/Macintosh/, 'Mac'],
  [/CrOS/, 'Chromebook'],
  [/Linux/, 'Linux'],
];

/** Returns a name such as "Chrome on Windows", for the list of signed-in devices. */
export function getDeviceName(userAgent: string): string {
  const findName = (patterns: NamePatterns): string | undefined =>
    patterns.find(([pattern]) => pattern.test(userAgent))?.[1];
  const browserName = findName(browserPatterns) ?? 'Web browser';
  const systemName = findName(systemPatterns);
  return systemName === undefined ? browserName : `${browserName} on ${systemName}`;
}
