import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNCATEGORIZED_NAME } from '../../model/category';
import { formatCount } from '../../model/format-count';
import type { ReceiptFilter } from '../../model/receipt-filter';
import { setReceiptsCategory } from '../../storage/bulk-edits';
import { listReceiptIds } from '../../storage/receipt-list';
import { BottomBar, MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { SPACING, useIsLargeText } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { CategoryPicker } from '../shared/category-picker';
import { useCategories, useInvalidateQueries, useTotals } from '../shared/queries';
import { useServices } from '../shared/services';
import { useAction } from '../shared/use-action';
import { DeleteReceiptsDialog } from './delete-receipts-dialog';

interface SelectionBarProps {
  filter: ReceiptFilter;
  selectedIds: string[];
  onSelect: (receiptIds: string[]) => void;
  onDone: () => void;
}

export function SelectionBar({ filter, selectedIds, onSelect, onDone }: SelectionBarProps) {
  const { db, system } = useServices();
  const isLargeText = useIsLargeText();
  const categories = useCategories();
  const invalidateQueries = useInvalidateQueries();
  const listedCount = useTotals(filter).data?.receiptCount ?? 0;
  const [openSheet, setOpenSheet] = useState<'category' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isEmpty = selectedIds.length === 0;

  const selectAllAction = useAction(
    async () => onSelect(await listReceiptIds(db, filter)),
    "Couldn't select the receipts",
  );
  const categorizeAction = useAction(async (categoryId: string | null) => {
    await setReceiptsCategory(db, selectedIds, categoryId, system.getNow());
    await invalidateQueries('receipts');
    onDone();
    const name = categories.find(({ id }) => id === categoryId)?.name ?? UNCATEGORIZED_NAME;
    showToast(`${formatCount(selectedIds.length, 'receipt')} moved to ${name}`);
  }, "Couldn't set the category. Nothing was changed");

  return (
    <>
      <BottomBar>
        <View style={styles.countRow}>
          <Text aria-live="polite" isStrong>
            {selectedIds.length} selected
          </Text>
          {selectedIds.length < listedCount ? (
            <Button
              label={isLargeText ? 'All' : 'Select all'}
              variant="text"
              onPress={() => selectAllAction.run()}
              style={styles.selectButton}
            />
          ) : (
            <Button
              label={isLargeText ? 'None' : 'Select none'}
              variant="text"
              isDisabled={isEmpty}
              onPress={() => onSelect([])}
              style={styles.selectButton}
            />
          )}
        </View>
        <IconButton
          icon="trash-can-outline"
          label="Delete"
          color="danger"
          hasCaption={!isLargeText}
          isDisabled={isEmpty}
          onPress={() => setOpenSheet('delete')}
        />
        <Button
          label="Set category"
          isDisabled={isEmpty}
          isBusy={categorizeAction.isPending}
          onPress={() => setOpenSheet('category')}
          style={MAIN_ACTION_STYLE}
        />
      </BottomBar>
      {openSheet === 'category' && (
        <CategoryPicker onSelect={categorizeAction.run} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <DeleteReceiptsDialog receiptIds={selectedIds} onClose={closeSheet} onDeleted={onDone} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  countRow: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
    width: '100%',
  },
  selectButton: { paddingHorizontal: 0 },
});
