import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReceiptListItem } from '../../storage/receipt-list';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useIsLargeText, usePalette } from '../../ui/theme';
import { Thumbnail } from '../../ui/thumbnail';
import { Touchable } from '../../ui/touchable';
import { useServices } from '../shared/services';
import { useFormatters } from '../shared/use-formatters';
import { SwipeToDelete } from './swipe-to-delete';

const DRAFT_BADGE = 'Needs review';
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** The item is spread into the props, so that `memo` compares its values and not its identity. */
interface ReceiptRowProps extends ReceiptListItem {
  categoryName: string;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onOpen: (receiptId: string) => void;
  onToggle: (receiptId: string) => void;
  onDelete: (receipt: { id: string; description: string }) => void;
}

export const ReceiptRow = memo(function ReceiptRow(props: ReceiptRowProps) {
  const { id, thumbnailPath, categoryName, matchedLine, isSelected, onOpen, onToggle } = props;
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const { files } = useServices();
  const { formatDay, formatMoney } = useFormatters();

  const isSelecting = isSelected !== undefined;
  const isDraft = props.status === 'draft';
  const title = props.store || props.fileName || 'No store';
  const date = props.date === null ? 'No date' : formatDay(props.date);
  const amount = props.totalMinor === null ? null : formatMoney(props.totalMinor, props.currency);
  const description = [title, date, amount].filter(Boolean).join(', ');
  const requestDeletion = () => props.onDelete({ id, description });

  return (
    <SwipeToDelete isEnabled={!isSelecting} onDelete={requestDeletion}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={[description, categoryName, isDraft && DRAFT_BADGE, matchedLine]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={isSelecting ? undefined : ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && requestDeletion()
        }
        onPress={() => (isSelecting ? onToggle(id) : onOpen(id))}
        onLongPress={() => onToggle(id)}
        style={[
          styles.row,
          {
            backgroundColor: isSelected ? palette.penSoft : palette.paper,
            borderBottomColor: palette.rule,
          },
        ]}
      >
        {isSelecting && (
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isSelected ? 'pen' : 'outline'}
          />
        )}
        <Thumbnail uri={thumbnailPath && files.getUri(thumbnailPath)} />
        <View style={[styles.body, !isLargeText && styles.columns]}>
          <View style={!isLargeText && styles.body}>
            <Text numberOfLines={2} color={props.store ? 'ink' : 'inkSoft'}>
              {title}
            </Text>
            <Text variant="secondary" color="inkSoft" numberOfLines={2}>
              {date} · {categoryName}
            </Text>
            {matchedLine !== undefined && (
              <Text variant="secondary" isStrong>
                “{matchedLine}”
              </Text>
            )}
          </View>
          <View style={isLargeText ? styles.amountBeneath : styles.amountBeside}>
            {amount !== null && (
              <Text isStrong isAmount>
                {amount}
              </Text>
            )}
            {isDraft && (
              <Text
                variant="caption"
                color="check"
                isStrong
                style={[styles.badge, { backgroundColor: palette.highlight }]}
              >
                {DRAFT_BADGE}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
    </SwipeToDelete>
  );
});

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
  body: { flex: 1 },
  columns: { flexDirection: 'row', gap: SPACING.sm },
  amountBeside: { alignItems: 'flex-end' },
  amountBeneath: { alignItems: 'flex-start' },
  badge: {
    borderRadius: RADIUS.thumbnail,
    overflow: 'hidden',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
  },
});
