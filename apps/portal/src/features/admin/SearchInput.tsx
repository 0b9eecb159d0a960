import { MAX_SEARCH_LENGTH } from '@daily-routine/domain/admin/endpoints';
import { ActionIcon, Loader, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useRef, useState, type ReactElement } from 'react';
import { Icon } from '../../components/Icon';

const DEBOUNCE_MS = 250;

interface SearchInputProps {
  label: string;
  search: string;
  isLoading: boolean;
  onSearch: (search: string) => void;
}

export function SearchInput({
  label,
  search,
  isLoading,
  onSearch,
}: SearchInputProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  // Holds typed text until `search` catches up with it.
  const [draft, setDraft] = useState<string | null>(null);
  if (draft === search) {
    setDraft(null);
  }
  const text = draft ?? search;
  const submitSearch = useDebouncedCallback(onSearch, DEBOUNCE_MS);

  function changeText(nextText: string): void {
    setDraft(nextText);
    submitSearch(nextText);
  }

  function clearText(): void {
    changeText('');
    inputRef.current?.focus();
  }

  return (
    <TextInput
      ref={inputRef}
      role="searchbox"
      inputMode="search"
      aria-label={label}
      placeholder="Household, name or email"
      autoComplete="off"
      maxLength={MAX_SEARCH_LENGTH}
      flex="0 1 28rem"
      value={text}
      onChange={(event) => changeText(event.currentTarget.value)}
      leftSection={isLoading ? <Loader size={18} /> : <Icon name="magnifying-glass" />}
      rightSection={
        text !== '' && (
          <ActionIcon aria-label="Clear search" size={36} onClick={clearText}>
            <Icon name="x" size={18} />
          </ActionIcon>
        )
      }
    />
  );
}
