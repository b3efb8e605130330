import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ReceiptFilter } from '../../model/receipt-filter';
import { LIST_PAGE_SIZE, listReceipts, type ListCursor } from '../../storage/receipt-list';
import { useServices } from '../shared/services';
import { groupByMonth, type ListSection } from './month-sections';
import { useScannedTextMatches } from './use-scanned-text-matches';

const SCANNED_TEXT_SECTION = {
  key: 'scannedText',
  title: 'Found in scanned text',
  description: 'Not counted in the totals above',
};

/** The months that have been loaded and, after the last, a search's matches in scanned text. */
export function useListSections(filter: ReceiptFilter) {
  const { db } = useServices();
  const { data, hasNextPage, isPlaceholderData, fetchNextPage } = useInfiniteQuery({
    queryKey: ['receipts', 'list', filter],
    queryFn: ({ pageParam }) => listReceipts(db, filter, pageParam),
    initialPageParam: null as ListCursor | null,
    getNextPageParam: (lastPage) => lastPage[LIST_PAGE_SIZE - 1],
    placeholderData: keepPreviousData,
  });
  const areMonthsLoaded = data !== undefined && !isPlaceholderData && !hasNextPage;
  const { matches, isSearching, fetchMoreMatches } = useScannedTextMatches(filter, areMonthsLoaded);

  const sections = useMemo((): ListSection[] | null => {
    if (!data) return null;
    const months = groupByMonth(data.pages.flat());
    return matches.length > 0 ? [...months, { ...SCANNED_TEXT_SECTION, data: matches }] : months;
  }, [data, matches]);

  function fetchMoreRows() {
    // Cancelling would abandon the reload that follows a save, and leave old rows on screen.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    else fetchMoreMatches();
  }

  // The previous search's empty result must not be reported as that of the new one.
  const isResultPending = isPlaceholderData && Boolean(filter.searchText) && sections?.length === 0;
  return { sections, isSearching: isSearching || isResultPending, fetchMoreRows };
}
