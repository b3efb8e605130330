import type { JobOptions } from '../../model/progress';
import { DIRECTORIES } from '../../model/directories';
import type { ExportRequest } from '../../model/export-request';
import type { ExternalDirectory } from '../../ports/sharing';
import { discardFiles } from '../../storage/stored-files';
import { shareOutgoingFile } from '../outgoing-files';
import type { Services } from '../services';
import { buildExport, type BuiltExport } from './build-export';

interface ExportOptions extends JobOptions {
  /** Receives the file instead of the share sheet. */
  outputDirectory?: ExternalDirectory;
  /** Called when the file is complete, before it is shared or saved. */
  onBuilt?: (file: BuiltExport) => void;
}

/** Builds an export and shares or saves it. No outcome leaves a temporary file behind. */
export async function exportReceipts(
  services: Services,
  request: ExportRequest,
  options: ExportOptions = {},
): Promise<BuiltExport> {
  const path = `${DIRECTORIES.temporary}/${services.system.createId()}`;
  try {
    const file = await buildExport(services, request, path, options);
    options.onBuilt?.(file);
    if (options.outputDirectory) await options.outputDirectory.saveFile(path, file.name);
    else await shareOutgoingFile(services, file);
    return file;
  } finally {
    await discardFiles(services.files, [path]);
  }
}
