import {
  keepPreviousData,
  queryOptions,
  useQuery,
  useQueryClient,
  useSuspenseQuery,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ReceiptFilter } from '../../model/receipt-filter';
import { getAttachment } from '../../storage/attachments';
import { listCategories } from '../../storage/categories';
import { getPendingImport } from '../../storage/pending-imports';
import { listReceiptImages } from '../../storage/receipt-images';
import { getReceipt } from '../../storage/receipts';
import { getReading } from '../../storage/scans';
import type { Db } from '../../storage/schema';
import { getSettings } from '../../storage/settings';
import { getTotals } from '../../storage/totals';
import { useServices } from './services';

/** The first element of every query key, which is the unit of invalidation. */
type QuerySubject = 'receipts' | 'categories' | 'settings';

/** Returns a function that reloads the mounted queries on `subjects` and drops the unmounted. */
export function useInvalidateQueries() {
  const queryClient = useQueryClient();
  return useCallback(
    async (...subjects: QuerySubject[]) => {
      const refetches = subjects.map((subject) => {
        queryClient.removeQueries({ queryKey: [subject], type: 'inactive' });
        return queryClient.invalidateQueries({ queryKey: [subject] });
      });
      await Promise.all(refetches);
    },
    [queryClient],
  );
}

export function getSettingsQuery(db: Db) {
  return queryOptions({ queryKey: ['settings'], queryFn: () => getSettings(db) });
}

export function getCategoriesQuery(db: Db) {
  return queryOptions({ queryKey: ['categories'], queryFn: () => listCategories(db) });
}

/** Resolves to null when the receipt does not exist. */
export function getReceiptQuery(db: Db, receiptId: string) {
  return queryOptions({
    queryKey: ['receipts', 'detail', receiptId],
    queryFn: async () => {
      const [receipt, images, reading, attachment, pendingImport] = await Promise.all([
        getReceipt(db, receiptId),
        listReceiptImages(db, receiptId),
        getReading(db, receiptId),
        getAttachment(db, receiptId),
        getPendingImport(db, receiptId),
      ]);
      return receipt && { receipt, images, reading, attachment, pendingImport };
    },
  });
}

export function useSettings() {
  return useSuspenseQuery(getSettingsQuery(useServices().db)).data;
}

export function useCategories() {
  return useSuspenseQuery(getCategoriesQuery(useServices().db)).data;
}

export function useTotals(filter: ReceiptFilter) {
  const { db } = useServices();
  return useQuery({
    queryKey: ['receipts', 'totals', filter],
    queryFn: () => getTotals(db, filter),
    placeholderData: keepPreviousData,
  });
}
