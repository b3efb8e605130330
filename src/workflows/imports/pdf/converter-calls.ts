import { UserFacingError } from '../../../model/errors';
import type { PdfConverter } from '../../../ports/pdf-converter';

const MAX_PDF_PAGE_COUNT = 200;
const TIMEOUT_SECONDS = 30;
const DAMAGED_MESSAGE = 'This PDF is incomplete or damaged.';

export class EmptyPdfError extends UserFacingError {
  constructor() {
    super('This PDF is empty.');
  }
}

/** Waits for a call to `pdfConverter`, and terminates the converter if the call fails or hangs. */
export async function awaitConverter<Result>(
  pdfConverter: PdfConverter,
  call: Promise<Result>,
): Promise<Result> {
  let interval: ReturnType<typeof setInterval> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    // Counting ticks leaves out the time during which the system suspends the app.
    let elapsedSeconds = 0;
    interval = setInterval(() => {
      elapsedSeconds += 1;
      if (elapsedSeconds >= TIMEOUT_SECONDS) {
        reject(new UserFacingError('This PDF took too long to open.'));
      }
    }, 1000);
  });
  try {
    return await Promise.race([call, timeout]);
  } catch (cause) {
    pdfConverter.terminate();
    throw cause instanceof UserFacingError
      ? cause
      : new UserFacingError(DAMAGED_MESSAGE, { cause });
  } finally {
    clearInterval(interval);
  }
}

/** Returns the page count. Throws a `UserFacingError` that names why the PDF can't be imported. */
export async function openPdf(pdfConverter: PdfConverter, path: string): Promise<number> {
  const result = await awaitConverter(pdfConverter, pdfConverter.openDocument(path));
  if (result.status === 'password-protected') {
    throw new UserFacingError('This PDF is password-protected. Add a copy without the password.');
  }
  if (result.status === 'damaged') throw new UserFacingError(DAMAGED_MESSAGE);
  if (result.pageCount === 0) throw new EmptyPdfError();
  if (result.pageCount > MAX_PDF_PAGE_COUNT) {
    throw new UserFacingError(`This PDF has more than ${MAX_PDF_PAGE_COUNT} pages.`);
  }
  return result.pageCount;
}
