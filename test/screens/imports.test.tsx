import { act, screen, waitFor } from '@testing-library/react-native';
import { createPickedFile, encodeBlankPhoto } from '../fixtures/photos';
import { encodeFakePdf } from '../stand-ins/pdf-converter';
import { createTestPorts } from '../stand-ins/test-ports';
import { recordWakeLocks } from '../stand-ins/wake-locks';
import { pressButton, renderApp } from './render-app';

test('the camera keeps shooting until it is cancelled, one receipt for each photo', async () => {
  const ports = await createTestPorts();
  await renderApp(ports);
  await pressButton('Scan');
  await pressButton('Several receipts');

  const photos = [1, 2].map(() => createPickedFile(encodeBlankPhoto(ports.skia)));
  ports.camera.takePhoto = async () => photos.shift() ?? null;
  await pressButton('Take photos');

  await waitFor(() => expect(screen.getAllByText('Oak Hardware')).toHaveLength(2));
});

test('a PDF shared by another app opens in Review', async () => {
  const subscribe = jest.fn(() => () => {});
  await renderApp(await createTestPorts({ incomingFiles: { subscribe } }));
  const [receiveFiles] = subscribe.mock.lastCall;

  const pdf = encodeFakePdf([['Larch Hosting', '03/14/2026', 'TOTAL 19.00']]);
  act(() => receiveFiles([createPickedFile(pdf, 'invoice.pdf')]));

  expect(await screen.findByDisplayValue('19.00')).toBeOnTheScreen();
});

test('the screen stays on until the last file of a batch is read', async () => {
  const subscribe = jest.fn(() => () => {});
  const ports = await createTestPorts({ incomingFiles: { subscribe } });
  const wakeLocks = recordWakeLocks(ports);
  const lockCountsDuringOcr = [];
  const { recognize } = ports.textRecognizer;
  ports.textRecognizer.recognize = (imageUri) => {
    lockCountsDuringOcr.push(wakeLocks.size);
    return recognize(imageUri);
  };
  await renderApp(ports);
  const [receiveFiles] = subscribe.mock.lastCall;

  act(() => receiveFiles([1, 2].map(() => createPickedFile(encodeBlankPhoto(ports.skia)))));

  await waitFor(() => expect(lockCountsDuringOcr).toEqual([1, 1]));
  await waitFor(() => expect(wakeLocks.size).toBe(0));
});
