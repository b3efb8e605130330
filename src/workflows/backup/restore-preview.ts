import type { ReceiptSummary } from '../../storage/restore-rows';
import type { Db } from '../../storage/schema';
import type { Manifest } from './backup-format';
import { isLibraryUnused, listNewCategoryNames, type MergeDecision } from './merge-rules';

const MAX_LISTED_ADDITION_COUNT = 100;

/** What a restore would change. Each list is newest first. */
export interface RestorePreview {
  addedCount: number;
  /** Only the newest, because a restore on a new phone adds the whole library. */
  addedReceipts: ReceiptSummary[];
  overwrittenReceipts: (ReceiptSummary & { localVersion: ReceiptSummary })[];
  deletedReceipts: ReceiptSummary[];
  keptCount: number;
  newCategoryNames: string[];
  /** True when the backup's settings and categories replace the defaults. */
  isLibraryUnused: boolean;
}

export async function createEmptyPreview(db: Db, manifest: Manifest): Promise<RestorePreview> {
  return {
    addedCount: 0,
    addedReceipts: [],
    overwrittenReceipts: [],
    deletedReceipts: [],
    keptCount: 0,
    newCategoryNames: await listNewCategoryNames(db, manifest.categories),
    isLibraryUnused: await isLibraryUnused(db),
  };
}

/** Copies the few fields, so that the preview doesn't keep whole records in memory. */
function summarizeReceipt(receipt: ReceiptSummary): ReceiptSummary {
  const { id, store, date, totalMinor, currency } = receipt;
  return { id, store, date, totalMinor, currency };
}

function compareNewestFirst(a: ReceiptSummary, b: ReceiptSummary): number {
  if (a.date === b.date) return 0;
  return (a.date ?? '') > (b.date ?? '') ? -1 : 1;
}

export function addToPreview(preview: RestorePreview, decisions: MergeDecision[]): void {
  for (const decision of decisions) {
    const summary = summarizeReceipt(decision.record);
    switch (decision.action) {
      case 'add':
        preview.addedCount += 1;
        preview.addedReceipts.push(summary);
        break;
      case 'overwrite': {
        const localVersion = summarizeReceipt(decision.localReceipt);
        preview.overwrittenReceipts.push({ ...summary, localVersion });
        break;
      }
      case 'ask':
        preview.deletedReceipts.push(summary);
        break;
      case 'keep':
        preview.keptCount += 1;
        break;
    }
  }
  preview.addedReceipts.sort(compareNewestFirst).splice(MAX_LISTED_ADDITION_COUNT);
}

/** Call it after the last `addToPreview`. */
export function sortPreview(preview: RestorePreview): void {
  preview.overwrittenReceipts.sort(compareNewestFirst);
  preview.deletedReceipts.sort(compareNewestFirst);
}
