import type { DateFormat } from '../../../model/day';

interface DatePattern {
  /** Captures the three parts in their printed order. */
  pattern: RegExp;
  orders: DateFormat[];
  isDamaged: boolean;
  repairPart?: (part: string) => string;
}

const FULL_YEAR = '(?:19|20)\\d\\d';
const PART = '(\\d\\d?)';
const YEAR = `(${FULL_YEAR}|\\d\\d)`;
const MONTH_NAME = '([a-z]{3,12}|0ct[a-z]*|n0v|ju1)';
const SPLIT_MONTH_NAME = '([a-z]{1,8} [a-z]{1,8})';
const ORDINAL = '(?:st|nd|rd|th|er)?';
const GAP = "[\\s.,'/-]{0,3}";
const ANY_SEPARATOR = '\\s?[/.,-]{1,2}\\s?';
const TIME = '\\d\\d? ?: ?\\d\\d';
/** A numeric date follows no digit, and the 1 in `Ju1` is no number. */
const START = '(?<!\\d|ju)';
/** A date ends before anything but more digits, unless these are a time that is glued to it. */
const END = `(?=${TIME}|(?![\\d%]|:\\d\\d(?!:\\d\\d:)))`;
const ANY_ORDER: DateFormat[] = ['dmy', 'mdy', 'ymd'];
const YEAR_LAST: DateFormat[] = ['dmy', 'mdy'];

function definePattern(source: string, orders: DateFormat[], isDamaged = false): DatePattern {
  return { pattern: new RegExp(source, 'g'), orders, isDamaged };
}

/** Excludes parts of longer numbers with the same separator, such as phone numbers. */
function defineShortPattern(separator: string): DatePattern {
  const parts = [PART, PART, '(\\d\\d)'].join(` ?${separator} ?`);
  const end = `${END}(?!${separator}(?!${TIME})\\d)`;
  return definePattern(`${START}(?<!\\d${separator})${parts}${end}`, ANY_ORDER);
}

function defineRepairPattern(
  source: string,
  orders: DateFormat[],
  repairPart: DatePattern['repairPart'],
): DatePattern {
  return { ...definePattern(source, orders, true), repairPart };
}

function removeSpaces(part: string): string {
  return part.replaceAll(' ', '');
}

/** A slashed zero is read as 8, which no day or month starts with and no century holds. */
function repairZeros(part: string): string {
  return part
    .replace('b', '8')
    .replace(/^8(?=\d$)/, '0')
    .replace(/^\d\d(?=\d\d$)/, '20');
}

/** Where two patterns match the same text, the earlier one wins. */
export const DATE_PATTERNS = [
  // 2026-03-04, 2026年3月4日
  definePattern(`(?<!\\d)(${FULL_YEAR})${ANY_SEPARATOR}${PART}${ANY_SEPARATOR}${PART}${END}`, [
    'ymd',
  ]),
  definePattern(`${YEAR}\\s?[年년]\\s?${PART}\\s?[月월]\\s?${PART}`, ['ymd']),
  // 04/03/2026
  definePattern(
    `${START}${PART}${ANY_SEPARATOR}${PART}${ANY_SEPARATOR}(${FULL_YEAR})${END}`,
    YEAR_LAST,
  ),
  // 04/0 3/2026, 04/03/20 26
  defineRepairPattern(
    `${START}${PART}[/.-](\\d ?\\d)[/.-](2 ?0 ?[0-3] ?\\d)(?=$|\\s${TIME})`,
    YEAR_LAST,
    removeSpaces,
  ),
  // 04.03.26
  ...['/', '\\.', '-'].map(defineShortPattern),
  // March 4th, 2026; 4 de marzo de 2026; 2026-Mar-04; 04MAR26; Mar04'26
  definePattern(`(?<![a-z])${MONTH_NAME}${GAP}${PART}${ORDINAL}${GAP}(${FULL_YEAR})${END}`, [
    'mdy',
  ]),
  definePattern(
    `(?<!\\d)${PART}${ORDINAL}${GAP}(?:de |of )?${MONTH_NAME}${GAP}(?:de )?(${FULL_YEAR})${END}`,
    ['dmy'],
  ),
  definePattern(`(?<!\\d)(${FULL_YEAR})${GAP}${MONTH_NAME}${GAP}${PART}${END}`, ['ymd']),
  definePattern(`(?<![\\d:])${PART}${GAP}${MONTH_NAME}${GAP}(\\d\\d)${END}(?!['.,/]\\d)`, ['dmy']),
  definePattern(
    `(?<![a-z])${MONTH_NAME}${GAP}${PART}(?![.,]\\d\\d(?!\\s?${TIME}))[\\s.,'"/-]{1,3}(\\d\\d)${END}`,
    ['mdy'],
  ),
  definePattern(`(?<!\\d)${PART}${GAP}${MONTH_NAME}${GAP}(\\d\\d)(?![:.,]\\d)`, ['dmy'], true),
  definePattern(
    `(?<![a-z])${MONTH_NAME}[ .]?(\\d\\d)\\W?(\\d\\d)${END}(?<!${FULL_YEAR})`,
    ['mdy'],
    true,
  ),
  // 84/83/2826
  defineRepairPattern(
    `(?<!\\d)([0-38]\\d)[/.-]([018]\\d)[/.-]([27][08][0-3][\\db])${END}`,
    YEAR_LAST,
    repairZeros,
  ),
  // 71204/03/2026, 04/03 2026, 04/03/265, 04.03-26 10:15, 040326 10:15
  definePattern(`(${FULL_YEAR})[/.-](\\d\\d)[/.-](\\d\\d)`, ['ymd'], true),
  definePattern(`${PART}[\\s/.,:-]{1,2}${PART}[\\s/.,:-]{1,2}(${FULL_YEAR})`, YEAR_LAST, true),
  definePattern(`${PART}/${PART}/(\\d\\d)`, YEAR_LAST, true),
  definePattern(`(?<!\\d)(\\d\\d)[/17]?(\\d\\d)[/17]?(${FULL_YEAR})${END}`, YEAR_LAST, true),
  definePattern(`(?<!\\d)(${FULL_YEAR})(\\d\\d)(\\d\\d)(?!\\d)`, ['ymd'], true),
  definePattern(
    `(?<!\\d)(\\d\\d)[ /.,-]?(\\d\\d)[ /.,'-]?(\\d\\d)(?<![/.-]${FULL_YEAR})(?=\\s${TIME})`,
    ANY_ORDER,
    true,
  ),
  // 04/03/'26, 04/03-26, 04_03_2026
  definePattern(`(?<![\\d/-])(\\d\\d)/(\\d\\d)(?:/'|-)(\\d\\d)(?![\\d/-])`, YEAR_LAST, true),
  definePattern(`(?<!\\d)(\\d\\d)[^a-z\\d](\\d\\d)[^a-z\\d](${FULL_YEAR})${END}`, YEAR_LAST, true),
  // 4 Ma rch 2026; Ma rch 4, 2026
  defineRepairPattern(
    `(?<!\\d)${PART}${GAP}${SPLIT_MONTH_NAME}${GAP}(${FULL_YEAR})${END}`,
    ['dmy'],
    removeSpaces,
  ),
  defineRepairPattern(
    `(?<![a-z])${SPLIT_MONTH_NAME}${GAP}${PART}${GAP}(${FULL_YEAR})${END}`,
    ['mdy'],
    removeSpaces,
  ),
];
