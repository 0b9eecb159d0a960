import { Select, type SelectProps } from '@mantine/core';
import type { ReactElement, Ref } from 'react';

const browserTimeZones = Intl.supportedValuesOf('timeZone');

/** Selects an IANA time zone. Accepts a react-hook-form `field` spread as props. */
export function TimeZoneSelect({
  value,
  ...props
}: SelectProps & { ref?: Ref<HTMLInputElement> }): ReactElement {
  // A phone can report an alias, such as Asia/Kolkata, that this browser does not list.
  const timeZones =
    value && !browserTimeZones.includes(value) ? [value, ...browserTimeZones] : browserTimeZones;

  return (
    <Select
      label="Time zone"
      placeholder="Search for a city"
      nothingFoundMessage="No match. Try the nearest large city."
      searchable
      selectFirstOptionOnChange
      autoSelectOnBlur
      data={timeZones.map((timeZone) => ({
        value: timeZone,
        label: timeZone.replaceAll('_', ' '),
      }))}
      value={value}
      onFocus={(event) => event.currentTarget.select()}
      {...props}
    />
  );
}
