import { useState } from 'react';
import { removeDeletedCategories, type ReceiptFilter } from '../../model/receipt-filter';
import { useCategories } from '../shared/queries';

/** The list's filter. A new `routeFilter` replaces it, and a deleted category drops out of it. */
export function useListFilter(routeFilter: ReceiptFilter | undefined) {
  const categories = useCategories();
  const [filter, setFilter] = useState<ReceiptFilter>(routeFilter ?? {});
  const [previousRouteFilter, setPreviousRouteFilter] = useState(routeFilter);
  const validFilter = removeDeletedCategories(filter, categories);
  if (validFilter !== filter) setFilter(validFilter);
  if (routeFilter !== previousRouteFilter) {
    setPreviousRouteFilter(routeFilter);
    if (routeFilter) setFilter(routeFilter);
  }
  return [validFilter, setFilter] as const;
}
