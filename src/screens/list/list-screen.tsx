import { useCallback, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { isFilterActive } from '../../model/receipt-filter';
import { IconButton } from '../../ui/icon-button';
import { SPACING } from '../../ui/theme';
import { useTotals } from '../shared/queries';
import type { ScreenProps } from '../shared/routes';
import { MainBar } from './main-bar';
import { ReceiptList } from './receipt-list';
import { SearchField } from './search-field';
import { SelectionBar } from './selection-bar';
import { useListFilter } from './use-list-filter';
import { useSelection } from './use-selection';

export function ListScreen({ route }: ScreenProps<'List'>) {
  const [filter, setFilter] = useListFilter(route.params?.filter);
  // The search field shows a keystroke before the list renders its result.
  const listedFilter = useDeferredValue(filter);
  const { selectedIds, selectReceipts, toggleReceipt, endSelection } = useSelection(listedFilter);
  const libraryTotals = useTotals({}).data;
  const isLibraryEmpty = libraryTotals?.receiptCount === 0;
  const clearFilter = useCallback(() => setFilter({}), [setFilter]);

  return (
    <View style={styles.screen}>
      {libraryTotals && (!isLibraryEmpty || isFilterActive(filter)) && (
        <View style={styles.toolbar}>
          <SearchField
            value={filter.searchText ?? ''}
            onChange={(searchText) => setFilter({ ...filter, searchText: searchText || undefined })}
          />
          {selectedIds ? (
            <IconButton icon="close" label="Cancel" hasCaption onPress={endSelection} />
          ) : (
            <IconButton
              icon="checkbox-multiple-marked-outline"
              label="Select"
              hasCaption
              onPress={() => selectReceipts([])}
            />
          )}
        </View>
      )}
      <ReceiptList
        filter={listedFilter}
        selectedIds={selectedIds}
        onToggle={toggleReceipt}
        onClearFilter={clearFilter}
      />
      {selectedIds ? (
        <SelectionBar
          filter={listedFilter}
          selectedIds={[...selectedIds]}
          onSelect={selectReceipts}
          onDone={endSelection}
        />
      ) : (
        libraryTotals && <MainBar filter={filter} onFilterChange={setFilter} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  toolbar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
});
