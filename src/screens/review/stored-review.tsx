import { useQuery } from '@tanstack/react-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useServices } from '../shared/services';
import { ReviewForm, type ReviewFormProps } from './review-form';
import { getReviewQuery } from './review-query';

interface StoredReviewProps extends Omit<ReviewFormProps, 'review'> {
  receiptId: string;
}

export function StoredReview({ receiptId, ...formProps }: StoredReviewProps) {
  const { data: review } = useQuery(getReviewQuery(useServices().db, receiptId));
  if (review === null) {
    return (
      <EmptyState title="This receipt was deleted">
        <Button label="Continue" onPress={() => void formProps.onFinish('deleted')} />
      </EmptyState>
    );
  }
  return review && <ReviewForm review={review} {...formProps} />;
}
