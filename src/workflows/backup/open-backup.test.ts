import {
  createBackupBytes,
  openBackupBytes,
  restoreBackupBytes,
} from '../../../test/fixtures/backups';
import {
  hashBytes,
  listStrayFiles,
  snapshotLibrary,
} from '../../../test/fixtures/library-snapshot';
import { seedReceipts } from '../../../test/fixtures/seed-receipts';
import { unzipEntries, zipEntries } from '../../../test/fixtures/zip-entries';
import { createTestPorts } from '../../../test/stand-ins/test-ports';
import { startApp } from '../start-app';

const RECORDS_PATH = 'receipts/00001.json';
const IMAGE_PATH = 'images/2026-03-14_1_1.jpg';

let source;
let backupBytes;
let entries;
let target;

beforeAll(async () => {
  source = await startApp(await createTestPorts());
  await seedReceipts(source, [{ store: 'Bäckerei 店', pageCount: 1 }]);
  backupBytes = await createBackupBytes(source);
  entries = unzipEntries(backupBytes);
});

beforeEach(async () => {
  target = await startApp(await createTestPorts());
});

/** The backup with some entries replaced. A null content removes the entry. */
function zipWithChanges(contentsByName) {
  const changedEntries = new Map([...entries, ...Object.entries(contentsByName)]);
  return zipEntries([...changedEntries].filter(([, content]) => content !== null));
}

/** Changes the manifest and keeps its checksum valid. */
function zipWithManifest(changes, otherContents = {}) {
  const manifest = JSON.stringify({ ...JSON.parse(entries.get('manifest.json')), ...changes });
  const checksumLine = `${hashBytes(manifest)}  manifest.json\n`;
  return zipWithChanges({
    ...otherContents,
    'manifest.json': manifest,
    'manifest.sha256': checksumLine,
  });
}

/** Holds one copy of the record for each element of `changesList`, and keeps all checksums valid. */
function zipWithRecords(...changesList) {
  const [record] = JSON.parse(entries.get(RECORDS_PATH));
  const json = JSON.stringify(changesList.map((changes) => ({ ...record, ...changes })));
  const recordFiles = [{ path: RECORDS_PATH, bytes: json.length, sha256: hashBytes(json) }];
  return zipWithManifest(
    { recordFiles, receiptCount: changesList.length },
    { [RECORDS_PATH]: json },
  );
}

function prefixNames(prefix) {
  return [...entries].map(([name, content]) => [prefix + name, content]);
}

test.each([
  ['an enclosing directory', () => zipEntries(prefixNames('Documents/My backup (1)/'))],
  [
    '__MACOSX and .DS_Store',
    () => zipWithChanges({ '__MACOSX/._manifest.sha256': 'x', 'images/.DS_Store': 'x' }),
  ],
  [
    'byte-order marks',
    () =>
      zipEntries(
        [...entries].map(([name, bytes]) => [
          name,
          name.endsWith('.jpg') ? bytes : `\uFEFF${bytes}`,
        ]),
      ),
  ],
  ['Zip64 entries, as iOS writes them', () => zipEntries(entries, { zip64: true })],
  ['directory entries, as Android writes them', () => zipWithChanges({ 'images/': '' })],
])('a backup zipped again with %s restores', async (_, createZip) => {
  await restoreBackupBytes(target, await createZip());
  expect(await snapshotLibrary(target)).toEqual(await snapshotLibrary(source));
});

const OUTSIDE_FILE = { path: '../../../../images/a.jpg', bytes: 1, sha256: '' };

test.each([
  ['a truncated backup', () => backupBytes.subarray(0, -200), 'is incomplete or damaged'],
  ['an empty file', () => new Uint8Array(), 'is incomplete or damaged'],
  [
    "another app's ZIP",
    () => zipEntries([['manifest.json', '{}']]),
    "isn't a backup made by this app",
  ],
  ['an export', () => zipEntries([['index.csv', 'date']]), 'is an export, not a backup'],
  ['a newer backup', () => zipWithManifest({ version: 2, recordFiles: null }), 'newer version'],
  [
    'a ZIP with a password',
    () => zipEntries(entries, { password: 'x', zipCrypto: true }),
    'password',
  ],
  [
    'two backups in one ZIP',
    () => zipEntries([...entries, ...prefixNames('old/')]),
    'more than one',
  ],
  ['an altered image', () => zipWithChanges({ [IMAGE_PATH]: 'x' }), `made (${IMAGE_PATH})`],
  [
    'an altered amount',
    () =>
      zipWithChanges({ [RECORDS_PATH]: `${entries.get(RECORDS_PATH)}`.replace(':4250', ':4251') }),
    `was changed or damaged after it was made (${RECORDS_PATH})`,
  ],
  [
    'an altered category',
    () =>
      zipWithChanges({ 'manifest.json': `${entries.get('manifest.json')}`.replace('Fees', 'Fun') }),
    'was changed or damaged after it was made (manifest.json)',
  ],
  [
    'a missing image',
    () => zipWithChanges({ [IMAGE_PATH]: null }),
    `missing from this backup (${IMAGE_PATH})`,
  ],
  ['missing records', () => zipWithChanges({ [RECORDS_PATH]: null }), 'missing from this backup'],
  ['a wrong receipt count', () => zipWithManifest({ receiptCount: 2 }), 'was changed'],
  ['a repeated id', () => zipWithRecords({}, {}), 'was changed'],
  ['tax above the total', () => zipWithRecords({ taxMinor: 9999 }), 'was changed'],
  ['a day that does not exist', () => zipWithRecords({ date: '2026-02-30' }), 'was changed'],
  ['a reviewed receipt without a store', () => zipWithRecords({ store: '' }), 'was changed'],
  [
    'a record whose file is outside the backup',
    () => zipWithRecords({ attachment: { file: OUTSIDE_FILE, pageCount: 1, sourceHash: '' } }),
    'was changed',
  ],
])('%s is refused with its cause, and nothing changes', async (_, createZip, expectedMessage) => {
  await seedReceipts(target, [{ pageCount: 1 }]);
  const expectedLibrary = await snapshotLibrary(target);

  await expect(openBackupBytes(target, await createZip())).rejects.toThrow(expectedMessage);

  expect(await snapshotLibrary(target)).toEqual(expectedLibrary);
  expect(await listStrayFiles(target)).toEqual([]);
});

test('a photo picked by mistake is not called a damaged backup', async () => {
  await expect(openBackupBytes(target, entries.get(IMAGE_PATH), 'photo.jpg')).rejects.toThrow(
    "isn't a backup made by this app",
  );
});

test('a reading that the app does not understand is dropped, and its receipt restored', async () => {
  await restoreBackupBytes(target, await zipWithRecords({ scan: { ocrRawText: 'A', reading: 7 } }));
  const [receipt] = Object.values((await snapshotLibrary(target)).receipts);
  expect(receipt.scans).toMatchObject([{ ocrRawText: 'A', reading: null }]);
});

describe('before anything is unpacked', () => {
  function declareEntries(entryCount, entry) {
    const { listEntries } = target.archiver;
    const addedEntries = Array(entryCount).fill({
      name: 'a',
      byteCount: 1,
      isDirectory: false,
      ...entry,
    });
    target.archiver.listEntries = async (path) => (await listEntries(path)).concat(addedEntries);
  }

  async function expectRefusal(expectedMessage) {
    target.archiver.unzip = jest.fn();
    await expect(openBackupBytes(target, backupBytes)).rejects.toThrow(expectedMessage);
    expect(target.archiver.unzip).not.toHaveBeenCalled();
  }

  test.each(['../a.jpg', 'images/../../a.jpg', '..\\a.jpg', '/a.jpg', 'C:\\a.jpg'])(
    'the entry name %s is refused',
    async (name) => {
      declareEntries(1, { name });
      await expectRefusal('point outside its own folder');
    },
  );

  test.each([
    ['2,000,001 entries', 2_000_001, 1],
    ['an entry above 100 MB', 1, 100_000_001],
    ['more than 500 GB in all', 5001, 100_000_000],
  ])('an archive with %s is refused', async (_, entryCount, byteCount) => {
    declareEntries(entryCount, { byteCount });
    await expectRefusal('is too large');
  });

  test('an archive that unpacks to more than the free space is refused', async () => {
    declareEntries(20, { byteCount: 100_000_000 });
    target.files.getFreeByteCount = async () => 1_000_000_000;
    await expectRefusal('Not enough storage. Free up 1.1 GB');
  });
});
