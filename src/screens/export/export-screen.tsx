import { useState } from 'react';
import { EMAIL_LIMIT_BYTES, estimateByteCount } from '../../export/file-size';
import { getYearRange, type DayRange } from '../../model/day';
import { hasImages, type ExportRequest } from '../../model/export-request';
import { formatByteCount } from '../../model/format-byte-count';
import { formatCount } from '../../model/format-count';
import { updateSettings } from '../../storage/settings';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { useInvalidateQueries } from '../shared/queries';
import type { ScreenProps } from '../shared/routes';
import { useServices } from '../shared/services';
import { useAction } from '../shared/use-action';
import { FormatPicker } from './format-picker';
import { JobControls, StatusText } from './job-controls';
import { PreviewSlip } from './preview-slip';
import { RangePicker } from './range-picker';
import { ReceiptOptions } from './receipt-options';
import { ReceiptsWarning } from './receipts-warning';
import { SplitSheet } from './split-sheet';
import { useExportJob } from './use-export-job';
import { useExportPreview } from './use-export-preview';

export function ExportScreen({ navigation }: ScreenProps<'Export'>) {
  const { db, sharing, system } = useServices();
  const invalidateQueries = useInvalidateQueries();
  const currentYear = system.getNow().getFullYear();
  const [request, setRequest] = useState<ExportRequest>({
    format: 'csv',
    range: getYearRange(currentYear - 1),
    includeDrafts: false,
  });
  const [isSplitOpen, setIsSplitOpen] = useState(false);
  const preview = useExportPreview(request);

  const rememberRange = useAction(async (lastExportRange: DayRange) => {
    await updateSettings(db, { lastExportRange });
    await invalidateQueries('settings');
  }, "Couldn't remember this range");
  const { job, startExport, cancelExport, clearResult } = useExportJob(({ range }) =>
    rememberRange.run(range),
  );
  const saveToDirectory = useAction(async () => {
    const outputDirectory = await sharing.pickDirectory?.();
    if (outputDirectory) void startExport(request, outputDirectory);
  }, "Couldn't open that folder");
  if (!preview) return null;

  const { totals, volumes, duplicateIds = [] } = preview;
  const estimatedByteCount = estimateByteCount(request.format, volumes ?? []);
  const sizeText = volumes
    ? `About ${formatByteCount(estimatedByteCount)}`
    : 'Estimating the size…';

  function changeRequest(changes: Partial<ExportRequest>) {
    setRequest({ ...request, ...changes });
    clearResult();
  }

  function openDetail(receiptId: string) {
    setIsSplitOpen(false);
    navigation.navigate('Detail', { receiptId });
  }

  function openSplitSheet() {
    cancelExport();
    setIsSplitOpen(true);
  }

  return (
    <Screen
      actions={
        <JobControls
          job={job}
          receiptCount={totals.receiptCount}
          exportLabel="Export"
          onExport={() => void startExport(request)}
          onCancel={cancelExport}
          onOpenReceipt={openDetail}
          idleStatus={
            <StatusText>
              {totals.receiptCount > 0 ? sizeText : 'No receipts in this range'}
            </StatusText>
          }
          secondaryButton={
            sharing.pickDirectory && (
              <Button
                label="Save to folder"
                variant="text"
                isDisabled={totals.receiptCount === 0 || job.state === 'building'}
                onPress={() => saveToDirectory.run()}
              />
            )
          }
        />
      }
    >
      <PreviewSlip selection={request} preview={preview} />
      {duplicateIds.length > 0 && (
        <ReceiptsWarning
          message={`This range holds ${formatCount(duplicateIds.length, 'likely duplicate')}.`}
          title="Likely duplicates"
          advice="Each of these looks like another receipt, and the totals count both. Open one to keep or discard it."
          receiptIds={duplicateIds}
          onOpenReceipt={(receiptId) => navigation.navigate('Review', { receiptId })}
        />
      )}
      <FormatPicker format={request.format} onChange={(format) => changeRequest({ format })} />
      {hasImages(request.format) && estimatedByteCount > EMAIL_LIMIT_BYTES && (
        <Banner tone="info" message="This file will be too large for most email.">
          <Button label="Split for email" variant="text" onPress={openSplitSheet} />
        </Banner>
      )}
      <RangePicker
        range={request.range}
        currentYear={currentYear}
        onChange={(range) => changeRequest({ range })}
      />
      <ReceiptOptions selection={request} onChange={changeRequest} />
      {isSplitOpen && volumes && (
        <SplitSheet
          request={request}
          volumes={volumes}
          onExported={() => rememberRange.run(request.range)}
          onOpenReceipt={openDetail}
          onClose={() => setIsSplitOpen(false)}
        />
      )}
    </Screen>
  );
}
