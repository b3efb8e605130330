import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatByteCount } from '../../model/format-byte-count';
import { formatCount } from '../../model/format-count';
import { Banner } from '../../ui/banner';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { ReceiptsWarning } from './receipts-warning';
import type { ExportJob } from './use-export-job';

/** A build of at most this many receipts shows its progress only after `PROGRESS_DELAY_MS`. */
const SMALL_EXPORT_RECEIPT_COUNT = 500;
const PROGRESS_DELAY_MS = 300;

function useIsSlowBuild(isBuilding: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isBuilding) return;
    const timer = setTimeout(() => setIsSlow(true), PROGRESS_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isBuilding]);
  return isSlow;
}

export function StatusText({ children }: { children: string }) {
  return (
    <Text aria-live="polite" variant="secondary" color="inkSoft" style={styles.statusText}>
      {children}
    </Text>
  );
}

interface ReadyStatusProps {
  job: Extract<ExportJob, { state: 'ready' }>;
  onOpenReceipt: (receiptId: string) => void;
}

function ReadyStatus({ job, onOpenReceipt }: ReadyStatusProps) {
  const { byteCount, incompleteReceiptIds } = job.file;
  // A cancelled share sheet looks like a completed one, so the text never says "Shared".
  const outcome = job.isForDirectory && !job.isDelivering ? 'Saved to the folder' : 'File created';
  return (
    <>
      {incompleteReceiptIds.length > 0 && (
        <ReceiptsWarning
          message={`An image is missing for ${formatCount(incompleteReceiptIds.length, 'receipt')}.`}
          title="Missing images"
          advice="These receipts were exported without a file that is no longer on this phone. Open one to replace its photo."
          receiptIds={incompleteReceiptIds}
          onOpenReceipt={onOpenReceipt}
        />
      )}
      <StatusText>{`${outcome} (${formatByteCount(byteCount)})`}</StatusText>
    </>
  );
}

interface JobControlsProps {
  job: ExportJob;
  receiptCount: number;
  exportLabel: string;
  onExport: () => void;
  onCancel: () => void;
  onOpenReceipt: (receiptId: string) => void;
  /** Shown above the buttons while the job has nothing to report. */
  idleStatus: ReactNode;
  secondaryButton?: ReactNode;
}

/** The content of a bottom bar: the job's state, above the buttons that start and cancel it. */
export function JobControls(props: JobControlsProps) {
  const { job, receiptCount, exportLabel, onExport, onCancel, idleStatus, secondaryButton } = props;
  const isBuilding = job.state === 'building';
  const isSlow = useIsSlowBuild(isBuilding);
  const hasProgress = isBuilding && (isSlow || receiptCount > SMALL_EXPORT_RECEIPT_COUNT);

  function renderStatus() {
    switch (job.state) {
      case 'idle':
        return idleStatus;
      case 'building':
        if (!hasProgress) return idleStatus;
        return (
          <ProgressBar label={`Building the file… ${job.percent}%`} fraction={job.percent / 100} />
        );
      case 'ready':
        return <ReadyStatus job={job} onOpenReceipt={props.onOpenReceipt} />;
      case 'failed':
        return (
          <>
            <Banner tone="error" message={job.message} />
            {job.reason !== '' && <StatusText>{job.reason}</StatusText>}
          </>
        );
    }
  }

  return (
    <>
      <View style={styles.status}>{renderStatus()}</View>
      {hasProgress ? <Button label="Cancel" variant="text" onPress={onCancel} /> : secondaryButton}
      <Button
        label={exportLabel}
        isDisabled={receiptCount === 0}
        isBusy={isBuilding || (job.state === 'ready' && job.isDelivering)}
        onPress={onExport}
        style={MAIN_ACTION_STYLE}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.sm, width: '100%' },
  statusText: { textAlign: 'center' },
});
