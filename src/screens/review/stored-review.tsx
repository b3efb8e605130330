import { useQuery } from '@tanstack/react-query';
import { useServices } from '../shared/services';
import { ReviewForm, type ReviewFormProps } from './review-form';
import { getReviewQuery } from './review-query';

interface StoredReviewProps extends Omit<ReviewFormProps, 'review'> {
  receiptId: string;
}

export function StoredReview({ receiptId, ...formProps }: StoredReviewProps) {
  const { data: review } = useQuery(getReviewQuery(useServices().db, receiptId));
  return review && <ReviewForm review={review} {...formProps} />;
}
