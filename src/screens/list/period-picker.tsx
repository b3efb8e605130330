import { useState } from 'react';
import {
  getLocalDay,
  getMonthRange,
  getYear,
  getYearRange,
  MONTH_NAMES,
  type DayRange,
} from '../../model/day';
import { findCalendarPeriod } from '../../model/period';
import { Chip, ChipGroup } from '../../ui/chips';
import { CustomRangeFields } from '../shared/custom-range-fields';
import { useServices } from '../shared/services';
import { useReceiptYears } from '../shared/use-receipt-years';

interface PeriodPickerProps {
  /** Undefined for all time, and null while a custom range is invalid. */
  range: DayRange | undefined | null;
  onChange: (range: DayRange | undefined | null) => void;
}

export function PeriodPicker({ range, onChange }: PeriodPickerProps) {
  const today = getLocalDay(useServices().system.getNow());
  const receiptYears = useReceiptYears();
  const [isCustom, setIsCustom] = useState(Boolean(range && !findCalendarPeriod(range)));
  const period = range && !isCustom ? findCalendarPeriod(range) : null;
  const currentYear = getYear(today);
  const years = [...new Set([currentYear, period?.year ?? currentYear, ...receiptYears])];
  years.sort((first, second) => second - first);

  function choosePeriod(periodRange: DayRange | undefined) {
    setIsCustom(false);
    onChange(periodRange);
  }

  function chooseCustomRange() {
    setIsCustom(true);
    if (range === undefined) onChange({ from: getYearRange(currentYear).from, to: today });
  }

  return (
    <>
      <ChipGroup label="Period">
        <Chip
          label="All time"
          isSelected={range === undefined}
          onPress={() => choosePeriod(undefined)}
        />
        {years.map((year) => (
          <Chip
            key={year}
            label={String(year)}
            isSelected={period?.year === year}
            onPress={() => choosePeriod(getYearRange(year))}
          />
        ))}
        <Chip label="Custom range" isSelected={isCustom} onPress={chooseCustomRange} />
      </ChipGroup>
      {period && (
        <ChipGroup label="Month">
          <Chip
            label="Whole year"
            isSelected={period.month === undefined}
            onPress={() => choosePeriod(getYearRange(period.year))}
          />
          {MONTH_NAMES.map((name, index) => (
            <Chip
              key={name}
              label={name.slice(0, 3)}
              isSelected={period.month === index + 1}
              onPress={() => choosePeriod(getMonthRange(period.year, index + 1))}
            />
          ))}
        </ChipGroup>
      )}
      {isCustom && <CustomRangeFields range={range ?? null} onChange={onChange} />}
    </>
  );
}
