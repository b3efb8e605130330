import { createTextKey } from '../layout/normalize-text';
import { getBrandName } from './brand-list';
import type { NameLine } from './extract-name';
import { isInCustomerBlock } from './parties';
import type { Segment } from './segments';

/** After `www.` or `@`, OCR's stray spaces are tolerated; elsewhere a common ending is required. */
const DOMAIN =
  /(?<=(?:ww ?[.,]|[a-z\d]@) ?)[a-z][a-z\d -]{1,30}?(?= ?\. ?[a-z]{2})|(?<![a-z\d-])[a-z][a-z\d-]{2,30}(?= ?\. ?(?:com|net|org|co\.[a-z]{2})\b|\.(?:io|de|fr|nl|ca|ie|es|it|ch|at|be|pl|cz|se|eu)\b)/;

const SOCIAL_PAGE = /(?<=(?:facebook|twitter|instagram) ?\. ?com ?\/ ?)[a-z][a-z\d]{3,30}/;

/** Mail providers and social networks, whose names say nothing about the business. */
const SHARED_DOMAINS = new Set(
  `gmail googlemail hotmail outlook live yahoo icloud aol gmx web protonmail facebook twitter
  instagram youtube linkedin yelp tripadvisor example bluewin seznam wanadoo libero rediffmail
  btinternet`.split(/\s+/),
);

/** The names in the web and e-mail addresses of the business: `oakhardware` in oakhardware.com. */
export function findDomainNames(segments: Segment[]): NameLine[] {
  return segments.flatMap((segment) => {
    const match = segment.foldedText.includes('.')
      ? (SOCIAL_PAGE.exec(segment.foldedText) ?? DOMAIN.exec(segment.foldedText))
      : null;
    if (!match || SHARED_DOMAINS.has(createTextKey(match[0])) || isInCustomerBlock(segment))
      return [];
    const start = segment.start + match.index;
    const end = start + match[0].length;
    const printedText = segment.row.text
      .slice(start, end)
      .replaceAll(' ', '')
      .replace(/^./, (letter) => letter.toUpperCase());
    const text = getBrandName(createTextKey(printedText)) ?? printedText;
    return [{ segment, start, end, text, keywords: [], isShortened: false }];
  });
}
