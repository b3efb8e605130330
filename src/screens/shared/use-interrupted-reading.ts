import { useQuery } from '@tanstack/react-query';
import { resumeReading } from '../../workflows/read-receipt';
import { getReceiptQuery, useInvalidateQueries } from './queries';
import { useServices } from './services';

/** Reads a draft that has unread pages, as after a crash. Returns true while it does. */
export function useInterruptedReading(receiptId: string): boolean {
  const services = useServices();
  const invalidateQueries = useInvalidateQueries();
  const { data } = useQuery(getReceiptQuery(services.db, receiptId));
  const { isLoading } = useQuery({
    // Not under 'receipts', which this query invalidates.
    queryKey: ['interruptedReading', receiptId],
    queryFn: async () => {
      await resumeReading(services, receiptId);
      await invalidateQueries('receipts');
      return null;
    },
    enabled: data?.receipt.status === 'draft' && data.images.length > 0 && data.reading === null,
    gcTime: 0,
    throwOnError: false,
  });
  return isLoading;
}
