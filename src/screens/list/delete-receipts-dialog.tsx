import { formatCount } from '../../model/format-count';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { showToast } from '../../ui/toast';
import { deleteReceipts } from '../../workflows/delete-receipts';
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
  const countLabel = formatCount(receiptIds.length, 'receipt');
  const isSingle = receiptIds.length === 1;
  const deleteAction = useAction(async () => {
    // The sheet would hide the toast.
    await deleteReceipts(services, receiptIds).finally(onClose);
    onDeleted?.();
    showToast(isSingle ? 'Deleted' : `${countLabel} deleted`);
    await invalidateQueries('receipts');
  }, "Couldn't delete. Nothing was changed");

  const warning = `${isSingle ? 'Its' : 'Their'} photos are deleted too. This can't be undone.`;
  return (
    <ConfirmDialog
      title={isSingle ? 'Delete this receipt?' : `Delete ${countLabel}?`}
      message={description ? `${description}\n\n${warning}` : warning}
      confirmLabel="Delete"
      isDestructive
      isConfirmDisabled={deleteAction.isPending}
      onConfirm={() => deleteAction.run()}
      onCancel={() => !deleteAction.isPending && onClose()}
    />
  );
}
