import { getCountries } from 'libphonenumber-js';
import type { ReactElement } from 'react';
import { getCountryName } from './country-names';
import { SearchSelect, type SelectFieldProps } from './SearchSelect';

const countryOptions = getCountries()
  .map((countryCode) => ({ value: countryCode, label: getCountryName(countryCode) }))
  .sort((first, second) => first.label.localeCompare(second.label, 'en-GB'));

/** Selects an ISO 3166-1 alpha-2 code. Accepts a react-hook-form `field` spread as props. */
export function CountrySelect(props: SelectFieldProps): ReactElement {
  return (
    <SearchSelect
      label="Country"
      placeholder="Search for a country"
      nothingFoundMessage="No country matches."
      options={countryOptions}
      {...props}
    />
  );
}
