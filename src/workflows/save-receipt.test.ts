import { createPickedFile, encodeBlankPhoto } from '../../test/fixtures/photos';
import { createSeededServices } from '../../test/fixtures/seeded-services';
import { getReceipt } from '../storage/receipts';
import { addPage } from './pages/add-page';
import { readReceipt } from './read-receipt';
import { saveReceipt } from './save-receipt';

let services;
let unreadDraft;

beforeEach(async () => {
  services = await createSeededServices();
  const page = await addPage(services, null, createPickedFile(encodeBlankPhoto(services.skia)));
  unreadDraft = await getReceipt(services.db, page.receiptId);
});

async function saveAndRead(changes) {
  await saveReceipt(services, { ...unreadDraft, ...changes });
  await readReceipt(services, unreadDraft.id);
  return getReceipt(services.db, unreadDraft.id);
}

test('a draft saved with only a note is still filled by its reading', async () => {
  expect(await saveAndRead({ note: 'Shelves' })).toMatchObject({
    note: 'Shelves',
    totalMinor: 4250,
  });
});

test.each([{ store: 'Typed' }, { totalMinor: 100 }, { currency: 'EUR' }])(
  'a value saved before the reading is not overwritten: %j',
  async (changes) => {
    expect(await saveAndRead(changes)).toMatchObject(changes);
  },
);

test.each([
  ['draft', 1],
  ['reviewed', 0],
])('saving as %s leaves %i uncropped photos', async (status, expectedCount) => {
  await saveReceipt(services, { ...(await saveAndRead({})), status });
  expect(await services.files.listNames('originals')).toHaveLength(expectedCount);
});
