import type { PropsWithChildren } from 'react';
import type { CurrencyTotal } from '../../model/totals';
import { Slip } from '../../ui/slip';
import { Text } from '../../ui/text';
import { useSettings } from './queries';
import { useFormatters } from './use-formatters';

interface TotalsSlipProps {
  caption: string;
  currencies: CurrencyTotal[];
}

/** One sum for each currency, or zero in the default currency. `children` follow the sums. */
export function TotalsSlip({ caption, currencies, children }: PropsWithChildren<TotalsSlipProps>) {
  const { defaultCurrency } = useSettings();
  const { formatMoney } = useFormatters();
  const sums = currencies.length > 0 ? currencies : [{ currency: defaultCurrency, totalMinor: 0 }];
  return (
    <Slip>
      <Text variant="secondary" color="inkSoft">
        {caption}
      </Text>
      {sums.map(({ currency, totalMinor }, index) => (
        <Text key={currency} variant={index === 0 ? 'total' : 'title'} isAmount>
          {formatMoney(totalMinor, currency)}
        </Text>
      ))}
      {children}
    </Slip>
  );
}
