import { processInBatches, type ReportProgress } from '../../model/progress';
import {
  createExportFilter,
  type ExportContents,
  type ExportSelection,
} from '../../model/export-request';
import type { ExportRow } from '../../model/export-row';
import { listExportIds, listExportRows } from '../../storage/export-rows';
import type { Db } from '../../storage/schema';
import { getTotals, listCategoryTotals } from '../../storage/totals';
import { runInTransaction } from '../../storage/transaction';

/** The transaction keeps rows and totals in agreement while an import fills drafts. */
export function loadExportContents(
  db: Db,
  selection: ExportSelection,
  reportProgress: ReportProgress,
): Promise<ExportContents> {
  const filter = createExportFilter(selection);
  return runInTransaction(db, async (transaction) => {
    const rows: ExportRow[] = [];
    await processInBatches(
      await listExportIds(transaction, filter),
      reportProgress,
      async (ids) => {
        rows.push(...(await listExportRows(transaction, ids)));
      },
    );
    return {
      ...selection,
      rows,
      totals: await getTotals(transaction, filter),
      categoryTotals: await listCategoryTotals(transaction, filter),
    };
  });
}
