import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { getUserMessage } from '../../model/errors';
import { DEFAULT_FAILURE_MESSAGE } from '../../model/pending-import';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { ImportAbortedError } from '../../workflows/imports/import-job';
import { useInvalidateQueries } from '../shared/queries';
import type { ScreenProps } from '../shared/routes';
import { useChooseFiles } from '../shared/use-choose-files';
import { useImportQueue, useImportQueueState } from '../shared/use-import-queue';

function ReadingSpinner() {
  const { pageProgress } = useImportQueueState();
  const label =
    pageProgress && pageProgress.pageCount > 1
      ? `Reading page ${pageProgress.pageIndex + 1} of ${pageProgress.pageCount}…`
      : 'Reading the receipt…';
  return <Spinner label={label} />;
}

/** Reads one saved file, and gives way to Review or says why it can't. */
export function ImportScreen({ navigation, route }: ScreenProps<'Import'>) {
  const { receiptId, fileName } = route.params;
  const queue = useImportQueue();
  const invalidateQueries = useInvalidateQueries();
  const isFocused = useIsFocused();
  const chooseFiles = useChooseFiles();
  const {
    mutate: readFile,
    isSuccess,
    error,
  } = useMutation({
    mutationFn: async () => {
      await queue.readNow(receiptId);
      await invalidateQueries('receipts');
    },
    onError: (cause) => {
      if (navigation.isFocused() || cause instanceof ImportAbortedError) return;
      showToast(`${fileName}: ${getUserMessage(cause, DEFAULT_FAILURE_MESSAGE)}`, 'error');
    },
  });

  useEffect(() => readFile(), [readFile]);
  useEffect(() => {
    if (isSuccess && isFocused) navigation.replace('Review', { receiptId });
  }, [isSuccess, isFocused, navigation, receiptId]);

  if (!error) return <ReadingSpinner />;
  return (
    <Screen
      actions={
        <>
          <Button label="Close" variant="text" onPress={navigation.goBack} />
          <Button
            label="Choose another file"
            isBusy={chooseFiles.isPending}
            onPress={() => chooseFiles.run()}
            style={MAIN_ACTION_STYLE}
          />
        </>
      }
    >
      <EmptyState
        icon="file-alert-outline"
        title="Couldn't add this file"
        message={getUserMessage(error, DEFAULT_FAILURE_MESSAGE)}
      >
        <Text variant="caption" color="inkSoft" style={styles.fileName}>
          {fileName}
        </Text>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ fileName: { textAlign: 'center' } });
