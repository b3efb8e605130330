import { useState } from 'react';
import { showToast } from '../../ui/toast';
import { createManualReview } from '../../workflows/review/load-review';
import { useInvalidateQueries, useSettings } from '../shared/queries';
import type { ScreenProps } from '../shared/routes';
import { useServices } from '../shared/services';
import { ReviewForm, type ReviewFormProps, type ReviewOutcome } from './review-form';
import { StoredReview } from './stored-review';

const CONFIRMATIONS: Record<ReviewOutcome, string> = {
  reviewed: 'Saved',
  draft: 'Saved as draft',
  deleted: 'Deleted',
};

function ManualReview({ onFinish }: Pick<ReviewFormProps, 'onFinish'>) {
  const { system } = useServices();
  const { defaultCurrency } = useSettings();
  const [review] = useState(() => createManualReview(system, defaultCurrency));
  return <ReviewForm review={review} onFinish={onFinish} />;
}

export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>) {
  const { receiptId } = route.params;
  const invalidateQueries = useInvalidateQueries();

  async function leaveScreen(outcome: ReviewOutcome) {
    // The user may have gone back already while the write was running.
    if (navigation.isFocused()) navigation.goBack();
    showToast(CONFIRMATIONS[outcome]);
    await invalidateQueries('receipts');
  }

  if (receiptId === undefined) return <ManualReview onFinish={leaveScreen} />;
  return <StoredReview key={receiptId} receiptId={receiptId} onFinish={leaveScreen} />;
}
