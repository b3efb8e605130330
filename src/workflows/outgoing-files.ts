import { DIRECTORIES } from '../model/directories';
import { discardFiles } from '../storage/stored-files';
import type { Services } from './services';

type SharingServices = Pick<Services, 'files' | 'sharing' | 'system'>;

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

/** Opens the share sheet, then removes the file once the receiving app has had time to read it. */
export async function shareOutgoingFile(services: SharingServices, file: OutgoingFile) {
  const { files, sharing, system } = services;
  const directory = `${DIRECTORIES.outgoing}/${system.getNow().getTime()}_${system.createId()}`;
  const sharedPath = `${directory}/${file.name}`;
  try {
    await files.moveFile(file.path, sharedPath);
    await sharing.shareFile(sharedPath, file.mimeType);
  } finally {
    await removeAfterDelay(services, directory, sharing.retentionMs);
  }
}

/** Finishes the removals that were pending when the app last stopped. */
export async function removeExpiredOutgoingFiles(services: SharingServices): Promise<void> {
  const { files, sharing, system } = services;
  for (const name of await files.listNames(DIRECTORIES.outgoing)) {
    const ageMs = Math.abs(system.getNow().getTime() - Number.parseInt(name, 10));
    await removeAfterDelay(
      services,
      `${DIRECTORIES.outgoing}/${name}`,
      sharing.retentionMs - ageMs,
    );
  }
}
