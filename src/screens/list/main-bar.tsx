import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReceiptFilter } from '../../model/receipt-filter';
import { BottomBar, MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { useIsLargeText } from '../../ui/theme';
import type { AppNavigation } from '../shared/routes';
import { FilterSheet } from './filter-sheet';
import { MenuSheet } from './menu-sheet';

interface MainBarProps {
  filter: ReceiptFilter;
  onFilterChange: (filter: ReceiptFilter) => void;
}

export function MainBar({ filter, onFilterChange }: MainBarProps) {
  const navigation = useNavigation<AppNavigation>();
  const isLargeText = useIsLargeText();
  const [openSheet, setOpenSheet] = useState<'filter' | 'menu' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isFiltered = Boolean(filter.range ?? filter.categoryIds ?? filter.status);
  return (
    <>
      <BottomBar>
        <IconButton
          icon={isFiltered ? 'filter-check' : 'filter-outline'}
          label="Filter"
          hasCaption={!isLargeText}
          onPress={() => setOpenSheet('filter')}
        />
        <Button
          label="Scan"
          icon="camera-outline"
          onPress={() => navigation.navigate('Capture')}
          style={MAIN_ACTION_STYLE}
        />
        <IconButton
          icon="menu"
          label="Menu"
          hasCaption={!isLargeText}
          onPress={() => setOpenSheet('menu')}
        />
      </BottomBar>
      {openSheet === 'filter' && (
        <FilterSheet initialFilter={filter} onApply={onFilterChange} onClose={closeSheet} />
      )}
      {openSheet === 'menu' && <MenuSheet onClose={closeSheet} />}
    </>
  );
}
