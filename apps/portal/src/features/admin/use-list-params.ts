import { useSearchParams } from 'react-router';

export interface ListParams {
  search: string;
  page: number;
  setSearch(search: string): void;
  setPage(page: number): void;
}

/** Keeps a list's search and page in the URL, so that Back and reload restore them. */
export function useListParams(): ListParams {
  const [searchParams, setSearchParams] = useSearchParams();
  const search = searchParams.get('search') ?? '';
  const pageText = searchParams.get('page') ?? '';

  return {
    search,
    page: /^[1-9]\d{0,5}$/.test(pageText) ? Number(pageText) : 1,
    setSearch(nextSearch) {
      setSearchParams(nextSearch === '' ? {} : { search: nextSearch }, { replace: true });
    },
    setPage(nextPage) {
      window.scrollTo({ top: 0 });
      setSearchParams(
        { ...(search !== '' && { search }), page: String(nextPage) },
        { replace: true },
      );
    },
  };
}
