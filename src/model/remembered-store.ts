import type { ReceiptFields } from './receipt';

/** What the user saved for a store the last time. */
export type RememberedStore = Pick<ReceiptFields, 'store' | 'categoryId' | 'paymentMethod'>;
