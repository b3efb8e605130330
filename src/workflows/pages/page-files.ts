import { bytesToHex } from '@noble/hashes/utils.js';
import { DIRECTORIES } from '../../model/directories';
import type { PageFiles } from '../../model/receipt-image';
import { inspectPhoto } from '../../scan/image/inspect-photo';
import { renderPage } from '../../scan/image/render-page';
import { discardFiles } from '../../storage/stored-files';
import type { Services } from '../services';

const DECODED_MAX_SIDE = 4000;

/** Validates the photo at `originalPath` and writes its page and thumbnail files. */
export async function createPageFiles(
  services: Pick<Services, 'files' | 'photoConverter' | 'skia' | 'system'>,
  originalPath: string,
): Promise<PageFiles> {
  const { files, photoConverter, skia, system } = services;
  const sourceBytes = await files.readBytes(originalPath);
  const header = inspectPhoto(sourceBytes);
  const photoBytes =
    header.isSkiaFormat && Math.max(header.width, header.height) <= DECODED_MAX_SIDE
      ? sourceBytes
      : await photoConverter.convertToJpeg(files.getUri(originalPath), DECODED_MAX_SIDE);
  const { jpeg, thumbnailJpeg, width, height } = renderPage(skia, photoBytes);

  const fileName = `${system.createId()}.jpg`;
  const filePath = `${DIRECTORIES.images}/${fileName}`;
  const thumbnailPath = `${DIRECTORIES.thumbnails}/${fileName}`;
  try {
    await files.writeBytes(filePath, jpeg);
    await files.writeBytes(thumbnailPath, thumbnailJpeg);
  } catch (error) {
    await discardFiles(files, [filePath, thumbnailPath]);
    throw error;
  }
  const sourceHash = bytesToHex(await system.computeSha256(sourceBytes));
  const bytes = jpeg.length;
  return { filePath, thumbnailPath, width, height, bytes, originalPath, crop: null, sourceHash };
}
