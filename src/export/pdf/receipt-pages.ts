import type { ExportRow } from '../../model/export-row';
import { createRow, createSpacer, fitColumns, joinBlocks, type Block } from './blocks';
import { formatFields } from './format-fields';
import { renderImageStrips } from './image-strips';
import { getContentSize, type ReportOptions, type ReportPage } from './page-layout';

/** A note with more lines is printed as one paragraph, which leaves the page to the image. */
const MAX_NOTE_LINE_COUNT = 8;

function createNoteBlocks(note: string, width: number): Block[] {
  if (note === '') return [];
  const lines = note.split(/[\r\n]+/);
  const paragraphs = lines.length <= MAX_NOTE_LINE_COUNT ? lines : [note];
  return [
    createRow('label', [{ width }], ['Note']),
    ...paragraphs.map((paragraph) => createRow('body', [{ width }], [paragraph])),
  ];
}

/** Every page of a receipt names it, and the first lists all of its fields. */
function createHeader(
  row: ExportRow,
  receiptNumber: number,
  pageIndex: number,
  options: ReportOptions,
): Block {
  const { width } = getContentSize(options.paperSize);
  const { date, store, total, tax, paymentMethod, status } = formatFields(row, options);
  const imageCount = row.images.length;
  const position = imageCount > 1 ? ` · image ${pageIndex + 1} of ${imageCount}` : '';
  const titleColumns = fitColumns(width, [{ width: null }, { width: 200, isNumeric: true }]);
  const blocks = [
    createRow('label', [{ width }], [`Receipt ${receiptNumber}${position}`]),
    createRow('heading', titleColumns, [store, total], 'header'),
  ];
  if (pageIndex === 0) {
    const widths = [90, null, 130, 60, 100, 70];
    const columns = fitColumns(
      width,
      widths.map((columnWidth) => ({ width: columnWidth })),
    );
    blocks.push(
      createRow('label', columns, [
        'Date',
        'Category',
        'Tax',
        'Currency',
        'Payment method',
        'Status',
      ]),
      createRow('body', columns, [
        date,
        row.categoryName,
        tax,
        row.currency,
        paymentMethod,
        status,
      ]),
      ...createNoteBlocks(row.note, width),
    );
  }
  return joinBlocks([...blocks, createSpacer(16)]);
}

/** One page for each of the receipt's images, or one page when it has none. */
export function createReceiptPages(
  row: ExportRow,
  receiptNumber: number,
  missingPaths: ReadonlySet<string>,
  options: ReportOptions,
): ReportPage[] {
  return Array.from({ length: Math.max(1, row.images.length) }, (_, pageIndex) => {
    const storedImage = row.images[pageIndex];
    const image = storedImage && !missingPaths.has(storedImage.filePath) ? storedImage : undefined;
    return {
      image,
      renderHtml(imageUri) {
        const header = createHeader(row, receiptNumber, pageIndex, options);
        if (!image || !imageUri) {
          const notice = storedImage ? 'The image file is missing' : 'No photo';
          return `${header.html}<div class="notice">${notice}</div>`;
        }
        const { width, height } = getContentSize(options.paperSize);
        const imageArea = { width, height: height - header.height };
        return header.html + renderImageStrips(image, imageUri, imageArea);
      },
    };
  });
}
