import { useState } from 'react';
import { EARLIEST_DAY, getYear, type DayRange } from '../../model/day';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { Chip, ChipGroup } from '../../ui/chips';
import { Sheet } from '../../ui/sheet';
import { CustomRangeFields } from '../shared/custom-range-fields';

interface YearSheetProps {
  currentYear: number;
  selectedYear: number | null;
  onSelect: (year: number) => void;
  onClose: () => void;
}

export function YearSheet({ currentYear, selectedYear, onSelect, onClose }: YearSheetProps) {
  const yearCount = currentYear - getYear(EARLIEST_DAY) + 1;
  const years = Array.from({ length: yearCount }, (_, index) => currentYear - index);
  return (
    <Sheet title="Other year" onClose={onClose}>
      <ChipGroup label="Year">
        {years.map((year) => (
          <Chip
            key={year}
            label={String(year)}
            isSelected={year === selectedYear}
            onPress={() => onSelect(year)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}

interface CustomRangeSheetProps {
  initialRange: DayRange;
  onSelect: (range: DayRange) => void;
  onClose: () => void;
}

export function CustomRangeSheet({ initialRange, onSelect, onClose }: CustomRangeSheetProps) {
  const [range, setRange] = useState<DayRange | null>(initialRange);
  return (
    <Sheet
      title="Custom range"
      onClose={onClose}
      actions={
        <Button
          label="Use this range"
          isDisabled={range === null}
          onPress={() => range && onSelect(range)}
          style={MAIN_ACTION_STYLE}
        />
      }
    >
      <CustomRangeFields range={initialRange} onChange={setRange} />
    </Sheet>
  );
}
