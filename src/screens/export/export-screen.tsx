import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getYearRange } from '../../model/day';
import { formatCount } from '../../model/format-count';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { Chip, ChipGroup } from '../../ui/chips';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { exportCsv } from '../../workflows/export/export-receipts';
import { useTotals } from '../shared/queries';
import { useServices } from '../shared/services';
import { TotalsSlip } from '../shared/totals-slip';

const YEAR_CHOICE_COUNT = 20;

export function ExportScreen() {
  const services = useServices();
  const currentYear = services.system.getNow().getFullYear();
  const [selectedYear, setSelectedYear] = useState(currentYear - 1);
  const range = getYearRange(selectedYear);
  const totals = useTotals({ range, status: 'reviewed' }).data;
  const exportJob = useMutation({
    mutationFn: () => exportCsv(services, range),
    onError: () => showToast('Export failed — try a smaller range', 'error'),
  });
  if (!totals) return null;

  const years = Array.from({ length: YEAR_CHOICE_COUNT }, (_, index) => currentYear - index);
  return (
    <Screen
      actions={
        <Button
          label="Export"
          isDisabled={totals.receiptCount === 0}
          isBusy={exportJob.isPending}
          onPress={() => exportJob.mutate()}
          style={MAIN_ACTION_STYLE}
        />
      }
    >
      <TotalsSlip
        caption={formatCount(totals.receiptCount, 'receipt')}
        currencies={totals.currencies}
      />
      <ChipGroup label="Year">
        {years.map((year) => (
          <Chip
            key={year}
            label={String(year)}
            isSelected={year === selectedYear}
            onPress={() => setSelectedYear(year)}
          />
        ))}
      </ChipGroup>
      {totals.receiptCount === 0 && <Text>No receipts in this range</Text>}
    </Screen>
  );
}
