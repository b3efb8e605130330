import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { deleteReceipts } from '../../workflows/delete-receipts';
import { discardReviewedOriginals } from '../../workflows/pages/originals';
import { DeleteConfirmation } from '../shared/delete-confirmation';
import { getReceiptQuery, useInvalidateQueries } from '../shared/queries';
import type { ScreenProps } from '../shared/routes';
import { useServices } from '../shared/services';
import { useAction } from '../shared/use-action';
import { PendingImportBanner } from './pending-import-banner';
import { ReceiptPages } from './receipt-pages';
import { ReceiptSlip } from './receipt-slip';

export function DetailScreen({ navigation, route }: ScreenProps<'Detail'>) {
  const { receiptId } = route.params;
  const services = useServices();
  const invalidateQueries = useInvalidateQueries();
  const isFocused = useIsFocused();
  const { data } = useQuery(getReceiptQuery(services.db, receiptId));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const deleteReceipt = useAction(async () => {
    setIsConfirmingDeletion(false);
    await deleteReceipts(services, [receiptId]);
    showToast('Deleted');
    await invalidateQueries('receipts');
  }, "Couldn't delete this receipt");

  // Review, above this screen, can delete the receipt too.
  const isDeleted = data === null;
  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);

  useEffect(() => {
    async function discardOriginals() {
      if (await discardReviewedOriginals(services, receiptId)) await invalidateQueries('receipts');
    }
    // After a failure the originals stay, and the next visit or save discards them.
    return () => void Promise.allSettled([discardOriginals()]);
  }, [services, receiptId, invalidateQueries]);

  if (!data) return null;
  const { receipt, attachment, pendingImport } = data;
  return (
    <Screen
      actions={
        <>
          <Button
            label="Delete"
            variant="text"
            isDestructive
            isBusy={deleteReceipt.isPending}
            onPress={() => setIsConfirmingDeletion(true)}
          />
          <Button
            label="Edit"
            onPress={() => navigation.navigate('Review', { receiptId })}
            style={MAIN_ACTION_STYLE}
          />
        </>
      }
    >
      {pendingImport && <PendingImportBanner pendingImport={pendingImport} />}
      <ReceiptPages receipt={receipt} attachment={attachment}>
        <ReceiptSlip receipt={receipt} />
      </ReceiptPages>
      {isConfirmingDeletion && (
        <DeleteConfirmation
          onConfirm={() => deleteReceipt.run()}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
