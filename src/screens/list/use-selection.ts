import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { ReceiptFilter } from '../../model/receipt-filter';

/**
 * The selected receipts, or null outside selection mode. A new `filter` deselects everything, so
 * that a bulk action never reaches a receipt that is no longer listed.
 */
export function useSelection(filter: ReceiptFilter) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const [previousFilter, setPreviousFilter] = useState(filter);
  const isSelecting = selectedIds !== null;
  if (filter !== previousFilter) {
    setPreviousFilter(filter);
    if (isSelecting) setSelectedIds(new Set());
  }

  const endSelection = useCallback(() => setSelectedIds(null), []);
  const selectReceipts = useCallback((ids: string[]) => setSelectedIds(new Set(ids)), []);
  const toggleReceipt = useCallback((id: string) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (nextIds.has(id)) nextIds.delete(id);
      else nextIds.add(id);
      return nextIds;
    });
  }, []);

  // The cleanup runs when another screen takes the focus.
  useFocusEffect(useCallback(() => endSelection, [endSelection]));

  useEffect(() => {
    if (!isSelecting || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      endSelection();
      return true;
    });
    return () => subscription.remove();
  }, [isSelecting, endSelection]);

  return { selectedIds, selectReceipts, toggleReceipt, endSelection };
}
