import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../model/format-count';
import type { FailedFile } from '../../model/pending-import';
import { listFailedImports } from '../../storage/pending-imports';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useServices } from './services';
import { useAction } from './use-action';
import { useImportQueue, useImportQueueState } from './use-import-queue';

const MAX_BANNER_FILE_COUNT = 3;

function FailedFileList({ files }: { files: FailedFile[] }) {
  return (
    <View style={styles.list}>
      {files.map(({ fileName, failureMessage }, index) => (
        <View key={`${index} ${fileName}`}>
          <Text variant="secondary" isStrong>
            {fileName}
          </Text>
          <Text variant="secondary">{failureMessage}</Text>
        </View>
      ))}
    </View>
  );
}

/** Names the files that the import queue could not save or read. */
export function FailedImports() {
  const { db } = useServices();
  const queue = useImportQueue();
  const { rejectedFiles } = useImportQueueState();
  const [openSheet, setOpenSheet] = useState<'list' | 'confirmation' | null>(null);
  const { data: failedImports = [] } = useQuery({
    queryKey: ['receipts', 'imports', 'failed'],
    queryFn: () => listFailedImports(db),
  });
  const retry = useAction(() => queue.retryFailedFiles(), "Couldn't try again.");
  const discard = useAction(async () => {
    setOpenSheet(null);
    await queue.discardFailedFiles();
  }, "Couldn't remove the files.");

  const files = [...rejectedFiles, ...failedImports];
  if (files.length === 0) return null;
  const title = `${formatCount(files.length, 'file')} set aside`;
  return (
    <>
      <Banner message={title}>
        <FailedFileList files={files.slice(0, MAX_BANNER_FILE_COUNT)} />
        {files.length > MAX_BANNER_FILE_COUNT && (
          <Button label="Show all" variant="text" onPress={() => setOpenSheet('list')} />
        )}
        {failedImports.length === 0 ? (
          <Button label="Dismiss" variant="text" onPress={() => discard.run()} />
        ) : (
          <>
            <Button label="Try again" variant="text" onPress={() => retry.run()} />
            <Button label="Remove" variant="text" onPress={() => setOpenSheet('confirmation')} />
          </>
        )}
      </Banner>
      {openSheet === 'list' && (
        <Sheet title={title} onClose={() => setOpenSheet(null)}>
          <FailedFileList files={files} />
        </Sheet>
      )}
      {openSheet === 'confirmation' && (
        <ConfirmDialog
          title={`Remove ${formatCount(files.length, 'file')}?`}
          message="The app's copies and their empty drafts are deleted. Details that you entered are kept."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => discard.run()}
          onCancel={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingTop: SPACING.sm, width: '100%' },
});
