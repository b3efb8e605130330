import { addDays, EARLIEST_DAY, type DateFormat, type Day } from '../../../model/day';
import type { ParseContext } from '../parse-context';
import type { DateToken } from '../tokens/dates';
import type { TokenRow } from '../tokens/tokenize-rows';

export interface PrintedDate {
  token: DateToken;
  row: TokenRow;
  day: Day;
  /** The other valid days that the same text can mean. */
  otherDays: Day[];
  /** True when there are other days, and the date-format setting is not what chose `day`. */
  isOrderGuessed: boolean;
}

/** A till prints all dates one way, so `23/09/2026` shows how to read `03/04/2026`. */
function findProvenOrder(rows: TokenRow[]): DateFormat | undefined {
  const orders = rows
    .flatMap(({ dates }) => dates)
    .filter(({ hasMonthName, isDamaged }) => !hasMonthName && !isDamaged)
    .flatMap(({ readings }) => (readings.length === 1 ? readings : []))
    .flatMap(({ order }) => (order === 'ymd' ? [] : [order]));
  return new Set(orders).size === 1 ? orders[0] : undefined;
}

/** Month-first dates go with US dollars, and day-first dates with nearly every other currency. */
export function isOrderForeign(
  currency: string,
  { dateFormat, defaultCurrency }: ParseContext,
): boolean {
  return currency !== defaultCurrency && (currency === 'USD') !== (dateFormat === 'mdy');
}

/** Decides which day each printed date means, and drops those that no receipt can have. */
export function resolveDates(rows: TokenRow[], { dateFormat, today }: ParseContext): PrintedDate[] {
  const latestDay = addDays(today, 1);
  const preferredOrder = findProvenOrder(rows) ?? dateFormat;
  const resolveDate = (token: DateToken, row: TokenRow): PrintedDate[] => {
    const readings = token.readings
      .filter(({ day }) => day >= EARLIEST_DAY && day <= latestDay)
      .sort((a, b) => (a.day < b.day ? 1 : -1));
    // Tills rarely print a two-digit year first, so `ymd` leaves the choice to the latest reading.
    const preferred = readings.find(({ order }) => order === preferredOrder && order !== 'ymd');
    const day = (preferred ?? readings[0])?.day;
    if (!day) return [];
    const otherDays = [...new Set(readings.map((reading) => reading.day))].filter(
      (other) => other !== day,
    );
    const isOrderGuessed = otherDays.length > 0 && preferred?.order !== dateFormat;
    return [{ token, row, day, otherDays, isOrderGuessed }];
  };
  return rows.flatMap((row) => row.dates.flatMap((token) => resolveDate(token, row)));
}
