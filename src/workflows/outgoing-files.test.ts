import { createTestPorts } from '../../test/stand-ins/test-ports';
import { removeExpiredOutgoingFiles, shareOutgoingFile } from './outgoing-files';

const MINUTE_MS = 60_000;
const ANDROID_RETENTION_MS = 15 * MINUTE_MS;
const FILE = { path: 'cache/temporary/export', name: 'receipts.csv', mimeType: 'text/csv' };

/** Starts sharing a file, and returns while the share sheet is still open. */
async function openShareSheet(retentionMs) {
  const ports = await createTestPorts();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  ports.system.getNow = () => new Date();
  const removeFile = jest.spyOn(ports.files, 'remove');
  await ports.files.writeBytes(FILE.path, new Uint8Array([1]));

  let sharingResult;
  const { sharedPath, resolveShare } = await new Promise((onOpen) => {
    const shareFile = (path) =>
      new Promise((resolve) => onOpen({ sharedPath: path, resolveShare: resolve }));
    ports.sharing = { retentionMs, shareFile };
    sharingResult = shareOutgoingFile(ports, FILE);
  });
  return {
    async closeSheet() {
      resolveShare();
      await sharingResult;
    },
    async restartAfter(delayMs) {
      const restartTime = Date.now() + delayMs;
      jest.clearAllTimers();
      jest.setSystemTime(restartTime);
      await removeExpiredOutgoingFiles(ports);
    },
    async isReadableAfter(delayMs) {
      jest.advanceTimersByTime(delayMs);
      await Promise.all(removeFile.mock.results.map(({ value }) => value));
      return (await ports.files.getInfo(sharedPath)) !== null;
    },
  };
}

afterEach(() => jest.useRealTimers());

test('without a retention period, the file is removed as the sheet closes', async () => {
  const share = await openShareSheet(0);

  await share.closeSheet();

  expect(await share.isReadableAfter(0)).toBe(false);
});

test('on Android, a mail app can read the file after the sheet has closed', async () => {
  const share = await openShareSheet(ANDROID_RETENTION_MS);

  await share.closeSheet();

  expect(await share.isReadableAfter(5000)).toBe(true);
  expect(await share.isReadableAfter(15 * MINUTE_MS)).toBe(false);
});

test('across a restart, the 15 minutes count from the closing of the sheet', async () => {
  const share = await openShareSheet(ANDROID_RETENTION_MS);
  jest.advanceTimersByTime(20 * MINUTE_MS);
  await share.closeSheet();

  await share.restartAfter(10 * MINUTE_MS);

  expect(await share.isReadableAfter(4 * MINUTE_MS)).toBe(true);
  expect(await share.isReadableAfter(1 * MINUTE_MS)).toBe(false);
});

test('the first start after the 15 minutes removes the file', async () => {
  const share = await openShareSheet(ANDROID_RETENTION_MS);
  await share.closeSheet();

  await share.restartAfter(16 * MINUTE_MS);

  expect(await share.isReadableAfter(0)).toBe(false);
});

test('when the app is killed under the open sheet, the 15 minutes count from the next start', async () => {
  const share = await openShareSheet(ANDROID_RETENTION_MS);

  await share.restartAfter(20 * MINUTE_MS);

  expect(await share.isReadableAfter(14 * MINUTE_MS)).toBe(true);
  expect(await share.isReadableAfter(1 * MINUTE_MS)).toBe(false);
});
