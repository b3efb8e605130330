import { createEmptyDraft } from '../model/receipt';
import type { System } from '../ports/system';
import { upsertReceipt } from '../storage/receipts';
import type { Db } from '../storage/schema';
import { getSettings } from '../storage/settings';

/** Returns the new draft's id. Call it in the transaction that gives the draft its first file. */
export async function insertEmptyDraft(db: Db, system: System): Promise<string> {
  const { defaultCurrency } = await getSettings(db);
  const draft = createEmptyDraft(system.createId(), defaultCurrency, system.getNow());
  await upsertReceipt(db, draft, { isEdited: false });
  return draft.id;
}
