import sanitizeFileName from 'sanitize-filename';
import truncateUtf8 from 'truncate-utf8-bytes';
import type { Attachment } from '../../model/attachment';
import { DIRECTORIES } from '../../model/directories';
import { UserFacingError } from '../../model/errors';
import type { Receipt } from '../../model/receipt';
import { shareOutgoingFile } from '../outgoing-files';
import { discardFilesOnFailure } from '../pages/page-files';
import type { Services } from '../services';

const MAX_STEM_BYTES = 100;

function createFileName({ date, store }: Receipt): string {
  const stem = ['receipt', date, store].filter(Boolean).join('_');
  return sanitizeFileName(`${truncateUtf8(stem, MAX_STEM_BYTES)}.pdf`);
}

/** Hands a copy of the original PDF to the share sheet, from which a viewer can open it. */
export async function openAttachment(
  services: Services,
  receipt: Receipt,
  attachment: Attachment,
): Promise<void> {
  const { files, system } = services;
  if (!(await files.getInfo(attachment.filePath))) {
    throw new UserFacingError('The original PDF is missing.');
  }
  const path = `${DIRECTORIES.temporary}/${system.createId()}.pdf`;
  await discardFilesOnFailure(files, [path], async () => {
    await files.copyFromUri(files.getUri(attachment.filePath), path);
    const name = createFileName(receipt);
    await shareOutgoingFile(services, { path, name, mimeType: 'application/pdf' });
  });
}
