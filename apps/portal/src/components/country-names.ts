const countryNames = new Intl.DisplayNames('en-GB', { type: 'region' });

export function getCountryName(countryCode: string): string {
  return countryNames.of(countryCode) ?? countryCode;
}
