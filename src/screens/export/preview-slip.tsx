import type { ExportSelection } from '../../model/export-request';
import { formatCount } from '../../model/format-count';
import { describeFilter } from '../../model/receipt-filter';
import { Text } from '../../ui/text';
import { useCategories, useSettings } from '../shared/queries';
import { TotalsSlip } from '../shared/totals-slip';
import type { ExportPreview } from './use-export-preview';

interface PreviewSlipProps {
  selection: ExportSelection;
  preview: ExportPreview;
}

export function PreviewSlip({ selection, preview }: PreviewSlipProps) {
  const categories = useCategories();
  const { dateFormat } = useSettings();
  const { range, categoryIds, includeDrafts } = selection;
  const { totals, draftCount, undatedDraftCount } = preview;
  return (
    <TotalsSlip
      title={describeFilter({ range, categoryIds }, categories, dateFormat)}
      caption={formatCount(totals.receiptCount, 'receipt')}
      currencies={totals.currencies}
    >
      {draftCount > 0 && (
        <Text variant="secondary" color="check">
          {`${formatCount(draftCount, 'draft')} ${includeDrafts ? 'included' : 'left out'}`}
        </Text>
      )}
      {undatedDraftCount > 0 && (
        <Text variant="secondary" color="check">
          {`${formatCount(undatedDraftCount, 'draft')} without a date left out`}
        </Text>
      )}
    </TotalsSlip>
  );
}
