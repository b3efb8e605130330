import { File, Paths } from 'expo-file-system';
import { createNativeError } from '../../test/fixtures/native-error';
import { StorageFullError } from '../model/errors';
import { files } from './files';

// jest-expo runs these on the in-memory native module that expo-file-system ships.
const BYTES = new Uint8Array([1, 2, 3]);

afterEach(() => jest.restoreAllMocks());

function failWritesWith(message) {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw createNativeError('ERR_UNEXPECTED', message);
  });
}

test('a write creates missing directories and replaces an existing file', async () => {
  await files.writeBytes('a/b/file.bin', new Uint8Array(10));
  await files.writeBytes('a/b/file.bin', BYTES);
  expect(await files.readBytes('a/b/file.bin')).toEqual(BYTES);
});

test('a writer appends its chunks to a new file', async () => {
  const writer = await files.openWriter('streamed/file.bin');
  await writer.write(BYTES);
  await writer.write(BYTES);
  await writer.close();
  expect(await files.getInfo('streamed/file.bin')).toEqual({ byteCount: 6 });
});

test('a move leaves the file only at its target', async () => {
  await files.writeBytes('source/file.bin', BYTES);
  await files.moveFile('source/file.bin', 'cache/target/Bäckerei 1.bin');
  expect(await files.listNames('source')).toEqual([]);
  expect(await files.listNames('cache/target')).toEqual(['Bäckerei 1.bin']);
});

test('removing a directory removes its files', async () => {
  await files.writeBytes('removed/file.bin', BYTES);
  await files.remove('removed');
  expect(await files.getInfo('removed/file.bin')).toBeNull();
});

test('removing a missing path is not an error', async () => {
  await expect(files.remove('missing/file.bin')).resolves.toBeUndefined();
});

test('a cache path maps to the cache directory, with every reserved character encoded', () => {
  expect(new File(files.getUri('cache/A [1] ^ 5% #2.jpg')).uri).toBe(
    `${Paths.cache.uri}A%20%5B1%5D%20%5E%205%25%20%232.jpg`,
  );
});

test("Android's ENOSPC message becomes StorageFullError", async () => {
  failWritesWith('java.io.IOException: write failed: ENOSPC (No space left on device)');
  await expect(files.writeBytes('file.bin', BYTES)).rejects.toThrow(StorageFullError);
});

test('a localised failure with little free space becomes StorageFullError', async () => {
  failWritesWith('Die Datei konnte nicht gesichert werden.');
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);
  await expect(files.writeBytes('file.bin', BYTES)).rejects.toThrow(StorageFullError);
});

test('a failure with unknown free space keeps its own error', async () => {
  failWritesWith('Permission denied');
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(null);
  await expect(files.writeBytes('file.bin', BYTES)).rejects.toThrow('Permission denied');
});
