import type { ExportRow } from '../../model/export-row';
import { processInBatches, type ReportProgress } from '../../model/progress';
import { createRow, fitColumns, joinBlocks, paginateBlocks, type Block } from './blocks';
import { formatFields } from './format-fields';
import { getContentSize, type ReportOptions, type ReportPage } from './page-layout';

/** One line for each receipt. Its number is also on the receipt's own page. */
export async function createTablePages(
  rows: ExportRow[],
  options: ReportOptions,
  reportProgress: ReportProgress,
): Promise<ReportPage[]> {
  const { width, height } = getContentSize(options.paperSize);
  const columns = fitColumns(width, [
    { width: 40 },
    { width: 74 },
    { width: null },
    { width: 116 },
    { width: 112, isNumeric: true },
    { width: 104, isNumeric: true },
  ]);
  const heading = joinBlocks([
    createRow('heading', [{ width }], ['All receipts']),
    createRow('cell', columns, ['No.', 'Date', 'Store', 'Category', 'Total', 'Tax'], 'header'),
  ]);
  const blocks: Block[] = [];
  await processInBatches(rows, reportProgress, (batch) => {
    for (const row of batch) {
      const { date, store, total, tax } = formatFields(row, options);
      const storeCell = row.status === 'draft' ? `${store} (draft)` : store;
      const texts = [String(blocks.length + 1), date, storeCell, row.categoryName, total, tax];
      blocks.push({ ...createRow('cell', columns, texts), heading });
    }
  });
  return paginateBlocks(blocks, height);
}
