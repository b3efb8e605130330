import { queryOptions } from '@tanstack/react-query';
import type { Db } from '../../storage/schema';
import { loadReview } from '../../workflows/review/load-review';

export function getReviewQuery(db: Db, receiptId: string) {
  return queryOptions({
    queryKey: ['receipts', 'review', receiptId],
    queryFn: () => loadReview(db, receiptId),
  });
}
