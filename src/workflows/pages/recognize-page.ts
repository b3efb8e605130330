import { imageSize } from 'image-size';
import { DIRECTORIES } from '../../model/directories';
import type { PageFiles } from '../../model/receipt-image';
import { renderPage, rotateOcrCopy, type EncodedImage } from '../../scan/image/render-page';
import { findUprightText } from '../../scan/orientation/find-upright-text';
import { recognizeText } from '../../scan/recognize-text';
import { discardFiles } from '../../storage/stored-files';
import type { Services } from '../services';
import { loadOriginal } from './originals';
import { getOcrCopyPath } from './page-files';

async function recognizeImage({ files, system, textRecognizer }: Services, image: EncodedImage) {
  const path = `${DIRECTORIES.temporary}/${system.createId()}.jpg`;
  try {
    await files.writeBytes(path, image.jpeg);
    return await recognizeText(textRecognizer, files.getUri(path), image);
  } finally {
    await discardFiles(files, [path]);
  }
}

export function recognizeUpright(services: Services, ocrCopy: EncodedImage) {
  return findUprightText((quarterTurns) =>
    recognizeImage(services, rotateOcrCopy(services.skia, ocrCopy, quarterTurns)),
  );
}

async function readEncodedImage({ files }: Services, path: string): Promise<EncodedImage | null> {
  if (!(await files.getInfo(path))) return null;
  const jpeg = await files.readBytes(path);
  const { width, height } = imageSize(jpeg);
  return { jpeg, width, height };
}

/** The sharpest available version of `page`, or null when its file is missing. */
export async function loadOcrCopy(
  services: Services,
  page: PageFiles,
): Promise<EncodedImage | null> {
  const cachedCopy = await readEncodedImage(services, getOcrCopyPath(page.filePath));
  if (cachedCopy) return cachedCopy;
  if (page.originalPath === null || page.crop === null) {
    return readEncodedImage(services, page.filePath);
  }
  const { photoBytes } = await loadOriginal(services, page.originalPath);
  return renderPage(services.skia, photoBytes, page.crop).ocrCopy;
}
