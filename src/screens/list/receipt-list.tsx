import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, SectionList, StyleSheet, View } from 'react-native';
import { UNCATEGORIZED_NAME } from '../../model/category';
import type { ReceiptFilter } from '../../model/receipt-filter';
import type { ReceiptListItem } from '../../storage/receipt-list';
import { SPACING } from '../../ui/theme';
import { useCategories, useTotals } from '../shared/queries';
import type { AppNavigation } from '../shared/routes';
import { DeleteReceiptsDialog } from './delete-receipts-dialog';
import { ListFooter } from './list-footer';
import { ListHeader } from './list-header';
import type { ListSection } from './month-sections';
import { ReceiptRow } from './receipt-row';
import { SectionHeading } from './section-heading';
import { useListSections } from './use-list-sections';

/** In screen heights. The default of 21 would mount about 200 rows, each with its own gesture. */
const RENDER_WINDOW_SIZE = 7;

interface ReceiptListProps {
  filter: ReceiptFilter;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onToggle: (receiptId: string) => void;
  onClearFilter: () => void;
}

function renderSectionHeader({ section }: { section: ListSection }) {
  return <SectionHeading title={section.title} description={section.description} />;
}

export const ReceiptList = memo(function ReceiptList(props: ReceiptListProps) {
  const { filter, selectedIds, onToggle, onClearFilter } = props;
  const navigation = useNavigation<AppNavigation>();
  const categories = useCategories();
  const totals = useTotals(filter).data;
  const { sections, isSearching, fetchMoreRows } = useListSections(filter);
  const [receiptToDelete, setReceiptToDelete] = useState<{
    id: string;
    description: string;
  } | null>(null);
  const listRef = useRef<SectionList<ReceiptListItem, ListSection>>(null);

  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [filter]);

  const openReceipt = useCallback(
    (receiptId: string) => {
      Keyboard.dismiss();
      navigation.navigate('Detail', { receiptId });
    },
    [navigation],
  );

  const renderItem = useCallback(
    ({ item }: { item: ReceiptListItem }) => (
      <ReceiptRow
        {...item}
        categoryName={
          categories.find(({ id }) => id === item.categoryId)?.name ?? UNCATEGORIZED_NAME
        }
        isSelected={selectedIds?.has(item.id)}
        onOpen={openReceipt}
        onToggle={onToggle}
        onDelete={setReceiptToDelete}
      />
    ),
    [categories, selectedIds, openReceipt, onToggle],
  );

  if (!sections || !totals) return <View style={styles.fill} />;
  const hasRows = sections.length > 0;
  return (
    <>
      <SectionList
        ref={listRef}
        sections={sections}
        renderItem={renderItem}
        renderSectionHeader={renderSectionHeader}
        ListHeaderComponent={
          <ListHeader
            filter={filter}
            totals={totals}
            onClearFilter={hasRows ? onClearFilter : undefined}
          />
        }
        ListFooterComponent={
          <ListFooter hasRows={hasRows} isSearching={isSearching} onClearFilter={onClearFilter} />
        }
        ListFooterComponentStyle={!hasRows && styles.fill}
        contentContainerStyle={[styles.fill, styles.content]}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={fetchMoreRows}
        stickySectionHeadersEnabled
        windowSize={RENDER_WINDOW_SIZE}
      />
      {receiptToDelete && (
        <DeleteReceiptsDialog
          receiptIds={[receiptToDelete.id]}
          description={receiptToDelete.description}
          onClose={() => setReceiptToDelete(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: { paddingBottom: SPACING.lg },
});
