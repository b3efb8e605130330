import { rename } from 'node:fs/promises';
import path from 'node:path';
import { listFilesRecursively } from '../../dev/stand-ins/archiver';
import { createPickedFile, encodeBlankPhoto } from '../../test/fixtures/photos';
import { createTestDatabase } from '../../test/stand-ins/database';
import { createTemporaryDirectory } from '../../test/stand-ins/files';
import { createTestPorts } from '../../test/stand-ins/test-ports';
import { deleteReceipts } from './delete-receipts';
import { addPage } from './pages/add-page';
import { startApp } from './start-app';

async function installWithOnePage() {
  const rootDirectory = createTemporaryDirectory();
  const ports = await createTestPorts({}, rootDirectory);
  const photo = createPickedFile(encodeBlankPhoto(ports.skia));
  return { rootDirectory, ports, page: await addPage(await startApp(ports), null, photo) };
}

test("an image is readable and deletable after the app's directory has moved", async () => {
  const { rootDirectory, ports, page } = await installWithOnePage();
  const movedDirectory = path.join(createTemporaryDirectory(), 'moved');
  await rename(rootDirectory, movedDirectory);

  const services = await startApp(
    await createTestPorts({ database: ports.database }, movedDirectory),
  );

  expect(await services.files.readBytes(page.filePath)).toHaveLength(page.bytes);
  await deleteReceipts(services, [page.receiptId]);
  expect(await listFilesRecursively(services.files, '')).toEqual([]);
});

test.each([
  ['missing', undefined, 'is missing'],
  ['damaged', new Uint8Array(4096).fill(7), 'is damaged'],
])('a %s database stops start-up and keeps the images', async (_, fileBytes, expectedMessage) => {
  const { ports, page } = await installWithOnePage();
  const database = await createTestDatabase(fileBytes);

  await expect(startApp({ ...ports, database })).rejects.toThrow(expectedMessage);

  expect(await ports.files.getInfo(page.filePath)).toEqual({ byteCount: page.bytes });
});
