import { Paths } from 'expo-file-system';
import { listContents, subscribe, zip } from 'react-native-zip-archive';
import { createNativeError } from '../../test/fixtures/native-error';
import { StorageFullError } from '../model/errors';
import { archiver } from './archiver';
import { files } from './files';

jest.mock('react-native-zip-archive');

const documentPath = new URL(Paths.document.uri).pathname;

beforeEach(() => {
  zip.mockReset();
  subscribe.mockReset().mockReturnValue({ remove() {} });
});

test('zip passes decoded paths, the array form and no compression', async () => {
  await archiver.zip('Büro 1', 'out/Büro 1.zip');
  expect(zip).toHaveBeenCalledWith([`${documentPath}Büro 1`], `${documentPath}out/Büro 1.zip`, {
    compressionLevel: 0,
  });
});

test('zip removes an existing archive first', async () => {
  await files.writeBytes('stale.zip', new Uint8Array(1));
  await archiver.zip('staged', 'stale.zip');
  expect(await files.getInfo('stale.zip')).toBeNull();
});

test('progress events reach onProgress', async () => {
  const onProgress = jest.fn();
  zip.mockImplementation(async () => subscribe.mock.calls[0][0]({ progress: 0.5, filePath: '' }));
  await archiver.zip('staged', 'out.zip', { onProgress });
  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('a full disk becomes StorageFullError', async () => {
  zip.mockRejectedValue(createNativeError('ERR_ZIP', 'write failed: ENOSPC'));
  await expect(archiver.zip('staged', 'out.zip')).rejects.toThrow(StorageFullError);
});

test('entries are listed with their uncompressed size', async () => {
  listContents.mockResolvedValue([
    { path: 'a.jpg', size: 9, compressedSize: 4, isDirectory: false, isEncrypted: false },
  ]);
  expect(await archiver.listEntries('out.zip')).toEqual([
    { name: 'a.jpg', byteCount: 9, isDirectory: false },
  ]);
});
