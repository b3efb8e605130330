import { getLocalDay } from '../model/day';
import { DIRECTORIES } from '../model/directories';
import { UserFacingError } from '../model/errors';
import type { Ports } from '../ports/ports';
import { discardFiles } from '../storage/stored-files';
import { shareOutgoingFile } from './outgoing-files';

/** Originals stay out: they can hold the photo's location. */
const SHARED_DIRECTORIES = [DIRECTORIES.images, DIRECTORIES.attachments];

async function listSharedPaths({ files }: Ports): Promise<string[]> {
  const pathsByDirectory = await Promise.all(
    SHARED_DIRECTORIES.map(async (directory) =>
      (await files.listNames(directory)).map((name) => `${directory}/${name}`),
    ),
  );
  return pathsByDirectory.flat();
}

/** Shares a ZIP of every stored page and imported PDF, without using the database. */
export async function shareStoredImages(ports: Ports): Promise<void> {
  const { archiver, files, system } = ports;
  const paths = await listSharedPaths(ports);
  if (paths.length === 0) throw new UserFacingError('There are no images to save');

  const workDirectory = `${DIRECTORIES.temporary}/${system.createId()}`;
  const contentDirectory = `${workDirectory}/content`;
  const archivePath = `${workDirectory}/images.zip`;
  try {
    for (const path of paths) {
      await files.copyFromUri(files.getUri(path), `${contentDirectory}/${path}`);
    }
    await archiver.zip(contentDirectory, archivePath);
    const name = `receipt-images_${getLocalDay(system.getNow())}.zip`;
    await shareOutgoingFile(ports, { path: archivePath, name, mimeType: 'application/zip' });
  } finally {
    await discardFiles(files, [workDirectory]);
  }
}
