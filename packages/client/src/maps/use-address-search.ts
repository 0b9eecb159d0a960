import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import { searchAddressesEndpoint } from '@daily-routine/domain/maps/endpoints';
import { MAX_SEARCH_TEXT_LENGTH, type Address } from '@daily-routine/domain/maps/schemas';
import { findHome } from '@daily-routine/domain/places/selectors';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useClient } from '../client-context';
import { useHouseholdState } from '../household/hooks';
import { mapMessages } from './messages';

const DEBOUNCE_DELAY_MS = 300;
const MIN_SEARCH_TEXT_LENGTH = 3;

interface AddressSearch {
  addresses: Address[];
  isSearching: boolean;
  /** Why there are no `addresses`; null if there are some, or if too little has been typed. */
  message: string | null;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** Searches as the user types: near home if there is one, otherwise in the household's country. */
export function useAddressSearch(typedText: string): AddressSearch {
  const { api } = useClient();
  const state = useHouseholdState();
  const { id: householdId, countryCode } = state.household;
  const home = findHome(state);
  const area = home ? { near: { lat: home.lat, lng: home.lng } } : { countryCode };
  const currentText = typedText.trim().slice(0, MAX_SEARCH_TEXT_LENGTH);
  const text = useDebouncedText(currentText);

  const { data, isFetching, isError } = useQuery({
    queryKey: ['households', householdId, 'maps', 'search', text, area],
    queryFn: () =>
      api.callEndpoint(searchAddressesEndpoint, {
        params: { householdId },
        body: { text, ...area },
      }),
    enabled: text.length >= MIN_SEARCH_TEXT_LENGTH,
    placeholderData: keepPreviousData,
    staleTime: MINUTE_MS,
  });

  if (currentText.length < MIN_SEARCH_TEXT_LENGTH) {
    return { addresses: [], isSearching: false, message: null };
  }
  const addresses = text.length >= MIN_SEARCH_TEXT_LENGTH ? (data?.addresses ?? []) : [];
  const isSearching = isFetching || text !== currentText;
  if (addresses.length > 0) {
    return { addresses, isSearching, message: null };
  }
  if (isSearching) {
    return { addresses, isSearching, message: mapMessages.searching };
  }
  return {
    addresses,
    isSearching,
    message: isError ? mapMessages.searchFailed : mapMessages.noSearchResults,
  };
}
