import fc from 'fast-check';
import { seedAttachment } from '../../../test/fixtures/attachments';
import { createBackupBytes, restoreBackupBytes } from '../../../test/fixtures/backups';
import { listStrayFiles, snapshotLibrary } from '../../../test/fixtures/library-snapshot';
import { encodeBlankPhoto } from '../../../test/fixtures/photos';
import { seedReceipts } from '../../../test/fixtures/seed-receipts';
import { createTestPorts } from '../../../test/stand-ins/test-ports';
import { DEFAULT_CATEGORIES } from '../../model/category';
import { CURRENCY_CODES } from '../../model/currency';
import { addDays, DATE_FORMATS, EARLIEST_DAY } from '../../model/day';
import { MAX_AMOUNT_MINOR } from '../../model/money';
import { PAYMENT_METHODS } from '../../model/receipt';
import { appendCategory, deleteCategory, moveCategory } from '../../storage/categories';
import { updateSettings } from '../../storage/settings';
import { startApp } from '../start-app';

/** Any code point but NUL, at which SQLite's `length` stops counting. */
function createTextArbitrary(minLength, maxLength) {
  return fc
    .string({ unit: 'binary', minLength, maxLength, size: 'max' })
    .filter((text) => !text.includes('\0'));
}

const dayArbitrary = fc.nat(13_000).map((dayCount) => addDays(EARLIEST_DAY, dayCount));
const totalArbitrary = fc.integer({ min: 1000, max: MAX_AMOUNT_MINOR });
const sharedFields = {
  taxMinor: fc.option(fc.nat(1000)),
  currency: fc.constantFrom(...CURRENCY_CODES),
  categoryId: fc.constantFrom(null, 'travel', 'custom'),
  paymentMethod: fc.constantFrom(null, ...PAYMENT_METHODS),
  note: createTextArbitrary(0, 500),
  scannedStore: fc.option(createTextArbitrary(0, 100)),
  isDuplicateKept: fc.boolean(),
  ocrFields: fc.record({ total: fc.double({ min: 0, max: 1, noNaN: true }) }, { requiredKeys: [] }),
  ocrRawText: fc.option(createTextArbitrary(0, 200), { nil: undefined }),
  pageTrailers: fc.array(fc.uint8Array(), { maxLength: 5 }),
  pdfContent: fc.option(fc.string(), { freq: 2 }),
};
const receiptArbitrary = fc.oneof(
  fc.record({
    ...sharedFields,
    status: fc.constant('reviewed'),
    store: createTextArbitrary(1, 100),
    date: dayArbitrary,
    totalMinor: totalArbitrary,
  }),
  fc.record({
    ...sharedFields,
    status: fc.constant('draft'),
    store: createTextArbitrary(0, 3),
    date: fc.option(dayArbitrary),
    totalMinor: fc.option(totalArbitrary),
  }),
);
const libraryArbitrary = fc.record({
  receipts: fc.array(receiptArbitrary, { maxLength: 4 }),
  customCategoryName: createTextArbitrary(1, 40),
  deletedCategory: fc.constantFrom(...DEFAULT_CATEGORIES),
  settings: fc.record({
    defaultCurrency: fc.constantFrom(...CURRENCY_CODES),
    dateFormat: fc.constantFrom(...DATE_FORMATS),
    csvSeparator: fc.constantFrom('comma', 'semicolon'),
    paperSize: fc.constantFrom('a4', 'letter'),
  }),
});

async function storeLibrary(services, library) {
  const jpeg = encodeBlankPhoto(services.skia, { width: 8, height: 8 });
  await updateSettings(services.db, library.settings);
  await appendCategory(services.db, 'custom', library.customCategoryName);
  await moveCategory(services.db, 'custom', 2);
  for (const { pageTrailers, pdfContent, ...fields } of library.receipts) {
    const pageJpegs = pageTrailers.map((trailer) => Buffer.concat([jpeg, trailer]));
    const [receipt] = await seedReceipts(services, [{ ...fields, pageJpegs }]);
    if (pdfContent !== null) await seedAttachment(services, receipt.id, pdfContent);
  }
  await deleteCategory(services.db, library.deletedCategory.id);
}

test('a backup restored on a fresh install gives the same library', async () => {
  const property = fc.asyncProperty(libraryArbitrary, async (library) => {
    const source = await startApp(await createTestPorts());
    const target = await startApp(await createTestPorts());
    await storeLibrary(source, library);

    await restoreBackupBytes(target, await createBackupBytes(source));

    expect(await snapshotLibrary(target)).toEqual(await snapshotLibrary(source));
    expect(await listStrayFiles(target)).toEqual([]);
  });
  await fc.assert(property, { numRuns: 25 });
});

describe('a backup of 600 receipts and 150 MB', () => {
  const PHOTO_BYTES = 250_000;
  let expectedLibrary;
  let backupBytes;
  let target;

  beforeAll(async () => {
    const source = await startApp(await createTestPorts());
    const jpeg = encodeBlankPhoto(source.skia);
    const seeds = Array.from({ length: 600 }, (_, index) => ({
      totalMinor: index + 1,
      pageJpegs: [Buffer.concat([jpeg, Buffer.from(String(index))], PHOTO_BYTES)],
    }));
    await seedReceipts(source, seeds);
    for (const name of await source.files.listNames('thumbnails')) {
      await source.files.writeBytes(`thumbnails/${name}`, jpeg);
    }
    expectedLibrary = await snapshotLibrary(source);
    backupBytes = await createBackupBytes(source);
    target = await startApp(await createTestPorts());
    await restoreBackupBytes(target, backupBytes);
  });

  test('restores the same rows and image hashes on a fresh install', async () => {
    expect(backupBytes.length).toBeGreaterThan(150_000_000);
    expect(await snapshotLibrary(target)).toEqual(expectedLibrary);
  });

  test('adds nothing when it is restored again', async () => {
    expect(await restoreBackupBytes(target, backupBytes)).toBe(0);
    expect(await snapshotLibrary(target)).toEqual(expectedLibrary);
  });

  test('is refused with nothing changed when it is truncated', async () => {
    const truncatedBytes = backupBytes.subarray(0, 100_000_000);
    await expect(restoreBackupBytes(target, truncatedBytes)).rejects.toThrow('is incomplete');
    expect(await snapshotLibrary(target)).toEqual(expectedLibrary);
  });
});
