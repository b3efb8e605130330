import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { PermissionDeniedError } from '../../src/model/errors';
import { createPickedFile, encodeBlankPhoto } from '../fixtures/photos';
import { createTestPorts } from '../stand-ins/test-ports';
import { createFixedText } from '../stand-ins/text-recognizer';
import { pressButton, renderApp } from './render-app';

let ports;

function pickPhoto() {
  return createPickedFile(encodeBlankPhoto(ports.skia));
}

beforeEach(async () => {
  ports = await createTestPorts();
  ports.camera.takePhoto = async () => pickPhoto();
  await renderApp(ports);
});

test('a shot is adjusted and then reviewed', async () => {
  await pressButton('Scan');
  await pressButton('Adjust');
  const layout = { width: 348, height: 448 };
  fireEvent(await screen.findByTestId('crop-viewport'), 'layout', { nativeEvent: { layout } });
  await pressButton('Move right');
  await userEvent.press(screen.getByRole('radio', { name: 'Bottom left corner' }));
  await pressButton('Move right');
  await pressButton('Apply');
  await pressButton('Done');

  expect(await screen.findByDisplayValue('42.50')).toBeOnTheScreen();
  const pageSizes = await ports.database.execute('SELECT width, height FROM receiptImages');
  expect(pageSizes).toEqual([{ width: 296, height: 400 }]);
});

test('a rescanned value is saved once it is accepted', async () => {
  await pressButton('Scan');
  await pressButton('Done');
  await pressButton('Save');
  ports.textRecognizer.recognize = async () => createFixedText(['Oak Hardware', 'TOTAL 18.99']);

  await pressButton(/^Oak Hardware/);
  await pressButton('Rescan text');
  await pressButton('Use new');

  expect(await screen.findByText('$18.99')).toBeOnTheScreen();
});

test('a camera that never answers does not block the library', async () => {
  ports.camera.takePhoto = () => new Promise(() => {});
  ports.camera.pickPhotos = async () => [pickPhoto()];

  await pressButton('Scan');
  await pressButton('Choose from Photos');
  await pressButton('Done');

  expect(await screen.findByDisplayValue('42.50')).toBeOnTheScreen();
});

test('a denied photo library is explained, with a way to Settings', async () => {
  ports.camera.takePhoto = async () => null;
  ports.camera.pickPhotos = () => Promise.reject(new PermissionDeniedError('photos'));
  const openSettings = jest.spyOn(ports.camera, 'openSettings');

  await pressButton('Scan');
  await pressButton('Choose from Photos');
  await pressButton('Open Settings');

  expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalledTimes(1);
});
