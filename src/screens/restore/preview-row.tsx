import { StyleSheet, View } from 'react-native';
import type { ReceiptSummary } from '../../storage/restore-rows';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING, usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useFormatters } from '../shared/use-formatters';

export type PreviewItem = ReceiptSummary & { localVersion?: ReceiptSummary };

interface PreviewRowProps {
  item: PreviewItem;
  /** When given, the row is a checkbox. */
  onToggle?: () => void;
  isSelected?: boolean;
}

function getStoreLabel({ store }: ReceiptSummary): string {
  return store || 'No store';
}

export function PreviewRow({ item, onToggle, isSelected }: PreviewRowProps) {
  const palette = usePalette();
  const { formatDay, formatMoney } = useFormatters();

  function formatDetails({ date, totalMinor, currency }: ReceiptSummary): string {
    const day = date === null ? 'No date' : formatDay(date);
    return totalMinor === null ? day : `${day} · ${formatMoney(totalMinor, currency)}`;
  }

  function formatSummary(receipt: ReceiptSummary): string {
    return `${getStoreLabel(receipt)} · ${formatDetails(receipt)}`;
  }

  const localSummary = formatSummary(item.localVersion ?? item);
  const rowStyle = [styles.row, { backgroundColor: palette.paper, borderColor: palette.rule }];
  const texts = (
    <View style={styles.texts}>
      <Text>{getStoreLabel(item)}</Text>
      <Text variant="secondary" color="inkSoft" isAmount>
        {formatDetails(item)}
      </Text>
      {localSummary !== formatSummary(item) && (
        <Text variant="caption" color="check" isAmount>
          {`Replaces ${localSummary}`}
        </Text>
      )}
    </View>
  );
  if (!onToggle) {
    return (
      <View accessible style={rowStyle}>
        {texts}
      </View>
    );
  }
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle} style={rowStyle}>
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isSelected ? 'pen' : 'outline'}
      />
      {texts}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
