import type { ReportProgress } from '../../model/progress';
import { hasImages, type ExportFormat } from '../../model/export-request';
import type { ExportRow } from '../../model/export-row';
import type { Files } from '../../ports/files';

function listRequiredPaths(format: ExportFormat, { images, attachmentPath }: ExportRow): string[] {
  const imagePaths = images.map(({ filePath }) => filePath);
  return format === 'zip' && attachmentPath ? [...imagePaths, attachmentPath] : imagePaths;
}

/** Finds the stored files that `format` includes but that are absent or empty. */
export async function findMissingFiles(
  files: Files,
  format: ExportFormat,
  rows: ExportRow[],
  reportProgress: ReportProgress,
) {
  const missingPaths = new Set<string>();
  const incompleteReceiptIds = new Set<string>();
  if (hasImages(format)) {
    for (const [rowIndex, row] of rows.entries()) {
      await reportProgress(rowIndex / rows.length);
      for (const path of listRequiredPaths(format, row)) {
        if ((await files.getInfo(path))?.byteCount) continue;
        missingPaths.add(path);
        incompleteReceiptIds.add(row.id);
      }
    }
  }
  return { missingPaths, incompleteReceiptIds: [...incompleteReceiptIds] };
}
