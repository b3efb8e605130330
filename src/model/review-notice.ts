import type { PendingImport } from './pending-import';
import { isUnreadable, type Reading } from './reading';
import type { Receipt } from './receipt';

interface ReviewNotice {
  message: string;
  tone: 'info' | 'warning';
}

interface NoticeSources {
  receipt: Receipt;
  reading: Reading | null;
  pendingImport: PendingImport | null;
}

/** Says why a draft's fields are empty. */
export function getReviewNotice(sources: NoticeSources): ReviewNotice | null {
  const { receipt, reading, pendingImport } = sources;
  if (pendingImport) {
    const { fileName, failureMessage } = pendingImport;
    return failureMessage === null
      ? { message: 'Still reading this receipt. What you type is kept.', tone: 'info' }
      : { message: `${fileName}: ${failureMessage}`, tone: 'warning' };
  }
  if (!reading || receipt.totalMinor !== null) return null;
  if (reading.isRefund) {
    return { message: 'This looks like a refund, so total and tax are empty.', tone: 'warning' };
  }
  if (isUnreadable(reading)) {
    return { message: "Couldn't read this receipt — enter details", tone: 'warning' };
  }
  return null;
}
