import type { BackupDirectory } from './backup-directory';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  MANIFEST_CHECKSUM_PATH,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  type Manifest,
} from './backup-format';
import { InvalidBackupError } from './invalid-backup-error';

const README_TEXT = `This is a backup made by the Receipts app.
To restore it, open Settings in the app and choose Restore.

You can also read it without the app:

images/        Each page as a JPEG, named DATE_NUMBER_PAGE.jpg
attachments/   Imported PDFs, unchanged
receipts/      Store, date, amounts and notes as JSON, one receipt a line.
               Amounts are in the currency's smallest unit: 1234 USD is $12.34.
manifest.json  The format's version, your categories and your settings

Restore compares each file with its SHA-256 checksum, so don't edit them.
`;

export async function writeManifest(
  directory: BackupDirectory,
  content: Omit<Manifest, 'format' | 'version'>,
): Promise<void> {
  const manifest = manifestSchema.parse({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    ...content,
  });
  const { sha256 } = await directory.writeText(MANIFEST_PATH, JSON.stringify(manifest, null, 2));
  await directory.writeText(MANIFEST_CHECKSUM_PATH, `${sha256}  ${MANIFEST_PATH}\n`);
  await directory.writeText('README.txt', README_TEXT);
}

export async function readManifest(directory: BackupDirectory): Promise<Manifest> {
  const [sha256 = ''] = (await directory.readText(MANIFEST_CHECKSUM_PATH)).split(' ');
  const file = { path: MANIFEST_PATH, sha256 };
  const { version } = await directory.readVerifiedJson(file, manifestHeaderSchema);
  if (version > FORMAT_VERSION) throw new InvalidBackupError('newer');
  return directory.readVerifiedJson(file, manifestSchema);
}
