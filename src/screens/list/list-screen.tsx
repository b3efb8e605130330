import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { formatCount } from '../../model/format-count';
import { LIST_PAGE_SIZE, listReceipts, type ListCursor } from '../../storage/receipt-list';
import { BottomBar, MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { SPACING } from '../../ui/theme';
import { useTotals } from '../shared/queries';
import type { ScreenProps } from '../shared/routes';
import { useServices } from '../shared/services';
import { TotalsSlip } from '../shared/totals-slip';
import { ReceiptRow } from './receipt-row';

export function ListScreen({ navigation }: ScreenProps<'List'>) {
  const { db } = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const totals = useTotals({}).data;
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: ['receipts', 'list'],
    queryFn: ({ pageParam }) => listReceipts(db, {}, pageParam),
    initialPageParam: null as ListCursor | null,
    getNextPageParam: (lastPage) => lastPage[LIST_PAGE_SIZE - 1],
  });
  if (!data || !totals) return null;

  return (
    <View style={styles.screen}>
      <FlatList
        data={data.pages.flat()}
        contentContainerStyle={styles.content}
        onEndReached={() => void fetchNextPage()}
        renderItem={({ item }) => (
          <ReceiptRow
            item={item}
            onPress={() => navigation.navigate('Review', { receiptId: item.id })}
          />
        )}
        ListHeaderComponent={
          <TotalsSlip
            caption={formatCount(totals.receiptCount, 'receipt')}
            currencies={totals.currencies}
          />
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyState title="No receipts yet" message="Everything stays on this phone">
            <Button
              label="Add without photo"
              variant="text"
              onPress={() => navigation.navigate('Review', {})}
            />
          </EmptyState>
        }
      />
      <BottomBar>
        <Button
          label="Scan"
          icon="camera-outline"
          onPress={() => navigation.navigate('Capture')}
          style={MAIN_ACTION_STYLE}
        />
        <IconButton icon="menu" label="Menu" hasCaption onPress={() => setIsMenuOpen(true)} />
      </BottomBar>
      {isMenuOpen && (
        <Sheet title="Menu" onClose={() => setIsMenuOpen(false)}>
          <ListRow
            label="Export"
            icon="export-variant"
            onPress={() => {
              setIsMenuOpen(false);
              navigation.navigate('Export');
            }}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  header: { padding: SPACING.lg },
});
