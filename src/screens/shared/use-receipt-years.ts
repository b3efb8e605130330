import { useQuery } from '@tanstack/react-query';
import { listReceiptYears } from '../../storage/receipt-years';
import { useServices } from './services';

/** The years that have a receipt, newest first. Empty until they are loaded. */
export function useReceiptYears(): number[] {
  const { db } = useServices();
  const query = useQuery({ queryKey: ['receipts', 'years'], queryFn: () => listReceiptYears(db) });
  return query.data ?? [];
}
