import { useState } from 'react';
import { formatCount } from '../../model/format-count';
import { STATUS_LABELS, type ReceiptFilter } from '../../model/receipt-filter';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { Chip, ChipGroup } from '../../ui/chips';
import { Sheet } from '../../ui/sheet';
import { useIsLargeText } from '../../ui/theme';
import { CategoryChips } from '../shared/category-chips';
import { useTotals } from '../shared/queries';
import { PeriodPicker } from './period-picker';

const STATUS_CHOICES = [undefined, 'draft', 'reviewed'] as const;

interface FilterSheetProps {
  initialFilter: ReceiptFilter;
  onApply: (filter: ReceiptFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ initialFilter, onApply, onClose }: FilterSheetProps) {
  const isLargeText = useIsLargeText();
  const { searchText } = initialFilter;
  const [range, setRange] = useState<ReceiptFilter['range'] | null>(initialFilter.range);
  const [status, setStatus] = useState(initialFilter.status);
  const [categoryIds, setCategoryIds] = useState(initialFilter.categoryIds ?? []);
  const filter = {
    searchText,
    range: range ?? undefined,
    status,
    categoryIds: categoryIds.length > 0 ? categoryIds : undefined,
  };
  const totals = useTotals(filter).data;
  const isRangeValid = range !== null;

  function getShowLabel() {
    if (!totals || !isRangeValid) return 'Show';
    return `Show ${isLargeText ? totals.receiptCount : formatCount(totals.receiptCount, 'receipt')}`;
  }

  function applyFilter(nextFilter: ReceiptFilter) {
    onApply(nextFilter);
    onClose();
  }

  return (
    <Sheet
      title="Filter"
      onClose={onClose}
      actions={
        <>
          <Button label="Clear" variant="text" onPress={() => applyFilter({ searchText })} />
          <Button
            label={getShowLabel()}
            isDisabled={!isRangeValid}
            onPress={() => applyFilter(filter)}
            style={MAIN_ACTION_STYLE}
          />
        </>
      }
    >
      <PeriodPicker range={range} onChange={setRange} />
      <ChipGroup label="Status">
        {STATUS_CHOICES.map((choice) => (
          <Chip
            key={choice ?? 'any'}
            label={choice ? STATUS_LABELS[choice] : 'Any'}
            isSelected={choice === status}
            onPress={() => setStatus(choice)}
          />
        ))}
      </ChipGroup>
      <ChipGroup label="Category" role="group">
        <CategoryChips selectedIds={categoryIds} onChange={setCategoryIds} />
      </ChipGroup>
    </Sheet>
  );
}
