import type { PendingImport } from './pending-import';
import { isUnreadable, type Reading } from './reading';
import type { Receipt } from './receipt';

export interface ReviewNotice {
  kind: 'unread' | 'failed' | 'refund' | 'unreadable';
  message: string;
}

interface NoticeSources {
  receipt: Receipt;
  isEdited: boolean;
  reading: Reading | null;
  pendingImport: PendingImport | null;
}

/** Says why a draft's fields are empty. */
export function getReviewNotice(sources: NoticeSources): ReviewNotice | null {
  const { receipt, isEdited, reading, pendingImport } = sources;
  if (pendingImport?.failureMessage) {
    return {
      kind: 'failed',
      message: `${pendingImport.fileName}: ${pendingImport.failureMessage}`,
    };
  }
  if (pendingImport || (!reading && !isEdited && !receipt.isManual)) {
    return { kind: 'unread', message: "This receipt isn't read yet. What you type is kept." };
  }
  if (!reading || receipt.totalMinor !== null) return null;
  if (reading.isRefund) {
    return { kind: 'refund', message: 'This looks like a refund, so total and tax are empty.' };
  }
  if (isUnreadable(reading)) {
    return { kind: 'unreadable', message: "Couldn't read this receipt — enter details" };
  }
  return null;
}
