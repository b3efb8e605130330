import leven from 'leven';
import type { Candidate, FieldReading } from '../../../model/reading';
import { createTextKey } from '../layout/normalize-text';
import { createSourceLine } from '../layout/row';
import {
  createFieldReading,
  proposeAbsence,
  rankProposals,
  type Proposal,
  type RankedCandidate,
  type Thresholds,
} from '../scoring/rank-proposals';
import { findBrandEvidence } from '../store/brand-evidence';
import { extractName, removeStrayPunctuation, shortenName } from '../store/extract-name';
import { findBrands, isBrand, joinSplitBrand } from '../store/find-brands';
import { isStreetLine } from '../store/line-kinds';
import {
  createName,
  followsIntro,
  getBoilerplateShare,
  isDataLine,
  isPricedRow,
  listWrappedNames,
  precedesOutro,
  type Name,
} from '../store/list-names';
import {
  findDomainEvidence,
  findMentionEvidence,
  resemblesDomain,
} from '../store/mention-evidence';
import { summarizePage, type PageSummary } from '../store/page-summary';
import { followsPartyLabel } from '../store/parties';
import { findInvoiceEvidence, findPlacementEvidence } from '../store/placement-evidence';
import { buildSegments } from '../store/segments';
import { findDomainNames } from '../store/web-domains';
import { findWordingEvidence, hasLegalSuffix } from '../store/wording-evidence';
import { findWrappingEvidence } from '../store/wrapping-evidence';
import { hasConcept } from '../tokens/keywords';
import type { TokenRow } from '../tokens/tokenize-rows';

const THRESHOLDS: Thresholds = { fill: 0.03, trust: 0.5 };
const MAX_BOILERPLATE_SHARE = 0.6;
const MAX_MISREAD_SHARE = 0.15;
const SHORTLIST_LENGTH = 10;
const HEADER_ROW_COUNT = 14;
/** A long document names its sender on its first page or at its end. */
const LEADING_ROW_COUNT = 120;
const TRAILING_ROW_COUNT = 40;

/** Any line of the header can be the name. Further down, something must point to it. */
function isWorthScoring(name: Name, page: PageSummary): boolean {
  const { row, below } = name.firstLine.segment;
  if (row.index < HEADER_ROW_COUNT || precedesOutro(name.lastLine)) return true;
  if (followsIntro(name.firstLine) || followsPartyLabel(name.firstLine.segment, 'seller'))
    return true;
  if (isPricedRow(row)) return false;
  return (
    hasLegalSuffix(name) ||
    isBrand(name) ||
    hasConcept(name.keywords, 'businessType') ||
    resemblesDomain({ name, page }) ||
    (below !== undefined && isStreetLine(below))
  );
}

function createCandidate({ text, lines, firstLine }: Name): Candidate<string> {
  const segments = lines.map(({ segment }) => segment);
  const source = createSourceLine({
    pageIndex: firstLine.segment.row.pageIndex,
    text: segments.map(({ row, start, end }) => row.text.slice(start, end)).join(' '),
    cells: segments.flatMap(({ cells }) => cells),
  });
  return { value: removeStrayPunctuation(text), source };
}

function proposeName(name: Name, page: PageSummary, brands: Name[]): Proposal<string> {
  const joinedName = joinSplitBrand(name);
  const evidence = [
    ...findWordingEvidence(joinedName),
    ...findWrappingEvidence(joinedName),
    ...findPlacementEvidence({ name, page }),
    ...findMentionEvidence({ name, page }),
    ...findBrandEvidence({ name, brands }),
    ...(page.isInvoiceWide ? findInvoiceEvidence({ name, page }) : []),
  ];
  return { candidate: createCandidate(joinedName), evidence };
}

function removeRepeats(names: Name[]): Name[] {
  return names.filter((name) => names.find(({ key }) => key === name.key) === name);
}

export function proposeStores(rows: TokenRow[]): Proposal<string>[] {
  const segments = buildSegments(
    rows.filter(
      ({ index }) => index < LEADING_ROW_COUNT || index >= rows.length - TRAILING_ROW_COUNT,
    ),
  );
  const lineNames = segments
    .flatMap((segment) => extractName(segment) ?? [])
    .map((line) => createName(line));
  const textNames = lineNames.filter(
    (name) => !isPricedRow(name.firstLine.segment.row) && !isDataLine(name),
  );
  const plainNames = textNames.filter((name) => getBoilerplateShare(name) < MAX_BOILERPLATE_SHARE);
  const domainNames = findDomainNames(segments).map((line) => createName(line));
  const domainKeys = domainNames.map(({ key }) => key);
  const page = summarizePage(segments, plainNames, domainNames);

  const fullNames = lineNames.filter((name) => isWorthScoring(name, page));
  const printedNames = [
    ...fullNames,
    ...fullNames
      .flatMap(({ firstLine }) => shortenName(firstLine, domainKeys))
      .map((line) => createName(line)),
    ...listWrappedNames(fullNames, textNames),
  ];
  const brands = findBrands(lineNames, printedNames, page);
  const otherBrands = removeRepeats(brands).filter(
    ({ key }) => !printedNames.some((name) => name.key === key),
  );
  const names = [...printedNames, ...otherBrands];
  const domainProposals = removeRepeats(domainNames).map((name) => ({
    candidate: createCandidate(name),
    evidence: findDomainEvidence({ name, page }),
  }));
  return [
    ...names.map((name) => proposeName(name, page, brands)),
    ...domainProposals,
    proposeAbsence('store', 0.5),
  ];
}

/** Whether two readings differ only by a few misread letters. */
function isSameName(keyA: string, keyB: string): boolean {
  const maxDistance = Math.max(keyA.length, keyB.length) * MAX_MISREAD_SHARE;
  return Math.abs(keyA.length - keyB.length) <= maxDistance && leven(keyA, keyB) <= maxDistance;
}

/** Readings of one name support each other, however OCR spelled them. */
export function chooseStore(proposals: Proposal<string>[]): FieldReading<string> | null {
  const names: RankedCandidate<string>[] = [];
  for (const candidate of rankProposals(proposals, createTextKey).slice(0, SHORTLIST_LENGTH)) {
    const key = createTextKey(candidate.value);
    const likelier = names.find(({ value }) => isSameName(createTextKey(value), key));
    if (likelier) likelier.probability += candidate.probability;
    else names.push(candidate);
  }
  return createFieldReading(
    names.sort((a, b) => b.probability - a.probability),
    THRESHOLDS,
  );
}
