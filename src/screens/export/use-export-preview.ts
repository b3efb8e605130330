import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { createExportFilter, type ExportSelection } from '../../model/export-request';
import { listLikelyDuplicateIds } from '../../storage/duplicates';
import { listDayVolumes } from '../../storage/export-rows';
import { countUndatedDrafts, getTotals } from '../../storage/totals';
import { useServices } from '../shared/services';

/** The totals load first. `volumes` and `duplicateIds` take longer, and follow them. */
export function useExportPreview(selection: ExportSelection) {
  const { db } = useServices();
  const filter = createExportFilter(selection);
  const counts = useQuery({
    queryKey: ['receipts', 'export-counts', filter],
    queryFn: async () => ({
      totals: await getTotals(db, filter),
      draftCount: (await getTotals(db, { ...filter, status: 'draft' })).receiptCount,
      undatedDraftCount: await countUndatedDrafts(db),
    }),
    placeholderData: keepPreviousData,
  });
  const details = useQuery({
    queryKey: ['receipts', 'export-details', filter],
    queryFn: async () => ({
      volumes: await listDayVolumes(db, filter),
      duplicateIds: await listLikelyDuplicateIds(db, filter),
    }),
    enabled: counts.isSuccess && !counts.isPlaceholderData,
    placeholderData: keepPreviousData,
  });
  return counts.data && { ...counts.data, ...details.data };
}

export type ExportPreview = NonNullable<ReturnType<typeof useExportPreview>>;
