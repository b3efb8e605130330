import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../model/format-count';
import { countWaitingImports } from '../../storage/pending-imports';
import { Button } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import { RADIUS, SPACING, usePalette } from '../../ui/theme';
import type { QueueState } from '../../workflows/imports/queue-state';
import { FailedImports } from './failed-imports';
import { useServices } from './services';
import { useImportQueue, useImportQueueState } from './use-import-queue';

function describeProgress(state: QueueState, waitingCount: number) {
  const { unsavedCount, isStopped, stopMessage } = state;
  const totalCount = Math.max(state.totalCount, waitingCount);
  if (unsavedCount > 0) {
    const label = `Saving, ${unsavedCount} to go. Keep the app open.`;
    return { label, fraction: totalCount / (totalCount + unsavedCount) };
  }
  const readCount = totalCount - waitingCount;
  const label = isStopped
    ? `${stopMessage ?? 'Stopped'}. ${formatCount(waitingCount, 'receipt')} left to read.`
    : `Reading receipt ${readCount + 1} of ${totalCount}`;
  return { label, fraction: readCount / totalCount };
}

function QueueProgress() {
  const { db } = useServices();
  const palette = usePalette();
  const queue = useImportQueue();
  const state = useImportQueueState();
  const { data: waitingCount = 0 } = useQuery({
    queryKey: ['receipts', 'imports', 'waiting'],
    queryFn: () => countWaitingImports(db),
  });
  if (waitingCount === 0 && state.unsavedCount === 0) return null;
  return (
    <View style={[styles.card, { backgroundColor: palette.paper }]}>
      <View style={styles.bar}>
        <ProgressBar {...describeProgress(state, waitingCount)} />
      </View>
      {state.unsavedCount === 0 && (
        <Button
          label={state.isStopped ? 'Resume' : 'Stop'}
          variant="text"
          onPress={() => void (state.isStopped ? queue.resume() : queue.stop())}
        />
      )}
    </View>
  );
}

/** Renders nothing while the queue is empty and no file has failed. */
export function ImportProgress() {
  return (
    <>
      <QueueProgress />
      <FailedImports />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  bar: { flexBasis: 190, flexGrow: 1, padding: SPACING.md },
});
