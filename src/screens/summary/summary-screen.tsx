import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EARLIEST_DAY, getMonthRange, getYear } from '../../model/day';
import { formatCount } from '../../model/format-count';
import type { ReceiptFilter } from '../../model/receipt-filter';
import type { CurrencyTotal } from '../../model/totals';
import { listReceiptYears } from '../../storage/receipt-years';
import { getYearSummary } from '../../storage/year-summary';
import { Chip, ChipGroup } from '../../ui/chips';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import type { ScreenProps } from '../shared/routes';
import { useServices } from '../shared/services';
import { TotalsSlip } from '../shared/totals-slip';
import { CategoryTotals } from './category-totals';
import { MonthBars } from './month-bars';

/** Opens on the latest year that has receipts. */
export function SummaryScreen({ navigation }: ScreenProps<'Summary'>) {
  const { db, system } = useServices();
  const currentYear = system.getNow().getFullYear();
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const [selectedCurrency, setSelectedCurrency] = useState<string | null>(null);
  const { data: summary } = useQuery({
    queryKey: ['receipts', 'summary', selectedYear],
    queryFn: async () =>
      getYearSummary(db, selectedYear ?? (await listReceiptYears(db))[0] ?? currentYear),
    placeholderData: keepPreviousData,
    // The result holds category names, which can change without any receipt changing.
    gcTime: 0,
  });
  if (!summary) return null;

  const { filter, totals, monthTotals, categoryTotals, draftCount } = summary;
  const year = selectedYear ?? summary.year;
  const currencyTotal =
    totals.currencies.find(({ currency }) => currency === selectedCurrency) ?? totals.currencies[0];
  const isShownCurrency = ({ currency }: CurrencyTotal) => currency === currencyTotal?.currency;

  function openList(changes: ReceiptFilter) {
    navigation.popTo('List', { filter: { ...filter, ...changes } });
  }

  return (
    <Screen>
      <View style={styles.yearRow}>
        <IconButton
          icon="chevron-left"
          label="Previous year"
          isDisabled={year <= getYear(EARLIEST_DAY)}
          onPress={() => setSelectedYear(year - 1)}
        />
        <Text role="heading" aria-live="polite" variant="title" isAmount>
          {year}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next year"
          isDisabled={year >= currentYear}
          onPress={() => setSelectedYear(year + 1)}
        />
      </View>
      <TotalsSlip
        caption={formatCount(totals.receiptCount, 'receipt')}
        currencies={totals.currencies}
      >
        {draftCount > 0 && (
          <Text variant="secondary" color="check">
            {`${formatCount(draftCount, 'draft')} left out`}
          </Text>
        )}
      </TotalsSlip>
      {totals.currencies.length > 1 && (
        <ChipGroup label="Currency">
          {totals.currencies.map((total) => (
            <Chip
              key={total.currency}
              label={total.currency}
              isSelected={isShownCurrency(total)}
              onPress={() => setSelectedCurrency(total.currency)}
            />
          ))}
        </ChipGroup>
      )}
      {currencyTotal ? (
        <>
          <MonthBars
            currency={currencyTotal.currency}
            monthTotals={monthTotals.filter(isShownCurrency)}
            onSelect={(month) => openList({ range: getMonthRange(summary.year, month) })}
          />
          <CategoryTotals
            currencyTotal={currencyTotal}
            categoryTotals={categoryTotals.filter(isShownCurrency)}
            onSelect={(categoryIds) => openList({ categoryIds })}
          />
        </>
      ) : (
        <EmptyState
          icon="chart-bar"
          title={`No reviewed receipts in ${summary.year}`}
          message="Use the arrows to choose another year."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  yearRow: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
});
