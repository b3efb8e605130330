import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { getUserMessage } from '../../model/errors';
import type { PickedFile } from '../../ports/files';
import { showToast } from '../../ui/toast';
import { useInvalidateQueries } from '../shared/queries';
import { useServices } from '../shared/services';
import { useImportQueue, useImportQueueState } from '../shared/use-import-queue';
import { useWakeLock } from '../shared/use-wake-lock';

/** Starts the queue, and reloads the screens whenever it has changed receipts. */
function useRunningImportQueue() {
  const queue = useImportQueue();
  const { revision, unsavedCount, isReading } = useImportQueueState();
  useWakeLock(unsavedCount > 0 || isReading);
  const invalidateQueries = useInvalidateQueries();
  useEffect(() => {
    void queue.start();
    return () => void queue.stop();
  }, [queue]);
  useEffect(() => {
    if (revision > 0) void invalidateQueries('receipts');
  }, [revision, invalidateQueries]);
  return queue;
}

/** Runs the import queue, and feeds it the files that other apps hand over. */
export function IncomingFilesListener() {
  const { incomingFiles } = useServices();
  const queue = useRunningImportQueue();
  const navigation = useNavigation();

  const importFiles = useEffectEvent(async (files: PickedFile[]) => {
    const [firstFile] = files;
    try {
      if (files.length > 1) {
        showToast(`Adding ${files.length} files to your receipts`);
        await queue.addFiles(files);
      } else if (firstFile) {
        const receiptId = await queue.saveFile(firstFile);
        // A push keeps the current screen, and any form on it, mounted beneath.
        navigation.dispatch(StackActions.push('Import', { receiptId, fileName: firstFile.name }));
      }
    } catch (error) {
      showToast(getUserMessage(error, "Couldn't add this file."), 'error');
    }
  });
  useEffect(() => incomingFiles.subscribe((files) => void importFiles(files)), [incomingFiles]);
  return null;
}
