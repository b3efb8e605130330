import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../model/format-count';
import type { CategoryTotal, CurrencyTotal } from '../../model/totals';
import { Text } from '../../ui/text';
import { SPACING, usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useFormatters } from '../shared/use-formatters';
import { SummarySection } from './summary-section';

interface TotalRowProps {
  label: string;
  total: CurrencyTotal;
  hasDivider?: boolean;
  onPress: () => void;
}

function TotalRow({ label, total, hasDivider, onPress }: TotalRowProps) {
  const palette = usePalette();
  const { formatMoney } = useFormatters();
  const amount = formatMoney(total.totalMinor, total.currency);
  const count = formatCount(total.receiptCount, 'receipt');
  const tax = `Tax ${formatMoney(total.taxMinor, total.currency)}`;
  return (
    <Touchable
      aria-label={`${label} ${amount}, ${count}, ${tax}`}
      onPress={onPress}
      style={[styles.row, hasDivider && styles.divider, { borderBottomColor: palette.rule }]}
    >
      <View style={styles.line}>
        <Text style={styles.text}>{label}</Text>
        <Text isStrong isAmount style={styles.text}>
          {amount}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="secondary" color="inkSoft">
          {count}
        </Text>
        <Text variant="secondary" color="inkSoft" isAmount style={styles.text}>
          {tax}
        </Text>
      </View>
    </Touchable>
  );
}

interface CategoryTotalsProps {
  currencyTotal: CurrencyTotal;
  /** Of the same currency only. */
  categoryTotals: CategoryTotal[];
  /** Receives no ids for all categories. */
  onSelect: (categoryIds?: string[]) => void;
}

export function CategoryTotals({ currencyTotal, categoryTotals, onSelect }: CategoryTotalsProps) {
  return (
    <SummarySection title="By category">
      {categoryTotals.map((total) => (
        <TotalRow
          key={total.categoryId}
          label={total.categoryName}
          total={total}
          hasDivider
          onPress={() => onSelect([total.categoryId])}
        />
      ))}
      <TotalRow label="All categories" total={currencyTotal} onPress={() => onSelect()} />
    </SummarySection>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  divider: { borderBottomWidth: StyleSheet.hairlineWidth },
  line: {
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  text: { flexShrink: 1 },
});
