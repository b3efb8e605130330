import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ReceiptStatus } from '../../model/receipt';
import { getReviewNotice } from '../../model/review-notice';
import { markDuplicatesKept } from '../../storage/duplicates';
import { deleteReceipts } from '../../workflows/delete-receipts';
import type { Review } from '../../workflows/review/load-review';
import { saveReceipt } from '../../workflows/save-receipt';
import { useInvalidateQueries } from '../shared/queries';
import { useServices } from '../shared/services';
import { useAction } from '../shared/use-action';
import { DiscardGuard } from './discard-guard';
import { DuplicateWarning } from './duplicate-warning';
import { HeaderActions } from './header-actions';
import { NoticeBanner } from './notice-banner';
import { ReviewFields } from './review-fields';
import { ReviewPages } from './review-pages';
import { SaveBar } from './save-bar';
import { useActiveField } from './use-active-field';
import { useFieldScroll } from './use-field-scroll';
import { useReceiptForm } from './use-receipt-form';

export type ReviewOutcome = ReceiptStatus | 'deleted';

export interface ReviewFormProps {
  review: Review;
  /** Called after Save, Delete or Skip. It must invalidate the receipt queries and leave the form. */
  onFinish: (outcome: ReviewOutcome) => Promise<void>;
  isInQueue?: boolean;
}

export function ReviewForm({ review, onFinish, isInQueue = false }: ReviewFormProps) {
  const { receipt, isStored } = review;
  const services = useServices();
  const insets = useSafeAreaInsets();
  const invalidateQueries = useInvalidateQueries();
  const receiptForm = useReceiptForm(review);
  const activeField = useActiveField(receiptForm);
  const fieldScroll = useFieldScroll();
  const isFinishedRef = useRef(false);
  const [isDuplicateKept, setIsDuplicateKept] = useState(receipt.isDuplicateKept);
  const duplicate = isDuplicateKept ? null : receiptForm.duplicate;
  const notice = getReviewNotice(review);

  async function finishReview(outcome: ReviewOutcome) {
    if (isFinishedRef.current) return;
    isFinishedRef.current = true;
    await onFinish(outcome);
  }

  const saveAction = useAction(async (status: ReceiptStatus) => {
    if (isFinishedRef.current) return;
    const invalidName = await receiptForm.findInvalidField(status);
    if (invalidName) return fieldScroll.focusField(invalidName);
    await saveReceipt(services, { ...receiptForm.buildReceipt(status), isDuplicateKept });
    await finishReview(status);
  }, "Couldn't save. Try again.");

  const deleteAction = useAction(async () => {
    if (isStored) await deleteReceipts(services, [receipt.id]);
    await finishReview('deleted');
  }, "Couldn't delete. Try again.");

  const keepAction = useAction(async (otherId: string) => {
    await markDuplicatesKept(services.db, [receipt.id, otherId]);
    setIsDuplicateKept(true);
    await invalidateQueries('receipts');
  }, "Couldn't save your choice. Try again.");

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      // The keyboard may cover the part of the bar that only pads the safe area.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <ReviewPages review={review} receiptForm={receiptForm} activeField={activeField} />
      <ReviewFields receiptForm={receiptForm} activeField={activeField} fieldScroll={fieldScroll}>
        {notice && <NoticeBanner notice={notice} />}
        {duplicate && (
          <DuplicateWarning
            duplicate={duplicate}
            getCurrentReceipt={() => receiptForm.buildReceipt('draft')}
            onKeep={() => keepAction.run(duplicate.receipt.id)}
            onDiscard={() => deleteAction.run()}
          />
        )}
      </ReviewFields>
      <SaveBar isInQueue={isInQueue} onSave={saveAction.run} />
      {isStored && (
        <HeaderActions
          hasChanges={receiptForm.hasChanges}
          onDelete={() => deleteAction.run()}
          onSkip={isInQueue ? () => void finishReview('draft') : undefined}
        />
      )}
      <DiscardGuard receiptForm={receiptForm} isStored={isStored} isFinishedRef={isFinishedRef} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
