import { useState } from 'react';
import { View } from 'react-native';
import { formatByteCount } from '../../model/format-byte-count';
import { formatCount } from '../../model/format-count';
import { updateSettings } from '../../storage/settings';
import { Banner } from '../../ui/banner';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import type { CreatedBackup } from '../../workflows/backup/create-backup';
import { shareOutgoingFile } from '../../workflows/outgoing-files';
import { useInvalidateQueries } from '../shared/queries';
import { useServices } from '../shared/services';
import { useAction } from '../shared/use-action';
import { ButtonRow } from './button-row';

interface SaveBackupPanelProps {
  backup: CreatedBackup;
  onClose: () => void;
}

function Prompt({ title, message }: { title: string; message: string }) {
  return (
    <View aria-live="polite">
      <Text isStrong>{title}</Text>
      <Text variant="secondary" color="inkSoft">
        {message}
      </Text>
    </View>
  );
}

function OmissionBanners({ backup }: { backup: CreatedBackup }) {
  const { pendingFileCount, missingFileCount } = backup;
  const pendingFiles = formatCount(pendingFileCount, 'imported file');
  const missingFiles = formatCount(missingFileCount, 'image or PDF', 'images or PDFs');
  return (
    <>
      {pendingFileCount > 0 && (
        <Banner
          message={`Not in this backup: ${pendingFiles} that the app hasn't read yet. Back up again when the import has finished.`}
        />
      )}
      {missingFileCount > 0 && (
        <Banner
          message={`Not in this backup: ${missingFiles} missing from this phone. Keep your earlier backups.`}
        />
      )}
    </>
  );
}

/** A backup counts as made only once it is verified in a folder, or the user says it is saved. */
export function SaveBackupPanel({ backup, onClose }: SaveBackupPanelProps) {
  const services = useServices();
  const { pickDirectory } = services.sharing;
  const invalidateQueries = useInvalidateQueries();
  const [isShared, setIsShared] = useState(false);

  async function recordBackup() {
    await updateSettings(services.db, { lastBackupAt: backup.createdAt });
    await invalidateQueries('settings');
    showToast('Backup saved');
    onClose();
  }
  const confirmation = useAction(recordBackup, "Couldn't record the backup's date");
  const directorySave = useAction(async () => {
    const directory = await pickDirectory?.();
    if (!directory) return;
    await directory.saveFile(backup.file.path, backup.file.name);
    await recordBackup();
  }, "Couldn't save to that folder. Try another one.");
  const share = useAction(async () => {
    try {
      await shareOutgoingFile(services, backup.file);
      setIsShared(true);
    } catch (error) {
      // `shareOutgoingFile` consumes the file even when it fails.
      onClose();
      throw error;
    }
  }, "Couldn't share the backup. Try again.");

  if (isShared) {
    return (
      <>
        <OmissionBanners backup={backup} />
        <Prompt
          title="Did you save the backup?"
          message="The app can't see whether you finished sharing it, so it counts as your last backup only if you say so."
        />
        <ButtonRow>
          <Button
            label="Yes, it's saved"
            onPress={() => confirmation.run()}
            style={MAIN_ACTION_STYLE}
          />
          <Button label="No" variant="outlined" onPress={onClose} style={MAIN_ACTION_STYLE} />
        </ButtonRow>
      </>
    );
  }
  const size = `${formatCount(backup.receiptCount, 'receipt')}, ${formatByteCount(backup.byteCount)}`;
  return (
    <>
      <Prompt
        title="Now save your backup"
        message={`${size}. Put it somewhere private that isn't only on this phone, such as your cloud drive or computer.`}
      />
      <OmissionBanners backup={backup} />
      <ButtonRow>
        <Button
          label={pickDirectory ? 'Share' : 'Save or share'}
          isBusy={share.isPending}
          isDisabled={directorySave.isPending}
          onPress={() => share.run()}
          style={MAIN_ACTION_STYLE}
        />
        {pickDirectory && (
          <Button
            label="Save to folder"
            variant="outlined"
            isBusy={directorySave.isPending}
            isDisabled={share.isPending}
            onPress={() => directorySave.run()}
            style={MAIN_ACTION_STYLE}
          />
        )}
      </ButtonRow>
    </>
  );
}
