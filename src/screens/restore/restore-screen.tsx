import { useState } from 'react';
import { getUserMessage } from '../../model/errors';
import { formatCount } from '../../model/format-count';
import type { PickedFile } from '../../ports/files';
import { Banner } from '../../ui/banner';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import type { OpenedBackup } from '../../workflows/backup/open-backup';
import { getImportQueue } from '../../workflows/imports/import-queue';
import { useInvalidateQueries } from '../shared/queries';
import type { ScreenProps } from '../shared/routes';
import { useServices } from '../shared/services';
import { useAction } from '../shared/use-action';
import { useJob } from '../shared/use-job';
import { useTemporaryPath } from '../shared/use-temporary-path';
import { RestorePreviewList } from './restore-preview-list';

/** Mail and cloud apps report a ZIP as any of these. */
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const services = useServices();
  const invalidateQueries = useInvalidateQueries();
  const [backup, setBackup] = useState<OpenedBackup | null>(null);
  useTemporaryPath(backup?.workDirectory);

  const checkJob = useJob(async (options, pickedFile: PickedFile) => {
    const { openBackup } = await import('../../workflows/backup/open-backup');
    setBackup(await openBackup(services, pickedFile, options));
  });
  const restoreJob = useJob(async (options, selectedDeletedIds: ReadonlySet<string>) => {
    if (!backup) return;
    const { restoreBackup } = await import('../../workflows/backup/restore-backup');
    try {
      const count = await restoreBackup(services, backup, { ...options, selectedDeletedIds });
      await invalidateQueries('receipts', 'categories', 'settings');
      // A draft can be backed up before its pages are read.
      void getImportQueue(services).start();
      showToast(count > 0 ? `${formatCount(count, 'receipt')} restored` : 'Categories restored');
      if (navigation.isFocused()) navigation.popToTop();
    } finally {
      setBackup(null);
    }
  });
  const picker = useAction(async () => {
    const pickerOptions = { mimeTypes: ZIP_MIME_TYPES, isMultiple: false };
    const [pickedFile] = await services.documentPicker.pickFiles(pickerOptions);
    if (!pickedFile) return;
    restoreJob.clearError();
    checkJob.run(pickedFile);
  }, "Couldn't open that file");

  const runningJob = [checkJob, restoreJob].find((job) => job.isPending);
  if (runningJob) {
    const label = runningJob === checkJob ? 'Checking the backup' : 'Restoring';
    return (
      <Screen
        actions={
          <Button
            label="Cancel"
            variant="outlined"
            onPress={runningJob.cancel}
            style={MAIN_ACTION_STYLE}
          />
        }
      >
        <EmptyState
          icon="backup-restore"
          title="Keep the app open"
          message="If you cancel, nothing is changed."
        >
          <ProgressBar label={label} fraction={runningJob.fraction} />
        </EmptyState>
      </Screen>
    );
  }
  if (backup) {
    return (
      <RestorePreviewList
        backup={backup}
        onRestore={restoreJob.run}
        onCancel={() => setBackup(null)}
      />
    );
  }
  const error = checkJob.error ?? restoreJob.error;
  const cause = error && getUserMessage(error, "The backup couldn't be read.");
  return (
    <Screen
      actions={
        <Button
          label="Choose backup file"
          isBusy={picker.isPending}
          onPress={() => picker.run()}
          style={MAIN_ACTION_STYLE}
        />
      }
    >
      {cause !== null && <Banner tone="error" message={`Nothing was changed. ${cause}`} />}
      <EmptyState
        icon="backup-restore"
        title="Restore from a backup"
        message="Choose a backup made by this app, on this phone or another. You'll see what it adds and overwrites before anything changes."
      />
    </Screen>
  );
}
