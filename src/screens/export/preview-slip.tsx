import type { ExportSelection } from '../../model/export-request';
import { formatCount } from '../../model/format-count';
import { describeFilter } from '../../model/receipt-filter';
import { Text } from '../../ui/text';
import { useCategories, useSettings } from '../shared/queries';
import { TotalsSlip } from '../shared/totals-slip';
import type { ExportPreview } from './use-export-preview';

function describeDrafts({ draftCount, undatedDraftCount }: ExportPreview, includeDrafts: boolean) {
  const datedDrafts = `${formatCount(draftCount, 'draft')} ${includeDrafts ? 'included' : 'left out'}`;
  const undatedDrafts = `${formatCount(undatedDraftCount, 'draft')} without a date left out`;
  return [draftCount > 0 && datedDrafts, undatedDraftCount > 0 && undatedDrafts]
    .filter(Boolean)
    .join(' · ');
}

interface PreviewSlipProps {
  selection: ExportSelection;
  preview: ExportPreview;
}

export function PreviewSlip({ selection, preview }: PreviewSlipProps) {
  const categories = useCategories();
  const { dateFormat } = useSettings();
  const { range, categoryIds, includeDrafts } = selection;
  const draftsDescription = describeDrafts(preview, includeDrafts);
  return (
    <TotalsSlip
      title={describeFilter({ range, categoryIds }, categories, dateFormat)}
      caption={formatCount(preview.totals.receiptCount, 'receipt')}
      currencies={preview.totals.currencies}
    >
      {draftsDescription !== '' && (
        <Text variant="secondary" color="check">
          {draftsDescription}
        </Text>
      )}
    </TotalsSlip>
  );
}
