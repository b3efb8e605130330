import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { formatCount } from '../../model/format-count';
import { LIST_PAGE_SIZE, listReceipts, type ListCursor } from '../../storage/receipt-list';
import { BottomBar, MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { SPACING } from '../../ui/theme';
import { useTotals } from '../shared/queries';
import type { ScreenProps } from '../shared/routes';
import { useServices } from '../shared/services';
import { TotalsSlip } from '../shared/totals-slip';
import { MenuSheet } from './menu-sheet';
import { ReceiptRow } from './receipt-row';

export function ListScreen({ navigation, route }: ScreenProps<'List'>) {
  const { db } = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const filter = route.params?.filter ?? {};
  const totals = useTotals(filter).data;
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: ['receipts', 'list', filter],
    queryFn: ({ pageParam }) => listReceipts(db, filter, pageParam),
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
          >
            {totals.draftCount > 0 && (
              <Button
                label={formatCount(
                  totals.draftCount,
                  'receipt needs review',
                  'receipts need review',
                )}
                variant="text"
                onPress={() => navigation.navigate('ReviewQueue')}
              />
            )}
          </TotalsSlip>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyState title="No receipts yet" message="Everything stays on this phone">
            <Button
              label="Add without photo"
              variant="text"
              onPress={() => navigation.navigate('Review', {})}
            />
            <Button label="Restore" variant="text" onPress={() => navigation.navigate('Restore')} />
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
      {isMenuOpen && <MenuSheet onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  header: { padding: SPACING.lg },
});
