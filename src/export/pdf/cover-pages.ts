import { formatDay } from '../../model/day';
import type { ExportContents } from '../../model/export-request';
import { formatCount } from '../../model/format-count';
import { formatMoney } from '../../model/money';
import type { CurrencyTotal } from '../../model/totals';
import {
  createRow,
  createSpacer,
  fitColumns,
  joinBlocks,
  paginateBlocks,
  type Block,
} from './blocks';
import { getContentSize, type ReportOptions, type ReportPage } from './page-layout';

export const SLIP_PADDING = 20;
const TOOTH_COUNT = 50;
const TOOTH_HEIGHT = 7;

function createTotalColumns(rowWidth: number) {
  return fitColumns(rowWidth, [
    { width: null },
    { width: 70, isNumeric: true },
    { width: 220, isNumeric: true },
    { width: 190, isNumeric: true },
  ]);
}

function formatTotalCells(total: CurrencyTotal, locale: string): string[] {
  return [
    String(total.receiptCount),
    formatMoney(total.totalMinor, total.currency, locale),
    formatMoney(total.taxMinor, total.currency, locale),
  ];
}

function createTornEdge(width: number): Block {
  const points = Array.from({ length: 2 * TOOTH_COUNT + 1 }, (_, index) => {
    const x = 0.5 + (index * (width - 1)) / (2 * TOOTH_COUNT);
    return `${x.toFixed(1)},${(index % 2) * TOOTH_HEIGHT}`;
  });
  const height = TOOTH_HEIGHT + 1;
  return {
    html: `<svg width="${width}" height="${height}"><polyline points="${points.join(' ')}"/></svg>`,
    height,
  };
}

function describeSelection({ totals, categoryIds }: ExportContents): string {
  const drafts =
    totals.draftCount > 0 ? `, including ${formatCount(totals.draftCount, 'draft')}` : '';
  const categories = categoryIds ? 'selected categories only' : 'all categories';
  return `${formatCount(totals.receiptCount, 'receipt')}${drafts} · ${categories}`;
}

function createSlipBlocks({ totals }: ExportContents, width: number, locale: string): Block[] {
  const columns = createTotalColumns(width - 2 * SLIP_PADDING);
  const heading = joinBlocks([
    createSpacer(8, 'slip top'),
    createRow('label', columns, ['Currency', 'Receipts', 'Total', 'Tax'], 'slip'),
  ]);
  const rows = totals.currencies.map((total) => ({
    ...createRow('sum', columns, [total.currency, ...formatTotalCells(total, locale)], 'slip'),
    heading,
  }));
  return [...rows, joinBlocks([createSpacer(10, 'slip'), createTornEdge(width)])];
}

function createCategoryBlocks(contents: ExportContents, width: number, locale: string): Block[] {
  const columns = createTotalColumns(width - 2 * SLIP_PADDING);
  return contents.totals.currencies.flatMap(({ currency }) => {
    const labels = [`${currency} by category`, 'Receipts', 'Total', 'Tax'];
    const heading = joinBlocks([
      createSpacer(24),
      createRow('cell', columns, labels, 'inset header'),
    ]);
    return contents.categoryTotals
      .filter((total) => total.currency === currency)
      .map((total) => [total.categoryName, ...formatTotalCells(total, locale)])
      .map((texts) => ({ ...createRow('cell', columns, texts, 'inset'), heading }));
  });
}

/** The range, the totals per currency and the totals by category. Usually one page. */
export function createCoverPages(contents: ExportContents, options: ReportOptions): ReportPage[] {
  const { paperSize, dateFormat, locale } = options;
  const { width, height } = getContentSize(paperSize);
  const { from, to } = contents.range;
  const period = `${formatDay(from, dateFormat)} – ${formatDay(to, dateFormat)}`;
  const blocks = [
    createRow('title', [{ width }], ['Receipts']),
    createRow('subtitle', [{ width }], [period]),
    createRow('body', [{ width }], [describeSelection(contents)], 'soft'),
    createSpacer(28),
    ...createSlipBlocks(contents, width, locale),
    ...createCategoryBlocks(contents, width, locale),
  ];
  return paginateBlocks(blocks, height);
}
