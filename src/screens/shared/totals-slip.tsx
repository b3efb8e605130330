import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CurrencyTotal } from '../../model/totals';
import { chooseAmountVariant } from '../../ui/amount-variant';
import { Slip } from '../../ui/slip';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useSettings } from './queries';
import { useFormatters } from './use-formatters';

interface TotalsSlipProps {
  /** Names the selection, above `caption`. */
  title?: string;
  caption: string;
  currencies: CurrencyTotal[];
}

/** Only the first sum gets the largest size. */
function chooseVariant(index: number, scaledLength: number) {
  const variant = chooseAmountVariant(scaledLength);
  return index > 0 && variant === 'total' ? 'title' : variant;
}

/** One sum for each currency, or zero in the default currency. `children` follow the sums. */
export function TotalsSlip({
  title,
  caption,
  currencies,
  children,
}: PropsWithChildren<TotalsSlipProps>) {
  const { defaultCurrency } = useSettings();
  const { formatMoney } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const sums = currencies.length > 0 ? currencies : [{ currency: defaultCurrency, totalMinor: 0 }];
  const lines = sums.map(({ currency, totalMinor }) => ({
    currency,
    amount: formatMoney(totalMinor, currency),
  }));
  const scaledLength = fontScale * Math.max(...lines.map(({ amount }) => amount.length));
  return (
    <Slip>
      {Boolean(title) && <Text isStrong>{title}</Text>}
      <Text variant="secondary" color="inkSoft">
        {caption}
      </Text>
      {lines.map(({ currency, amount }, index) => (
        <View key={currency} style={styles.line}>
          <Text
            variant={chooseVariant(index, scaledLength)}
            isStrong
            isAmount
            style={styles.amount}
          >
            {amount}
          </Text>
          {lines.length > 1 && !amount.includes(currency) && (
            <Text variant="caption" color="inkSoft">
              {currency}
            </Text>
          )}
        </View>
      ))}
      {children}
    </Slip>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'baseline', columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
  amount: { flexShrink: 1 },
});
