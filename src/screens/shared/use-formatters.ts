import { useMemo } from 'react';
import { formatDay, type Day } from '../../model/day';
import { formatMoney } from '../../model/money';
import { useSettings } from './queries';
import { useServices } from './services';

/** The display formatters, bound to the device's locale and the date-format setting. */
export function useFormatters() {
  const { dateFormat } = useSettings();
  const locale = useServices().system.getLocale().languageTag;
  return useMemo(
    () => ({
      formatDay: (day: Day) => formatDay(day, dateFormat),
      formatMoney: (amountMinor: number, currency: string) =>
        formatMoney(amountMinor, currency, locale),
    }),
    [dateFormat, locale],
  );
}
