import { useDocumentTitle } from '@mantine/hooks';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

const prefixStore = createStore<{ prefix: string | null }>(() => ({ prefix: null }));

export function usePageTitle(title: string): void {
  const { prefix } = useStore(prefixStore);
  useDocumentTitle([prefix, title, 'Daily Routine'].filter(Boolean).join(' · '));
}

/** Puts `prefix` first in the document title of every page, where a background tab shows it. */
export function useTitlePrefix(prefix: string | null): void {
  useEffect(() => {
    prefixStore.setState({ prefix });
    return () => prefixStore.setState({ prefix: null });
  }, [prefix]);
}
