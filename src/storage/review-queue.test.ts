import { createSeededServices } from '../../test/fixtures/seeded-services';
import { insertPendingImport } from './pending-imports';
import { listQueuedReceiptIds } from './review-queue';

test('the queue holds read drafts oldest first, then waiting imports, then failed ones', async () => {
  const draft = { status: 'draft' };
  const { db, receipts } = await createSeededServices([draft, draft, draft, draft, {}]);
  const [failedId, waitingId, olderId, newerId] = receipts.map(({ id }) => id);
  for (const [receiptId, failureMessage] of [
    [failedId, 'Damaged'],
    [waitingId, null],
  ]) {
    const file = { filePath: receiptId, fileName: 'photo.jpg' };
    await insertPendingImport(db, { ...file, receiptId, attemptCount: 0, failureMessage });
  }
  expect(await listQueuedReceiptIds(db)).toEqual([olderId, newerId, waitingId, failedId]);
});
