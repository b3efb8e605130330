import type { Category } from './category';
import type { DateFormat, DayRange } from './day';
import { describePeriod } from './period';
import type { ReceiptStatus } from './receipt';

export const STATUS_LABELS: Record<ReceiptStatus, string> = {
  draft: 'Draft',
  reviewed: 'Reviewed',
};

/** Selects receipts for the list, the summary and exports. An absent key selects everything. */
export interface ReceiptFilter {
  /** Undated drafts are in no range. */
  range?: DayRange;
  /** May contain `UNCATEGORIZED_ID`. */
  categoryIds?: string[];
  status?: ReceiptStatus;
  searchText?: string;
}

export function isFilterActive({ range, categoryIds, status, searchText }: ReceiptFilter): boolean {
  return Boolean(range ?? categoryIds ?? status ?? searchText?.trim());
}

/** Returns `filter` itself unless it names a category that is not among `categories`. */
export function removeDeletedCategories(
  filter: ReceiptFilter,
  categories: Category[],
): ReceiptFilter {
  const categoryIds = filter.categoryIds?.filter((id) =>
    categories.some((category) => category.id === id),
  );
  if (categoryIds?.length === filter.categoryIds?.length) return filter;
  return { ...filter, categoryIds: categoryIds?.length ? categoryIds : undefined };
}

/** Names the range, categories and status: "March 2026 · Travel, Meals · Draft". */
export function describeFilter(
  { range, categoryIds, status }: ReceiptFilter,
  categories: Category[],
  dateFormat: DateFormat,
): string {
  const categoryNames = categories
    .filter(({ id }) => categoryIds?.includes(id))
    .map(({ name }) => name);
  return [
    range && describePeriod(range, dateFormat),
    categoryNames.join(', '),
    status && STATUS_LABELS[status],
  ]
    .filter(Boolean)
    .join(' · ');
}
