import { DISCLAIMER } from '../../model/disclaimer';
import { LIGHT_PALETTE } from '../../model/palette';
import type { PaperSize } from '../../model/settings';
import { TEXT_STYLES } from './blocks';
import { SLIP_PADDING } from './cover-pages';
import { FOOTER_HEIGHT, getContentSize, PAGE_MARGIN } from './page-layout';

const { ink, inkSoft, pen, outline, rule } = LIGHT_PALETTE;

const TEXT_STYLE_RULES = Object.entries(TEXT_STYLES).map(
  ([name, { fontSize, lineHeight, paddingTop, paddingBottom }]) =>
    `.${name} { font-size: ${fontSize}px; line-height: ${lineHeight}px; padding: ${paddingTop}px 0 ${paddingBottom}px; }`,
);

/**
 * The body is as wide as the paper, so an engine that shrinks to fit arrives at the same scale.
 * Ligatures are off, since a search for "Office" can miss them.
 */
function renderStyles(paperSize: PaperSize): string {
  const { width, height } = getContentSize(paperSize);
  return `
    @page { margin: 0; }
    html { -webkit-text-size-adjust: 100%; }
    body { margin: 0; width: ${width + 2 * PAGE_MARGIN}px; color: ${ink}; overflow-wrap: break-word;
      font-family: 'Helvetica Neue', Roboto, Arial, sans-serif; font-variant-ligatures: no-common-ligatures; }
    section { padding: ${PAGE_MARGIN}px ${PAGE_MARGIN}px 0; }
    section + section { page-break-before: always; }
    main { height: ${height}px; overflow: hidden; }
    footer { display: flex; justify-content: space-between; align-items: flex-end;
      height: ${FOOTER_HEIGHT}px; font-size: 10px; color: ${inkSoft}; }
    ${TEXT_STYLE_RULES.join('\n')}
    .row { display: flex; justify-content: space-between; }
    .title, .heading, .sum, .header { font-weight: bold; }
    .title { color: ${pen}; }
    .label, .soft { color: ${inkSoft}; }
    .cell { border-bottom: 1px solid ${rule}; }
    .header { border-bottom: 1px solid ${pen}; }
    .slip, .inset { padding-left: ${SLIP_PADDING - 1}px; padding-right: ${SLIP_PADDING - 1}px; }
    .slip { border: solid ${outline}; border-width: 0 1px; }
    .slip.top { border-top-width: 1px; border-radius: 4px 4px 0 0; }
    svg { display: block; }
    polyline { fill: none; stroke: ${outline}; }
    .strips { display: flex; justify-content: center; }
    .strips > * { outline: 1px solid ${rule}; }
    .notice { padding: 48px 0; border: 1px solid ${rule}; text-align: center;
      font-size: 12px; color: ${inkSoft}; }`;
}

/** iOS repeats no CSS footer, so each page carries its own. */
export function renderPage(contentHtml: string, pageNumber: number, pageCount: number): string {
  const footer = `<span>${DISCLAIMER}</span><span>Page ${pageNumber} of ${pageCount}</span>`;
  return `<section><main>${contentHtml}</main><footer>${footer}</footer></section>`;
}

export function renderDocument(pagesHtml: string[], paperSize: PaperSize): string {
  const head = `<meta charset="utf-8"><style>${renderStyles(paperSize)}</style>`;
  return `<!DOCTYPE html><html><head>${head}</head><body>${pagesHtml.join('')}</body></html>`;
}
