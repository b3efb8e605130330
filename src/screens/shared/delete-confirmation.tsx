import { formatCount } from '../../model/format-count';
import { ConfirmDialog } from '../../ui/confirm-dialog';

interface DeleteConfirmationProps {
  receiptCount?: number;
  /** Names a single receipt, where the sheet may cover it. */
  description?: string;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteConfirmation(props: DeleteConfirmationProps) {
  const { receiptCount = 1, description, ...dialogProps } = props;
  const isSingle = receiptCount === 1;
  const warning = `${isSingle ? 'Its' : 'Their'} photos are deleted too. This can't be undone.`;
  return (
    <ConfirmDialog
      {...dialogProps}
      title={isSingle ? 'Delete this receipt?' : `Delete ${formatCount(receiptCount, 'receipt')}?`}
      message={description ? `${description}\n\n${warning}` : warning}
      confirmLabel="Delete"
      isDestructive
    />
  );
}
