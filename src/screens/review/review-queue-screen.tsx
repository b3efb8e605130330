import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect, useState } from 'react';
import { AccessibilityInfo, Image, StyleSheet } from 'react-native';
import { formatCount } from '../../model/format-count';
import { listQueuedReceiptIds } from '../../storage/review-queue';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { showToast } from '../../ui/toast';
import { useInvalidateQueries } from '../shared/queries';
import type { AppNavigation } from '../shared/routes';
import { useServices } from '../shared/services';
import type { ReviewOutcome } from './review-form';
import { getReviewQuery } from './review-query';
import { StoredReview } from './stored-review';

/** Keeps a receipt's query loaded and its first page decoded. */
function ReviewPreloader({ receiptId }: { receiptId: string }) {
  const { db, files } = useServices();
  const image = useQuery(getReviewQuery(db, receiptId)).data?.images[0];
  if (!image) return null;
  const source = { uri: files.getUri(image.filePath) };
  return <Image aria-hidden source={source} resizeMethod="scale" style={styles.preloadedImage} />;
}

function ReviewQueue({ receiptIds }: { receiptIds: string[] }) {
  const { db } = useServices();
  const navigation = useNavigation<AppNavigation>();
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateQueries();
  const [index, setIndex] = useState(0);
  const [skippedCount, setSkippedCount] = useState(0);
  const [receiptId, nextReceiptId] = receiptIds.slice(index, index + 2);

  useLayoutEffect(() => {
    if (receiptIds.length === 0) return;
    const title = `${index + 1} of ${receiptIds.length}`;
    navigation.setOptions({ title });
    AccessibilityInfo.announceForAccessibility(title);
  }, [navigation, index, receiptIds]);

  function advanceQueue(outcome: ReviewOutcome) {
    const draftCount = skippedCount + (outcome === 'draft' ? 1 : 0);
    if (nextReceiptId !== undefined) {
      setSkippedCount(draftCount);
      setIndex(index + 1);
      return;
    }
    if (navigation.isFocused()) navigation.goBack();
    showToast(
      draftCount === 0 ? 'All reviewed' : `${formatCount(draftCount, 'receipt')} left for later`,
    );
  }

  async function finishReceipt(outcome: ReviewOutcome) {
    // What was just saved can change the next receipt's remembered store and duplicate warning.
    if (nextReceiptId !== undefined) {
      await queryClient.refetchQueries(getReviewQuery(db, nextReceiptId));
    }
    advanceQueue(outcome);
    await invalidateQueries('receipts');
  }

  if (receiptId === undefined) {
    return (
      <EmptyState title="Nothing to review" icon="check-circle-outline">
        <Button label="Back to receipts" onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  return (
    <>
      <StoredReview key={receiptId} receiptId={receiptId} onFinish={finishReceipt} isInQueue />
      {nextReceiptId !== undefined && <ReviewPreloader receiptId={nextReceiptId} />}
    </>
  );
}

export function ReviewQueueScreen() {
  const { db } = useServices();
  const { data: receiptIds } = useQuery({
    queryKey: ['receipts', 'queue'],
    queryFn: () => listQueuedReceiptIds(db),
    // A snapshot, which invalidation skips: the count in the title stays while drafts are saved.
    staleTime: 'static',
    gcTime: 0,
  });
  return receiptIds && <ReviewQueue receiptIds={receiptIds} />;
}

const styles = StyleSheet.create({
  preloadedImage: { height: 1, opacity: 0, position: 'absolute', width: 1 },
});
