import type { DateFormat, Day } from '../../model/day';

export interface ParseContext {
  dateFormat: DateFormat;
  defaultCurrency: string;
  today: Day;
}
