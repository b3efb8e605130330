import { encodeCsv } from '../../export/csv';
import { getExportFileName } from '../../export/file-names';
import type { DayRange } from '../../model/day';
import { DIRECTORIES } from '../../model/directories';
import { listExportRows } from '../../storage/export-rows';
import { getSettings } from '../../storage/settings';
import { shareOutgoingFile } from '../outgoing-files';
import type { Services } from '../services';

export async function exportCsv(services: Services, range: DayRange): Promise<void> {
  const { db, files, system } = services;
  const rows = await listExportRows(db, { range, status: 'reviewed' });
  const path = `${DIRECTORIES.temporary}/${system.createId()}`;
  await files.writeBytes(path, encodeCsv(rows, (await getSettings(db)).csvSeparator));
  const name = getExportFileName(range, 'csv');
  await shareOutgoingFile(services, { path, name, mimeType: 'text/csv' });
}
