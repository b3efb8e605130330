import { useState } from 'react';
import { getMonthRange, getYear, getYearRange, type DayRange } from '../../model/day';
import { describePeriod, isSameRange } from '../../model/period';
import { Chip, ChipGroup } from '../../ui/chips';
import { useSettings } from '../shared/queries';
import { useReceiptYears } from '../shared/use-receipt-years';
import { CustomRangeSheet, YearSheet } from './range-sheets';

/** Older years are behind "Other year". */
const MAX_RECEIPT_YEAR_COUNT = 4;

function listYearParts(year: number) {
  const quarters = [1, 2, 3, 4].map((quarter) => ({
    label: `Q${quarter}`,
    range: getMonthRange(year, quarter * 3 - 2, 3),
  }));
  return [{ label: 'All', range: getYearRange(year) }, ...quarters];
}

interface RangePickerProps {
  range: DayRange;
  currentYear: number;
  onChange: (range: DayRange) => void;
}

export function RangePicker({ range, currentYear, onChange }: RangePickerProps) {
  const { dateFormat, lastExportRange } = useSettings();
  const receiptYears = useReceiptYears().slice(0, MAX_RECEIPT_YEAR_COUNT);
  const [openSheet, setOpenSheet] = useState<'year' | 'custom' | null>(null);
  const yearParts = listYearParts(getYear(range.from));
  const selectedPart = yearParts.find((part) => isSameRange(part.range, range));
  const selectedYear = selectedPart ? getYear(range.from) : null;
  const years = [
    ...new Set([currentYear, currentYear - 1, selectedYear ?? currentYear, ...receiptYears]),
  ].sort((first, second) => second - first);

  function selectRange(selectedRange: DayRange) {
    setOpenSheet(null);
    onChange(selectedRange);
  }

  return (
    <>
      <ChipGroup label="Date range">
        {years.map((year) => (
          <Chip
            key={year}
            label={String(year)}
            isSelected={year === selectedYear}
            onPress={() => selectRange(getYearRange(year))}
          />
        ))}
        <Chip label="Other year" onPress={() => setOpenSheet('year')} />
        <Chip
          label="Custom range"
          isSelected={!selectedPart}
          onPress={() => setOpenSheet('custom')}
        />
        {lastExportRange && (
          <Chip
            role="button"
            label={`Last used: ${describePeriod(lastExportRange, dateFormat)}`}
            onPress={() => selectRange(lastExportRange)}
          />
        )}
      </ChipGroup>
      {selectedPart && (
        <ChipGroup label="Quarter">
          {yearParts.map((part) => (
            <Chip
              key={part.label}
              label={part.label}
              isSelected={part === selectedPart}
              onPress={() => selectRange(part.range)}
            />
          ))}
        </ChipGroup>
      )}
      {openSheet === 'year' && (
        <YearSheet
          currentYear={currentYear}
          selectedYear={selectedYear}
          onSelect={(year) => selectRange(getYearRange(year))}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'custom' && (
        <CustomRangeSheet
          initialRange={range}
          onSelect={selectRange}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
