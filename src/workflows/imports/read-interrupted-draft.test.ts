import { startImportApp } from '../../../test/fixtures/import-app';
import { createPickedFile, encodeBlankPhoto } from '../../../test/fixtures/photos';
import { createTestPorts } from '../../../test/stand-ins/test-ports';
import { StorageFullError } from '../../model/errors';
import { addPage } from '../pages/add-page';

test('a reading that fails for lack of space is repeated at the next start', async () => {
  const ports = await createTestPorts();
  const firstRun = await startImportApp(ports);
  await addPage(firstRun.services, null, createPickedFile(encodeBlankPhoto(ports.skia)));
  jest.spyOn(ports.files, 'writeBytes').mockRejectedValueOnce(new StorageFullError());
  await firstRun.queue.start();
  expect(firstRun.queue.getState().stopMessage).toBe('Not enough storage');

  const secondRun = await startImportApp(ports);
  await secondRun.queue.start();

  expect(await secondRun.listReceipts()).toMatchObject([{ totalMinor: 4250 }]);
});
