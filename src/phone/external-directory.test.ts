import { Directory, File } from 'expo-file-system';
import { createNativeError } from '../../test/fixtures/native-error';
import { pickExternalDirectory } from './external-directory';
import { files } from './files';

beforeEach(async () => {
  jest.restoreAllMocks();
  await files.remove('chosen');
  await files.writeBytes('chosen/receipts.csv', new Uint8Array([1]));
  await files.writeBytes('cache/built', new Uint8Array([2, 2]));
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockResolvedValue(new Directory(files.getUri('chosen')));
});

test('a cancelled picker gives null', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(createNativeError('ERR_PICKER_CANCELLED'));
  expect(await pickExternalDirectory()).toBeNull();
});

test('a name that is taken gets a number', async () => {
  await (await pickExternalDirectory()).saveFile('cache/built', 'receipts.csv');
  expect(await files.readBytes('chosen/receipts.csv')).toEqual(new Uint8Array([1]));
  expect(await files.readBytes('chosen/receipts-2.csv')).toEqual(new Uint8Array([2, 2]));
});

test('the source stays at its path', async () => {
  await (await pickExternalDirectory()).saveFile('cache/built', 'backup.zip');
  expect(await files.getInfo('cache/built')).toEqual({ byteCount: 2 });
});

test('an incomplete copy is rejected and removed', async () => {
  jest
    .spyOn(File.prototype, 'copy')
    .mockImplementation(() => files.writeBytes('chosen/backup.zip', new Uint8Array([2])));
  const directory = await pickExternalDirectory();
  await expect(directory.saveFile('cache/built', 'backup.zip')).rejects.toThrow('2 bytes');
  expect(await files.listNames('chosen')).toEqual(['receipts.csv']);
});
