import type { PageText } from '../../model/recognized-text';
import { renderRotatedPage, type RenderedPage } from '../../scan/image/render-page';
import type { Services } from '../services';
import { renderOriginal, writePageFiles } from './page-files';
import type { PreparedPage } from './page-rows';
import { recognizeUpright } from './recognize-page';

async function readRenderedPage(services: Services, page: RenderedPage) {
  const { quarterTurns, pageText } = await recognizeUpright(services, page.ocrCopy);
  const { storedCopy, thumbnail } =
    quarterTurns === 0
      ? page
      : await renderRotatedPage(services.skia, page.ocrCopy.jpeg, quarterTurns);
  return { storedCopy, thumbnail, crop: { ...page.crop, quarterTurns }, pageText };
}

/** Crops and reads the photo at `originalPath`, and writes its upright page. Changes no row. */
export async function preparePhotoPage(
  services: Services,
  originalPath: string,
): Promise<PreparedPage> {
  const page = await renderOriginal(services, originalPath);
  const uprightPage = await readRenderedPage(services, page);
  const pageFiles = await writePageFiles(services, { ...page, ...uprightPage, ocrCopy: null });
  return { pageFiles, pageText: uprightPage.pageText };
}

/** Writes a document's rendered page uncropped, and reads it unless `textLayer` is given. */
export async function prepareDocumentPage(
  services: Services,
  imageBytes: Uint8Array,
  textLayer: PageText | null,
): Promise<PreparedPage> {
  const page = await renderRotatedPage(services.skia, imageBytes, 0);
  const { storedCopy, thumbnail, pageText } = textLayer
    ? { ...page, pageText: textLayer }
    : await readRenderedPage(services, page);
  const pageFiles = await writePageFiles(services, {
    storedCopy,
    thumbnail,
    ocrCopy: null,
    originalPath: null,
    crop: null,
    sourceHash: null,
  });
  return { pageFiles, pageText };
}
