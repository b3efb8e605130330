import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { getLocalDay } from '../../model/day';
import { getUserMessage } from '../../model/errors';
import { formatCount } from '../../model/format-count';
import type { BackupStatus } from '../../storage/backup-status';
import { Banner } from '../../ui/banner';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import type { CreatedBackup } from '../../workflows/backup/create-backup';
import type { AppNavigation } from '../shared/routes';
import { useServices } from '../shared/services';
import { useBackupStatus } from '../shared/use-backup-status';
import { useFormatters } from '../shared/use-formatters';
import { useJob } from '../shared/use-job';
import { useTemporaryPath } from '../shared/use-temporary-path';
import { ButtonRow } from './button-row';
import { SaveBackupPanel } from './save-backup-panel';
import { SettingsSection } from './settings-section';

function describeCoverage({ lastBackupAt, unsavedReceiptCount }: BackupStatus): string {
  if (lastBackupAt === null) {
    return 'Your receipts are only on this phone. Keep a backup file somewhere else, in case you lose it.';
  }
  if (unsavedReceiptCount === 0) return 'No receipt has been added or changed since.';
  return `${formatCount(unsavedReceiptCount, "new or changed receipt isn't", "new or changed receipts aren't")} in it.`;
}

function StatusText({ status }: { status: BackupStatus }) {
  const { formatDay } = useFormatters();
  return (
    <View>
      <Text isStrong>
        {status.lastBackupAt === null
          ? 'No backup yet'
          : `Last backup: ${formatDay(getLocalDay(new Date(status.lastBackupAt)))}`}
      </Text>
      <Text variant="secondary" color="inkSoft">
        {describeCoverage(status)}
      </Text>
    </View>
  );
}

export function BackupSection() {
  const services = useServices();
  const navigation = useNavigation<AppNavigation>();
  const status = useBackupStatus();
  const [backup, setBackup] = useState<CreatedBackup | null>(null);
  useTemporaryPath(backup?.file.path);
  const job = useJob(async (options) => {
    const { createBackup } = await import('../../workflows/backup/create-backup');
    setBackup(await createBackup(services, options));
  });

  if (backup) {
    return (
      <SettingsSection title="Backup">
        <SaveBackupPanel backup={backup} onClose={() => setBackup(null)} />
      </SettingsSection>
    );
  }
  return (
    <SettingsSection title="Backup">
      {status && <StatusText status={status} />}
      {job.error && (
        <Banner tone="error" message={getUserMessage(job.error, 'The backup failed. Try again.')} />
      )}
      {job.isPending ? (
        <>
          <ProgressBar label="Backing up" fraction={job.fraction} />
          <Button label="Cancel" variant="outlined" onPress={job.cancel} />
        </>
      ) : (
        <ButtonRow>
          <Button
            label="Back up"
            isDisabled={!status?.hasReceipts}
            onPress={() => job.run()}
            style={MAIN_ACTION_STYLE}
          />
          <Button
            label="Restore"
            variant="outlined"
            onPress={() => navigation.navigate('Restore')}
            style={MAIN_ACTION_STYLE}
          />
        </ButtonRow>
      )}
    </SettingsSection>
  );
}
