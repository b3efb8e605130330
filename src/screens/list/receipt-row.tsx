import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { ReceiptListItem } from '../../storage/receipt-list';
import { Icon } from '../../ui/icon';
import { SPACING, useIsLargeText, usePalette } from '../../ui/theme';
import { Thumbnail } from '../../ui/thumbnail';
import { Touchable } from '../../ui/touchable';
import { DRAFT_BADGE_LABEL } from '../shared/draft-badge';
import { useServices } from '../shared/services';
import { useFormatters } from '../shared/use-formatters';
import { RowTexts } from './row-texts';
import { SwipeToDelete } from './swipe-to-delete';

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
  const swipeOffsetX = useSharedValue(0);

  const isSelecting = isSelected !== undefined;
  const isDraft = props.status === 'draft';
  const title = props.store || props.fileName || 'No store';
  const date = props.date && formatDay(props.date);
  const amount = props.totalMinor === null ? null : formatMoney(props.totalMinor, props.currency);
  const details = date ? `${date} · ${categoryName}` : categoryName;
  const description = [title, date, amount].filter(Boolean).join(', ');
  const requestDeletion = () => props.onDelete({ id, description });

  function handlePress() {
    // The release that ends a swipe can also arrive as a press.
    if (swipeOffsetX.get() !== 0) return;
    if (isSelecting) onToggle(id);
    else onOpen(id);
  }

  return (
    <SwipeToDelete offsetX={swipeOffsetX} isEnabled={!isSelecting} onDelete={requestDeletion}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={[description, categoryName, isDraft && DRAFT_BADGE_LABEL, matchedLine]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={isSelecting ? undefined : ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && requestDeletion()
        }
        onPress={handlePress}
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
        {!(isSelecting && isLargeText) && (
          <Thumbnail uri={thumbnailPath && files.getUri(thumbnailPath)} />
        )}
        <RowTexts
          title={title}
          details={details}
          amount={amount}
          isDraft={isDraft}
          matchedLine={matchedLine}
        />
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
});
