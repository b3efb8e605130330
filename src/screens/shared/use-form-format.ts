import { useMemo } from 'react';
import { getDecimalSeparator } from '../../model/money';
import type { FormFormat } from '../../model/receipt-form';
import { useSettings } from './queries';
import { useServices } from './services';

export function useFormFormat(): FormFormat {
  const { dateFormat } = useSettings();
  const locale = useServices().system.getLocale().languageTag;
  return useMemo(
    () => ({ dateFormat, decimalSeparator: getDecimalSeparator(locale) }),
    [dateFormat, locale],
  );
}
