import type { PageViewport, PDFPageProxy } from 'pdfjs-dist';
import { OCR_MAX_SIDE, STORED_MAX_SIDE } from '../model/receipt-image';
import type { PageText } from '../model/recognized-text';
import { joinRunsIntoLines, type TextRun } from './text-lines';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;
type TextItem = Extract<TextContent['items'][number], { str: string }>;

/** A narrow page is rendered larger than it is stored, so that OCR can still read a scan of it. */
const MIN_SHORT_SIDE = 1000;

/** Maps the page to pixels, with the page's own rotation applied. */
export function getPageViewport(page: PDFPageProxy): PageViewport {
  const { width, height } = page.getViewport({ scale: 1 });
  const longSide = Math.max(width, height);
  const scale = Math.max(STORED_MAX_SIDE / longSide, MIN_SHORT_SIDE / Math.min(width, height));
  return page.getViewport({ scale: Math.min(scale, OCR_MAX_SIDE / longSide) });
}

/** Reads the stream by hand: `getTextContent` iterates it asynchronously, which WebKit lacks. */
async function readTextItems(page: PDFPageProxy): Promise<TextItem[]> {
  const reader: ReadableStreamDefaultReader<TextContent> = page.streamTextContent().getReader();
  const items: TextItem[] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    items.push(...chunk.value.items.filter((item) => 'str' in item));
  }
  return items;
}

function createTextRun(item: TextItem, viewport: PageViewport): TextRun {
  const [directionX, directionY, , , originX, originY] = item.transform;
  const [x, y] = viewport.convertToViewportPoint(originX, originY);
  const [nextX, nextY] = viewport.convertToViewportPoint(
    originX + directionX,
    originY + directionY,
  );
  const pixelsPerUnit = viewport.scale * viewport.userUnit;
  return {
    // A glyph that its font maps to no character comes back as a control character.
    text: item.str.replace(/\p{Cc}/gu, ' '),
    origin: { x, y },
    angle: (Math.round((Math.atan2(nextY - y, nextX - x) * 180) / Math.PI) + 360) % 360,
    length: item.width * pixelsPerUnit,
    fontSize: item.height * pixelsPerUnit,
    isRightToLeft: item.dir === 'rtl',
  };
}

/** The page's text layer, in the pixels of `getPageViewport`. A scanned page has no lines. */
export async function readPageText(page: PDFPageProxy): Promise<PageText> {
  const viewport = getPageViewport(page);
  const runs = (await readTextItems(page)).map((item) => createTextRun(item, viewport));
  return {
    width: Math.round(viewport.width),
    height: Math.round(viewport.height),
    lines: joinRunsIntoLines(runs),
  };
}
