import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../model/format-count';
import { describeFilter, type ReceiptFilter } from '../../model/receipt-filter';
import type { Totals } from '../../model/totals';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { BackupReminder } from '../shared/backup-reminder';
import { ImportProgress } from '../shared/import-progress';
import { useCategories, useSettings, useTotals } from '../shared/queries';
import type { AppNavigation } from '../shared/routes';
import { TotalsSlip } from '../shared/totals-slip';

/** Counts every draft, whatever the filter, as the review queue does. */
function ReviewQueueButton() {
  const navigation = useNavigation<AppNavigation>();
  const palette = usePalette();
  const draftCount = useTotals({}).data?.draftCount ?? 0;
  if (draftCount === 0) return null;
  const label = formatCount(draftCount, 'receipt needs review', 'receipts need review');
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('ReviewQueue')}
      style={[styles.reviewButton, { backgroundColor: palette.highlight }]}
    >
      <Text color="check" isStrong style={styles.reviewLabel}>
        {label}
      </Text>
      <Icon name="chevron-right" color="check" />
    </Touchable>
  );
}

function describeCounts({ receiptCount, draftCount }: Totals): string {
  const receipts = formatCount(receiptCount, 'receipt');
  return draftCount > 0 ? `${receipts}, including ${formatCount(draftCount, 'draft')}` : receipts;
}

interface ListHeaderProps {
  filter: ReceiptFilter;
  totals: Totals;
  /** Absent when the empty state offers the same button. */
  onClearFilter?: () => void;
}

export const ListHeader = memo(function ListHeader({
  filter,
  totals,
  onClearFilter,
}: ListHeaderProps) {
  const categories = useCategories();
  const { dateFormat } = useSettings();
  const filterDescription = describeFilter(filter, categories, dateFormat);
  return (
    <View style={styles.header}>
      <TotalsSlip
        title={filterDescription}
        caption={describeCounts(totals)}
        currencies={totals.currencies}
      >
        {filterDescription !== '' && onClearFilter && (
          <Button
            label="Clear filters"
            variant="text"
            onPress={onClearFilter}
            style={styles.clearButton}
          />
        )}
      </TotalsSlip>
      {/* A search needs the room above the keyboard for its results. */}
      {!filter.searchText && (
        <>
          <ImportProgress />
          <ReviewQueueButton />
          <BackupReminder />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  clearButton: { alignSelf: 'flex-start', marginBottom: -SPACING.md, marginLeft: -SPACING.lg },
  reviewButton: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  reviewLabel: { flex: 1 },
});
