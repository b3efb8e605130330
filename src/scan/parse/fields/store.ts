import type { Candidate, FieldReading } from '../../../model/reading';
import { createTextKey } from '../layout/normalize-text';
import { createSourceLine } from '../layout/row';
import {
  createFieldReading,
  proposeAbsence,
  rankProposals,
  type Proposal,
  type Thresholds,
} from '../scoring/rank-proposals';
import { extractName } from '../store/extract-name';
import { isStreetLine } from '../store/line-kinds';
import {
  createName,
  followsIntro,
  followsSellerLabel,
  isPlainText,
  isPricedRow,
  listWrappedNames,
  type Name,
} from '../store/list-names';
import {
  findPlacementEvidence,
  resemblesDomain,
  summarizePage,
  type PageSummary,
} from '../store/placement-evidence';
import { buildSegments } from '../store/segments';
import { findDomainNames } from '../store/web-domains';
import { findWordingEvidence, hasLegalSuffix } from '../store/wording-evidence';
import { hasConcept } from '../tokens/keywords';
import type { TokenRow } from '../tokens/tokenize-rows';

const THRESHOLDS: Thresholds = { fill: 0.03, trust: 0.5 };
const HEADER_ROW_COUNT = 14;
/** A long document names its sender on its first page or at its end. */
const LEADING_ROW_COUNT = 120;
const TRAILING_ROW_COUNT = 40;

/** Any line of the header can be the name. Further down, something must point to it. */
function isWorthScoring(name: Name, page: PageSummary): boolean {
  const { row, below } = name.firstLine.segment;
  if (row.index < HEADER_ROW_COUNT) return true;
  if (followsIntro(name.firstLine) || followsSellerLabel(name.firstLine)) return true;
  if (isPricedRow(row)) return false;
  return (
    hasLegalSuffix(name) ||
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
  return { value: text, source };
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
  const plainNames = lineNames.filter(isPlainText);
  const domainNames = findDomainNames(segments).map((line) => createName(line));
  const page = summarizePage(segments, plainNames, domainNames);
  const printedNames = [
    ...lineNames,
    ...listWrappedNames(plainNames.filter(({ firstLine }) => !isPricedRow(firstLine.segment.row))),
  ];
  const names = [...printedNames.filter((name) => isWorthScoring(name, page)), ...domainNames];
  const proposals = names.map((name) => ({
    candidate: createCandidate(name),
    evidence: [...findWordingEvidence(name), ...findPlacementEvidence({ name, page })],
  }));
  return [...proposals, proposeAbsence('store', 0)];
}

export function chooseStore(proposals: Proposal<string>[]): FieldReading<string> | null {
  return createFieldReading(rankProposals(proposals, createTextKey), THRESHOLDS);
}
