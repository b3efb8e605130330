import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import type { ReceiptFilter } from '../../model/receipt-filter';
import { LIST_PAGE_SIZE, type ListCursor } from '../../storage/receipt-list';
import { searchScannedText } from '../../storage/scanned-text-search';
import { useServices } from '../shared/services';

const DEBOUNCE_MS = 250;

/** True once `filter` has been unchanged for `DEBOUNCE_MS`. */
function useIsSettled(filter: ReceiptFilter): boolean {
  const [settledFilter, setSettledFilter] = useState(filter);
  useEffect(() => {
    const timer = setTimeout(() => setSettledFilter(filter), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [filter]);
  return settledFilter === filter;
}

/** Searches the scanned text when typing pauses. Matches appear as they are found. */
export function useScannedTextMatches(filter: ReceiptFilter, isEnabled: boolean) {
  const { db } = useServices();
  const isSettled = useIsSettled(filter);
  const shouldSearch = isEnabled && Boolean(filter.searchText?.trim());
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['receipts', 'scannedText', filter],
    queryFn: ({ pageParam, signal }) => searchScannedText(db, filter, pageParam, signal),
    initialPageParam: null as ListCursor | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    enabled: shouldSearch && isSettled,
  });
  const matches = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const canFetchMore = hasNextPage && !isFetching;

  useEffect(() => {
    if (canFetchMore && matches.length < LIST_PAGE_SIZE) void fetchNextPage();
  }, [canFetchMore, matches, fetchNextPage]);

  function fetchMoreMatches() {
    if (canFetchMore) void fetchNextPage();
  }

  return { matches, isSearching: shouldSearch && (!data || hasNextPage), fetchMoreMatches };
}
