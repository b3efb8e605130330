import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { UNCATEGORIZED_NAME } from '../../model/category';
import { PAYMENT_METHOD_LABELS, type Receipt } from '../../model/receipt';
import { chooseAmountVariant } from '../../ui/amount-variant';
import { Slip } from '../../ui/slip';
import { Text } from '../../ui/text';
import { SPACING, usePalette } from '../../ui/theme';
import { DraftBadge } from '../shared/draft-badge';
import { useCategories } from '../shared/queries';
import { useFormatters } from '../shared/use-formatters';

function FieldRow({ label, value }: { label: string; value: string | null }) {
  return (
    <View accessible style={styles.row}>
      <Text variant="secondary" color="inkSoft">
        {label}
      </Text>
      <Text variant="secondary" color={value ? 'ink' : 'inkSoft'} selectable style={styles.value}>
        {value || 'None'}
      </Text>
    </View>
  );
}

/** Every field of a receipt, read-only. */
export function ReceiptSlip({ receipt }: { receipt: Receipt }) {
  const { store, date, totalMinor, taxMinor, currency, paymentMethod, note } = receipt;
  const palette = usePalette();
  const { formatDay, formatMoney } = useFormatters();
  const category = useCategories().find(({ id }) => id === receipt.categoryId);
  const total = totalMinor === null ? 'No total' : formatMoney(totalMinor, currency);
  const { fontScale } = useWindowDimensions();
  return (
    <Slip>
      {receipt.status === 'draft' && <DraftBadge />}
      <Text role="heading" isStrong color={store ? 'ink' : 'inkSoft'} selectable>
        {store || 'No store'}
      </Text>
      <Text
        variant={chooseAmountVariant(fontScale * total.length)}
        isStrong
        color={totalMinor === null ? 'inkSoft' : 'ink'}
        isAmount
        selectable
      >
        {total}
      </Text>
      <View style={[styles.rows, { borderTopColor: palette.rule }]}>
        <FieldRow label="Date" value={date && formatDay(date)} />
        <FieldRow label="Tax" value={taxMinor === null ? null : formatMoney(taxMinor, currency)} />
        <FieldRow label="Currency" value={currency} />
        <FieldRow label="Category" value={category?.name ?? UNCATEGORIZED_NAME} />
        <FieldRow
          label="Payment method"
          value={paymentMethod && PAYMENT_METHOD_LABELS[paymentMethod]}
        />
        <FieldRow label="Note" value={note} />
      </View>
    </Slip>
  );
}

const styles = StyleSheet.create({
  rows: {
    borderTopWidth: StyleSheet.hairlineWidth,
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    paddingTop: SPACING.md,
  },
  row: {
    columnGap: SPACING.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  value: { maxWidth: '100%' },
});
