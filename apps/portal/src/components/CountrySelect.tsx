import { sortByKey } from '@daily-routine/domain/common/arrays';
import { Select, type SelectProps } from '@mantine/core';
import { getCountries } from 'libphonenumber-js';
import type { ReactElement, Ref } from 'react';
import { getCountryName } from './country-names';

const countryOptions = getCountries()
  .map((countryCode) => ({ value: countryCode, label: getCountryName(countryCode) }))
  .sort((first, second) => first.label.localeCompare(second.label, 'en-GB'));

/** Enter takes the first match, so "India" must come before "British Indian Ocean Territory". */
function filterCountries({ search }: { search: string }): typeof countryOptions {
  const getMatchIndex = ({ label }: { label: string }): number =>
    label.toLowerCase().indexOf(search.trim().toLowerCase());
  return sortByKey(
    countryOptions.filter((option) => getMatchIndex(option) !== -1),
    getMatchIndex,
  );
}

/** Selects an ISO 3166-1 alpha-2 code. Accepts a react-hook-form `field` spread as props. */
export function CountrySelect(props: SelectProps & { ref?: Ref<HTMLInputElement> }): ReactElement {
  return (
    <Select
      label="Country"
      placeholder="Search for a country"
      nothingFoundMessage="No country matches."
      searchable
      selectFirstOptionOnChange
      autoSelectOnBlur
      data={countryOptions}
      filter={filterCountries}
      onFocus={(event) => event.currentTarget.select()}
      {...props}
    />
  );
}
