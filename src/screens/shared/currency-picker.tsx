import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { getCurrencyName, searchCurrencies } from '../../model/currency-search';
import { listRecentCurrencies } from '../../storage/recent-currencies';
import { TextField } from '../../ui/field';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useSettings } from './queries';
import { useServices } from './services';

interface CurrencyPickerProps {
  selectedCode: string;
  onSelect: (code: string) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function CurrencyPicker({ selectedCode, onSelect, onClose }: CurrencyPickerProps) {
  const { db } = useServices();
  const { defaultCurrency } = useSettings();
  const [searchText, setSearchText] = useState('');
  const { data: recentCodes = [] } = useQuery({
    queryKey: ['receipts', 'recentCurrencies'],
    queryFn: () => listRecentCurrencies(db),
  });

  function selectCode(code: string) {
    onSelect(code);
    onClose();
  }

  return (
    <Sheet title="Currency" onClose={onClose} isScrollable={false}>
      <View style={styles.gutters}>
        <TextField
          label="Search currencies"
          placeholder="Code, name or country"
          autoCapitalize="none"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlatList
        role="radiogroup"
        aria-label="Currencies"
        data={searchCurrencies(searchText, [selectedCode, defaultCurrency, ...recentCodes])}
        keyExtractor={(code) => code}
        renderItem={({ item: code }) => (
          <ListRow
            label={`${code} · ${getCurrencyName(code)}`}
            isSelected={code === selectedCode}
            onPress={() => selectCode(code)}
          />
        )}
        ListEmptyComponent={
          <Text color="inkSoft" style={styles.emptyMessage}>
            No currency matches. Try its three-letter code.
          </Text>
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.gutters}
        style={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg },
  // A fixed height keeps the search field still while the results change.
  list: { flexShrink: 1, height: 440 },
  emptyMessage: { paddingVertical: SPACING.lg },
});
