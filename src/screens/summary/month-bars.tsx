import { StyleSheet, View } from 'react-native';
import { MONTH_NAMES } from '../../model/day';
import { formatCount } from '../../model/format-count';
import type { MonthTotal } from '../../model/totals';
import { Text } from '../../ui/text';
import { SPACING, usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useFormatters } from '../shared/use-formatters';
import { SummarySection } from './summary-section';

interface MonthBarsProps {
  currency: string;
  /** Of `currency` only. */
  monthTotals: MonthTotal[];
  onSelect: (month: number) => void;
}

/** The bars are horizontal, since twelve vertical ones would be too narrow for a thumb. */
export function MonthBars({ currency, monthTotals, onSelect }: MonthBarsProps) {
  const palette = usePalette();
  const { formatMoney } = useFormatters();
  const maxTotalMinor = Math.max(1, ...monthTotals.map(({ totalMinor }) => totalMinor));
  return (
    <SummarySection title="By month">
      {MONTH_NAMES.map((monthName, index) => {
        const month = index + 1;
        const { receiptCount = 0, totalMinor = 0 } =
          monthTotals.find((total) => total.month === month) ?? {};
        const amount = formatMoney(totalMinor, currency);
        const textColor = receiptCount > 0 ? 'ink' : 'inkSoft';
        const width = `${(100 * totalMinor) / maxTotalMinor}%` as const;
        return (
          <Touchable
            key={month}
            aria-label={`${monthName} ${amount}, ${formatCount(receiptCount, 'receipt')}`}
            onPress={() => onSelect(month)}
            style={styles.row}
          >
            <View style={styles.texts}>
              <Text variant="secondary" color={textColor}>
                {monthName}
              </Text>
              <Text variant="secondary" color={textColor} isStrong={receiptCount > 0} isAmount>
                {amount}
              </Text>
            </View>
            <View style={[styles.track, { backgroundColor: palette.desk }]}>
              {receiptCount > 0 && (
                <View style={[styles.bar, { backgroundColor: palette.pen, width }]} />
              )}
            </View>
          </Touchable>
        );
      })}
    </SummarySection>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, justifyContent: 'center', paddingVertical: SPACING.xs },
  texts: {
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  track: { borderRadius: 2, flexDirection: 'row', height: 8 },
  bar: { borderRadius: 2, minWidth: 2 },
});
