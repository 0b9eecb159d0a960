import { Select, type SelectProps } from '@mantine/core';
import { getCountries } from 'libphonenumber-js';
import type { ReactElement, Ref } from 'react';

const countryNames = new Intl.DisplayNames('en-GB', { type: 'region' });

const countryOptions = getCountries()
  .map((countryCode) => ({
    value: countryCode,
    label: countryNames.of(countryCode) ?? countryCode,
  }))
  .sort((first, second) => first.label.localeCompare(second.label, 'en-GB'));

/** Selects an ISO 3166-1 alpha-2 code. Accepts a react-hook-form `field` spread as props. */
export function CountrySelect(props: SelectProps & { ref?: Ref<HTMLInputElement> }): ReactElement {
  return (
    <Select
      label="Country"
      placeholder="Search for a country"
      nothingFoundMessage="No country matches."
      searchable
      data={countryOptions}
      onFocus={(event) => event.currentTarget.select()}
      {...props}
    />
  );
}
