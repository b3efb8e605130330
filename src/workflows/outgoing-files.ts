import { DIRECTORIES } from '../model/directories';
import { discardFiles } from '../storage/stored-files';
import type { Services } from './services';

type SharingServices = Pick<Services, 'files' | 'sharing' | 'system'>;

/** An empty file beside the shared one, whose name ends with the time at which the sheet closed. */
const CLOSE_MARKER_PREFIX = 'closed-at-';

/** A finished file in the temporary directory, with the name that its recipient will see. */
export interface OutgoingFile {
  path: string;
  name: string;
  mimeType: string;
}

async function removeAfterDelay({ files }: SharingServices, path: string, delayMs: number) {
  if (delayMs <= 0) await discardFiles(files, [path]);
  else setTimeout(() => void discardFiles(files, [path]), delayMs);
}

async function startRetentionPeriod(services: SharingServices, directory: string) {
  const { files, sharing, system } = services;
  if (sharing.retentionMs > 0) {
    const markerPath = `${directory}/${CLOSE_MARKER_PREFIX}${system.getNow().getTime()}`;
    // A failed write is harmless: without the marker, the next start begins the period again.
    await files.writeBytes(markerPath, new Uint8Array()).catch(() => {});
  }
  await removeAfterDelay(services, directory, sharing.retentionMs);
}

/** Opens the share sheet, then removes the file once the receiving app has had time to read it. */
export async function shareOutgoingFile(services: SharingServices, file: OutgoingFile) {
  const { files, sharing, system } = services;
  const directory = `${DIRECTORIES.outgoing}/${system.createId()}`;
  const sharedPath = `${directory}/${file.name}`;
  try {
    await files.moveFile(file.path, sharedPath);
    await sharing.shareFile(sharedPath, file.mimeType);
  } finally {
    await startRetentionPeriod(services, directory);
  }
}

/** Finishes the removals that were pending when the app last stopped. */
export async function removeExpiredOutgoingFiles(services: SharingServices): Promise<void> {
  const { files, sharing, system } = services;
  for (const directoryName of await files.listNames(DIRECTORIES.outgoing)) {
    const directory = `${DIRECTORIES.outgoing}/${directoryName}`;
    const fileNames = await files.listNames(directory);
    const markerName = fileNames.find((name) => name.startsWith(CLOSE_MARKER_PREFIX));
    if (markerName === undefined) {
      // The app stopped while the sheet was open, so the recipient may not have read the file yet.
      await startRetentionPeriod(services, directory);
    } else {
      const closedAtMs = Number(markerName.slice(CLOSE_MARKER_PREFIX.length));
      const elapsedMs = Math.abs(system.getNow().getTime() - closedAtMs);
      await removeAfterDelay(services, directory, sharing.retentionMs - elapsedMs);
    }
  }
}
