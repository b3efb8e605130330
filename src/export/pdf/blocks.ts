import escapeHtml from 'escape-html';
import { estimateLineCount } from './line-count';
import type { ReportPage } from './page-layout';

/** Each style is also a CSS class. */
export const TEXT_STYLES = {
  title: { fontSize: 36, lineHeight: 44, paddingTop: 16, paddingBottom: 0 },
  subtitle: { fontSize: 18, lineHeight: 26, paddingTop: 0, paddingBottom: 4 },
  heading: { fontSize: 18, lineHeight: 24, paddingTop: 0, paddingBottom: 8 },
  label: { fontSize: 10, lineHeight: 14, paddingTop: 8, paddingBottom: 0 },
  body: { fontSize: 12, lineHeight: 17, paddingTop: 0, paddingBottom: 0 },
  sum: { fontSize: 18, lineHeight: 24, paddingTop: 5, paddingBottom: 5 },
  cell: { fontSize: 11, lineHeight: 15, paddingTop: 4, paddingBottom: 4 },
};

const COLUMN_GAP = 10;
const BORDER_WIDTH = 1;

/** Full-width content that is never divided between pages. */
export interface Block {
  html: string;
  /** An upper bound. */
  height: number;
  /** Precedes the first block on each page that has it. */
  heading?: Block;
}

export interface Column {
  width: number;
  isNumeric?: boolean;
}

/** Gives the column whose width is null the part of `rowWidth` that the others leave. */
export function fitColumns(
  rowWidth: number,
  columns: (Omit<Column, 'width'> & { width: number | null })[],
): Column[] {
  const usedWidth = columns.reduce((sum, { width }) => sum + (width ? width + COLUMN_GAP : 0), 0);
  return columns.map((column) => ({ ...column, width: column.width ?? rowWidth - usedWidth }));
}

/** One text for each column. All text enters the report here, and is escaped. */
export function createRow(
  style: keyof typeof TEXT_STYLES,
  columns: Column[],
  texts: string[],
  className = '',
): Block {
  const { fontSize, lineHeight, paddingTop, paddingBottom } = TEXT_STYLES[style];
  let cellsHtml = '';
  let lineCount = 1;
  for (const [columnIndex, { width, isNumeric }] of columns.entries()) {
    const text = texts[columnIndex] ?? '';
    const cellStyle = `width:${width}px;text-align:${isNumeric ? 'right' : 'left'}`;
    cellsHtml += `<div dir="auto" style="${cellStyle}">${escapeHtml(text)}</div>`;
    lineCount = Math.max(lineCount, estimateLineCount(text, width, fontSize));
  }
  return {
    html: `<div class="row ${style} ${className}">${cellsHtml}</div>`,
    height: paddingTop + lineCount * lineHeight + paddingBottom + BORDER_WIDTH,
  };
}

export function createSpacer(height: number, className = ''): Block {
  return {
    html: `<div class="${className}" style="height:${height}px"></div>`,
    height: height + BORDER_WIDTH,
  };
}

export function joinBlocks(blocks: Block[]): Block {
  return {
    html: blocks.map(({ html }) => html).join(''),
    height: blocks.reduce((sum, { height }) => sum + height, 0),
  };
}

export function paginateBlocks(blocks: Block[], pageHeight: number): ReportPage[] {
  const pages: Block[][] = [];
  let pageBlocks: Block[] = [];
  let freeHeight = 0;
  for (const block of blocks) {
    const headedBlocks = block.heading ? [block.heading, block] : [block];
    let addedBlocks = block.heading === pageBlocks.at(-1)?.heading ? [block] : headedBlocks;
    if (joinBlocks(addedBlocks).height > freeHeight) {
      pageBlocks = [];
      pages.push(pageBlocks);
      freeHeight = pageHeight;
      addedBlocks = headedBlocks;
    }
    pageBlocks.push(...addedBlocks);
    freeHeight -= joinBlocks(addedBlocks).height;
  }
  return pages.map((page) => ({ renderHtml: () => joinBlocks(page).html }));
}
