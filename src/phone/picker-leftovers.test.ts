import { Directory, File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { removePickerLeftovers } from './picker-leftovers';

const CACHE_URI = 'file:///data/user/10/app.id/cache/';
const EXTERNAL_URI = 'file:///storage/emulated/10/Android/data/app.id/';

function createFile(uri) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

jest.spyOn(Paths, 'cache', 'get').mockReturnValue(new Directory(CACHE_URI));

test.each([
  `${CACHE_URI}DocumentPicker/1.pdf`,
  `${CACHE_URI}ImageManipulator/1.jpg`,
  `${CACHE_URI}Print/1.pdf`,
  ...Platform.select({
    android: [
      `${CACHE_URI}react-native-image-crop-picker/1.jpg`,
      `${EXTERNAL_URI}files/Pictures/image-1.jpg`,
      `${EXTERNAL_URI}cache/temp/1.jpg`,
    ],
    ios: [`${Paths.document.uri}Inbox/1.pdf`],
  }),
])('%s is removed', async (uri) => {
  const file = createFile(uri);
  await removePickerLeftovers();
  expect(file.exists).toBe(false);
});

test('the file that launched the app is kept', async () => {
  const file = createFile(`${Paths.document.uri}Inbox/My%20invoice.pdf`);
  Linking.getInitialURL.mockResolvedValueOnce(file.uri);
  await removePickerLeftovers();
  expect(file.exists).toBe(true);
});

test("only iOS calls the picker's clean, which asks for a permission on older Android", async () => {
  ImagePicker.clean.mockClear();
  await removePickerLeftovers();
  expect(ImagePicker.clean).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});
