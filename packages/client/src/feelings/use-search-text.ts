import { useEffect, useEffectEvent, useState } from 'react';

const DEBOUNCE_MS = 300;

/** Holds the text of a search field, and passes it to `onSearch` once typing pauses. */
export function useSearchText(
  search: string,
  onSearch: (search: string) => void,
): [text: string, setText: (text: string) => void] {
  const [text, setText] = useState(search);
  const [previousSearch, setPreviousSearch] = useState(search);
  const submitSearch = useEffectEvent(onSearch);

  if (search !== previousSearch) {
    setPreviousSearch(search);
    // Any other new value is the echo of `onSearch`, which must not undo what was typed since.
    if (search === '') {
      setText('');
    }
  }

  useEffect(() => {
    if (text.trim() === search) {
      return undefined;
    }
    const timer = setTimeout(() => submitSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, search]);

  return [text, setText];
}
