import type { DateFormat, DayRange } from './day';
import { parseTypedDate } from './typed-date';

export type TypedRange = Record<keyof DayRange, string>;

interface TypedRangeResult {
  /** Null when there is a message. */
  range: DayRange | null;
  messages: Partial<TypedRange>;
}

export function parseTypedRange(typedRange: TypedRange, dateFormat: DateFormat): TypedRangeResult {
  const from = parseTypedDate(typedRange.from, dateFormat);
  const to = parseTypedDate(typedRange.to, dateFormat);
  if (!from.isValid || !to.isValid) {
    const messages = {
      from: from.isValid ? undefined : from.message,
      to: to.isValid ? undefined : to.message,
    };
    return { range: null, messages };
  }
  if (to.value < from.value)
    return { range: null, messages: { to: "“To” can't be before “From”" } };
  return { range: { from: from.value, to: to.value }, messages: {} };
}
