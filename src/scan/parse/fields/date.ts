import { addDays, getYear, type Day } from '../../../model/day';
import type { FieldReading } from '../../../model/reading';
import { createSourceLine } from '../layout/row';
import type { ParseContext } from '../parse-context';
import { defineFeatures, selectStrongest } from '../scoring/evidence';
import {
  createFieldReading,
  proposeAbsence,
  rankProposals,
  type Proposal,
  type Thresholds,
} from '../scoring/rank-proposals';
import { hasConcept } from '../tokens/keywords';
import { getPrices, type TokenRow } from '../tokens/tokenize-rows';
import { findDateLabel, namesIssueDate, type LabelledDate } from './date-label';
import { resolveDates, type PrintedDate } from './date-order';
import {
  countCellLetters,
  followsDocumentNumber,
  hasUnqualifiedLabel,
  isDateline,
  isInRange,
  isPrintHeader,
} from './date-surroundings';

export interface DateProposal extends Proposal<Day> {
  date?: PrintedDate;
}

interface Subject extends LabelledDate {
  rows: TokenRow[];
  /** All dates on the receipt, in reading order. */
  dates: LabelledDate[];
  /** The days that lie a usual payment term before a printed due date. */
  termStartDays: Day[];
  context: ParseContext;
}

const THRESHOLDS: Thresholds = { fill: 0.1, trust: 0.72 };
/** Bounds the work on a long statement, whose own date is on its first page. */
const MAX_DATE_COUNT = 60;
const PAYMENT_TERM_DAYS = [14, 30, 60];

/** Invoices repeat their delivery and due dates, which says nothing about the day of issue. */
function isConfirmed({ token, day, dates }: Subject): boolean {
  return dates
    .filter((other) => other.token !== token && [other.day, ...other.otherDays].includes(day))
    .some((other) => !hasConcept(other.label, 'relatedDate', 'deadline') && !isInRange(other));
}

/** Car parks and hotels print when a stay began and ended, and are paid at its end. */
function isLastOfStay({ day, row, dates, label }: Subject): boolean {
  if (hasConcept(label, 'relatedDate')) return false;
  const timedDays = dates.filter((date) => date.row.hasTime).map((date) => date.day);
  const isEarlierInMonth = (other: Day) => other < day && other.slice(0, 7) === day.slice(0, 7);
  return (
    row.hasTime && timedDays.every((other) => other <= day) && timedDays.some(isEarlierInMonth)
  );
}

function contradictsSetting({ token, day, context }: Subject): boolean {
  if (token.hasMonthName || context.dateFormat === 'ymd') return false;
  const orders = token.readings.filter((reading) => reading.day === day).map(({ order }) => order);
  return !orders.includes(context.dateFormat) && !(token.hasFullYear && orders.includes('ymd'));
}

const findEvidence = defineFeatures<Subject>('date', {
  onlyDay: [
    1,
    ({ day, dates, token }) => !token.isDamaged && dates.every((other) => other.day === day),
  ],
  issueLabel: [5, ({ label }) => namesIssueDate(label)],
  plainLabel: [
    2,
    ({ label }) => hasConcept(label, 'date') && !hasConcept(label, 'deadline', 'relatedDate'),
  ],
  unqualifiedLabel: [2.2, hasUnqualifiedLabel],
  relatedLabel: [-0.7, ({ label }) => hasConcept(label, 'relatedDate')],
  deadlineLabel: [-9, ({ label }) => hasConcept(label, 'deadline') && !namesIssueDate(label)],
  titleInLabel: [
    1.5,
    ({ label }) => hasConcept(label, 'title') && !hasConcept(label, 'deadline', 'relatedDate'),
  ],
  afterDocumentNumber: [2.5, followsDocumentNumber],
  printHeader: [-3.5, (date) => isPrintHeader(date, date.rows)],
  dateline: [2, isDateline],
  startsPaymentTerm: [
    1.5,
    ({ day, label, termStartDays }) =>
      termStartDays.includes(day) && !hasConcept(label, 'relatedDate'),
  ],
  besideTitle: [1, ({ row }) => hasConcept(row.keywords, 'title')],
  besideTime: [2, ({ row, label }) => row.hasTime && !hasConcept(label, 'relatedDate')],
  nearTime: [
    1,
    ({ row, rows }) => !row.hasTime && [-1, 1].some((step) => rows[row.index + step]?.hasTime),
  ],
  lastOfStay: [1, isLastOfStay],
  besidePrice: [-1.5, ({ row }) => getPrices(row).length > 0],
  inSentence: [-1, (subject) => countCellLetters(subject) > 22],
  midSentence: [-3.5, ({ row, token }) => /^(?: [a-z]+){4}/.test(row.text.slice(token.end))],
  inRange: [-2, isInRange],
  fullYear: [0.7, ({ token }) => token.hasFullYear],
  monthName: [0.7, ({ token }) => token.hasMonthName],
  unambiguous: [0.5, ({ otherDays }) => otherDays.length === 0],
  damaged: [-2.5, ({ token }) => token.isDamaged],
  digitsOnly: [-3, ({ token, row }) => /^\d+$/.test(row.text.slice(token.start, token.end))],
  contradictsSetting: [-1, contradictsSetting],
  confirmed: [1.5, isConfirmed],
  disproved: [
    -3,
    ({ otherDays, dates }) =>
      dates.some((other) => other.otherDays.length === 0 && otherDays.includes(other.day)),
  ],
  first: [0.7, ({ token, dates }) => token === dates[0]?.token],
  yearsBeforeOthers: [
    -1,
    ({ day, dates }) =>
      dates.some((other) => !other.token.isDamaged && getYear(other.day) > getYear(day) + 1),
  ],
  // Scores must not depend on how soon a receipt is scanned, so only an extreme age counts.
  decadesOld: [-1.5, ({ day, context }) => getYear(context.today) - getYear(day) > 20],
});

/** One proposal for each day, from its best printing, so that a column of dates gains nothing. */
export function proposeDates(rows: TokenRow[], context: ParseContext): DateProposal[] {
  const dates = resolveDates(rows, context)
    .slice(0, MAX_DATE_COUNT)
    .map((date) => ({ ...date, label: findDateLabel(date, rows) }));
  const termStartDays = dates
    .filter(({ label }) => hasConcept(label, 'deadline'))
    .flatMap(({ day }) => PAYMENT_TERM_DAYS.map((dayCount) => addDays(day, -dayCount)));
  const proposals = dates.map((date) => ({
    date,
    candidate: { value: date.day, source: createSourceLine(date.row) },
    evidence: findEvidence({ ...date, rows, dates, termStartDays, context }),
  }));
  const bestProposals = [...new Set(dates.map(({ day }) => day))].flatMap((day) =>
    selectStrongest(
      proposals.filter(({ date }) => date.day === day),
      1,
    ),
  );
  return [...bestProposals, proposeAbsence('date', -1.5)];
}

/** `isOrderForeign` says that the receipt is from a country that orders dates unlike the user. */
export function chooseDate(
  proposals: DateProposal[],
  isOrderForeign: boolean,
): FieldReading<Day> | null {
  const [best, ...others] = rankProposals(proposals);
  const date = proposals.find((proposal) => proposal.date?.day === best?.value)?.date;
  if (!best || !date) return null;
  const otherOrderShare = date.isOrderGuessed || isOrderForeign ? 0.3 : 0.01;
  const otherOrders = date.otherDays.map((value) => ({
    ...best,
    value,
    probability: best.probability * otherOrderShare,
  }));
  const probability = best.probability * (1 - otherOrderShare * otherOrders.length);
  const otherDates = others.filter(({ value }) => !date.otherDays.includes(value));
  return createFieldReading([{ ...best, probability }, ...otherOrders, ...otherDates], THRESHOLDS);
}
