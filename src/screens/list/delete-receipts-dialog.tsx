import { showToast } from '../../ui/toast';
import { deleteReceipts } from '../../workflows/delete-receipts';
import { DeleteConfirmation } from '../shared/delete-confirmation';
import { useInvalidateQueries } from '../shared/queries';
import { useServices } from '../shared/services';
import { useAction } from '../shared/use-action';

interface DeleteReceiptsDialogProps {
  receiptIds: string[];
  /** Names a single receipt, since the sheet may cover its row. */
  description?: string;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteReceiptsDialog({
  receiptIds,
  description,
  onClose,
  onDeleted,
}: DeleteReceiptsDialogProps) {
  const services = useServices();
  const invalidateQueries = useInvalidateQueries();
  const receiptCount = receiptIds.length;
  const deleteAction = useAction(async () => {
    // The sheet would hide the toast.
    await deleteReceipts(services, receiptIds).finally(onClose);
    onDeleted?.();
    showToast(receiptCount === 1 ? 'Deleted' : `${receiptCount} receipts deleted`);
    await invalidateQueries('receipts');
  }, "Couldn't delete. Nothing was changed");

  return (
    <DeleteConfirmation
      receiptCount={receiptCount}
      description={description}
      isConfirmDisabled={deleteAction.isPending}
      onConfirm={() => deleteAction.run()}
      onCancel={() => !deleteAction.isPending && onClose()}
    />
  );
}
