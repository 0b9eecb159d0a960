const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;
const FEET_COUNTRY_CODES = ['US', 'LR', 'MM'];
const MILES_COUNTRY_CODES = [...FEET_COUNTRY_CODES, 'GB', 'GG', 'IM', 'JE'];

function roundShortDistance(value: number): number {
  const step = value < 100 ? 5 : 10;
  return Math.max(step, Math.round(value / step) * step);
}

function roundLongDistance(value: number): number {
  return Number(value.toFixed(value < 10 ? 1 : 0));
}

/** Rounds `distanceM` to the units that people use in `countryCode`, such as "650 m" or "1.2 miles". */
export function formatDistance(distanceM: number, countryCode: string): string {
  const usesFeet = FEET_COUNTRY_CODES.includes(countryCode);
  const shortDistance = roundShortDistance(usesFeet ? distanceM / METRES_PER_FOOT : distanceM);
  if (shortDistance <= 1000) {
    return `${shortDistance} ${usesFeet ? 'ft' : 'm'}`;
  }
  if (MILES_COUNTRY_CODES.includes(countryCode)) {
    const miles = roundLongDistance(distanceM / METRES_PER_MILE);
    return miles === 1 ? '1 mile' : `${miles} miles`;
  }
  return `${roundLongDistance(distanceM / 1000)} km`;
}
