import { waitFor } from '@testing-library/react-native';
import { createPickedFile, encodeBlankPhoto } from '../fixtures/photos';
import { recordSharedFiles } from '../stand-ins/sharing';
import { createTestPorts } from '../stand-ins/test-ports';
import { pressButton, renderApp } from './render-app';

test('a picked photo is read, saved and exported as CSV', async () => {
  const ports = await createTestPorts();
  ports.camera.pickPhotos = async () => [createPickedFile(encodeBlankPhoto(ports.skia))];
  const sharedFiles = recordSharedFiles(ports);
  await renderApp(ports);

  await pressButton('Scan');
  await pressButton('Choose from Photos');
  await pressButton('Done');
  await pressButton('Save');
  await pressButton('Menu');
  await pressButton('Export');
  await pressButton('Export');

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(sharedFiles[0].bytes.toString()).toContain(
    '"2026-03-14","Oak Hardware","Uncategorized","42.50","3.50","USD"',
  );
});
