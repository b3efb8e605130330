import { formatMonth } from '../../model/period';
import type { ReceiptListItem } from '../../storage/receipt-list';

export interface ListSection {
  key: string;
  title: string;
  /** Shown beneath the title. */
  description?: string;
  data: ReceiptListItem[];
}

/** `items` must be in the list's order. */
export function groupByMonth(items: ReceiptListItem[]): ListSection[] {
  const sections: ListSection[] = [];
  for (const item of items) {
    const title = item.date === null ? 'No date' : formatMonth(item.date);
    const lastSection = sections.at(-1);
    if (lastSection?.title === title) lastSection.data.push(item);
    else sections.push({ key: title, title, data: [item] });
  }
  return sections;
}
