import { StyleSheet, View } from 'react-native';
import type { ReceiptListItem } from '../../storage/receipt-list';
import { Text } from '../../ui/text';
import { SPACING, usePalette } from '../../ui/theme';
import { Thumbnail } from '../../ui/thumbnail';
import { Touchable } from '../../ui/touchable';
import { useServices } from '../shared/services';
import { useFormatters } from '../shared/use-formatters';

export function ReceiptRow({ item, onPress }: { item: ReceiptListItem; onPress: () => void }) {
  const palette = usePalette();
  const { files } = useServices();
  const { formatDay, formatMoney } = useFormatters();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, { backgroundColor: palette.paper, borderBottomColor: palette.rule }]}
    >
      <Thumbnail uri={item.thumbnailPath && files.getUri(item.thumbnailPath)} />
      <View style={styles.description}>
        <Text numberOfLines={2}>{item.store || 'No store'}</Text>
        <Text variant="secondary" color="inkSoft">
          {item.date === null ? 'No date' : formatDay(item.date)}
        </Text>
      </View>
      <View style={styles.amount}>
        {item.totalMinor !== null && (
          <Text isStrong isAmount>
            {formatMoney(item.totalMinor, item.currency)}
          </Text>
        )}
        {item.status === 'draft' && (
          <Text variant="caption" color="check" isStrong>
            Needs review
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 72,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  description: { flex: 1 },
  amount: { alignItems: 'flex-end' },
});
