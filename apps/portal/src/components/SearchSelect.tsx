import { sortByKey } from '@daily-routine/domain/common/arrays';
import { Select, type ComboboxItem, type SelectProps } from '@mantine/core';
import { useState, type KeyboardEvent, type ReactElement, type Ref } from 'react';

export type SelectFieldProps = SelectProps & { ref?: Ref<HTMLInputElement> };

/** An earlier match comes first, so "india" lists India before British Indian Ocean Territory. */
function searchOptions(options: ComboboxItem[], search: string): ComboboxItem[] {
  const getMatchIndex = ({ label }: ComboboxItem): number =>
    label.toLowerCase().indexOf(search.trim().toLowerCase());
  const matches = options.filter((option) => getMatchIndex(option) !== -1);
  return sortByKey(matches, getMatchIndex);
}

/** A select for a long list. After typing, Enter or Tab takes the best match. */
export function SearchSelect({
  options,
  ...props
}: SelectFieldProps & { options: ComboboxItem[] }): ReactElement {
  const [search, setSearch] = useState('');
  const selectedLabel = options.find(({ value }) => value === props.value)?.label;
  // Otherwise the list is unfiltered, and its first option must not replace the selection.
  const isSearching = search.trim() !== '' && search !== selectedLabel;

  /** Enter on text that matches nothing would submit the form with the previous selection. */
  function preventSubmit(event: KeyboardEvent): void {
    if (event.key === 'Enter' && isSearching) {
      event.preventDefault();
    }
  }

  return (
    <Select
      searchable
      data={options}
      filter={(input) => searchOptions(options, input.search)}
      selectFirstOptionOnChange={isSearching}
      autoSelectOnBlur={isSearching}
      onSearchChange={setSearch}
      onKeyDown={preventSubmit}
      onFocus={(event) => event.currentTarget.select()}
      {...props}
    />
  );
}
