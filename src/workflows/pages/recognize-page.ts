import { imageSize } from 'image-size';
import { DIRECTORIES } from '../../model/directories';
import { rotateSize } from '../../model/geometry';
import type { PageFiles } from '../../model/receipt-image';
import type { RecognizedText } from '../../model/recognized-text';
import type { TextRecognizer } from '../../ports/text-recognizer';
import { renderPage, rotateOcrCopy, type EncodedImage } from '../../scan/image/render-page';
import { findUprightText, type UprightText } from '../../scan/orientation/find-upright-text';
import { recognizeText } from '../../scan/recognize-text';
import { discardFiles } from '../../storage/stored-files';
import type { Services } from '../services';
import { loadOriginal } from './originals';
import { getOcrCopyPath } from './page-files';

/** Remembers each image's text in the default script, so that asking again costs no OCR run. */
function cacheDefaultScript(textRecognizer: TextRecognizer): TextRecognizer {
  const textsByUri = new Map<string, Promise<RecognizedText>>();
  return {
    optionalScripts: textRecognizer.optionalScripts,
    recognize(imageUri, script) {
      if (script) return textRecognizer.recognize(imageUri, script);
      const text = textsByUri.get(imageUri) ?? textRecognizer.recognize(imageUri);
      textsByUri.set(imageUri, text);
      return text;
    },
  };
}

/** Finds the upright rotation in the default script, and tries other scripts on that one only. */
export async function recognizeUpright(
  { files, skia, system, textRecognizer }: Services,
  ocrCopy: EncodedImage,
): Promise<UprightText> {
  const recognizer = cacheDefaultScript(textRecognizer);
  const directoryPath = `${DIRECTORIES.temporary}/${system.createId()}`;
  const getImagePath = (quarterTurns: number) => `${directoryPath}/${quarterTurns}.jpg`;

  function recognizeRotation(rotationRecognizer: TextRecognizer, quarterTurns: number) {
    const imageUri = files.getUri(getImagePath(quarterTurns));
    return recognizeText(rotationRecognizer, imageUri, rotateSize(ocrCopy, quarterTurns));
  }

  async function probeRotation(quarterTurns: number) {
    const { jpeg } = await rotateOcrCopy(skia, ocrCopy, quarterTurns);
    await files.writeBytes(getImagePath(quarterTurns), jpeg);
    return recognizeRotation({ ...recognizer, optionalScripts: [] }, quarterTurns);
  }

  try {
    const { quarterTurns } = await findUprightText(probeRotation);
    return { quarterTurns, pageText: await recognizeRotation(recognizer, quarterTurns) };
  } finally {
    await discardFiles(files, [directoryPath]);
  }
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
  return (await renderPage(services.skia, photoBytes, page.crop)).ocrCopy;
}
