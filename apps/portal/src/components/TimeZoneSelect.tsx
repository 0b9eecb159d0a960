import type { ReactElement } from 'react';
import { SearchSelect, type SelectFieldProps } from './SearchSelect';

const browserTimeZones = Intl.supportedValuesOf('timeZone');

/** Selects an IANA time zone. Accepts a react-hook-form `field` spread as props. */
export function TimeZoneSelect({ value, ...props }: SelectFieldProps): ReactElement {
  // A phone can report an alias, such as Asia/Kolkata, that this browser does not list.
  const timeZones =
    value && !browserTimeZones.includes(value) ? [value, ...browserTimeZones] : browserTimeZones;

  return (
    <SearchSelect
      label="Time zone"
      placeholder="Search for a city"
      nothingFoundMessage="No match. Try the nearest large city."
      options={timeZones.map((timeZone) => ({
        value: timeZone,
        label: timeZone.replaceAll('_', ' '),
      }))}
      value={value}
      {...props}
    />
  );
}
