import { useQueryClient } from '@tanstack/react-query';
import { UNCATEGORIZED_NAME, type Category } from '../../model/category';
import { formatCount } from '../../model/format-count';
import { deleteCategory } from '../../storage/categories';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { showToast } from '../../ui/toast';
import { getCategoriesQuery, useInvalidateQueries } from '../shared/queries';
import { useServices } from '../shared/services';
import { useAction } from '../shared/use-action';

interface DeleteCategoryDialogProps {
  category: Category;
  receiptCount: number;
  onClose: () => void;
}

export function DeleteCategoryDialog({
  category,
  receiptCount,
  onClose,
}: DeleteCategoryDialogProps) {
  const { db } = useServices();
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateQueries();
  const deleteAction = useAction(async () => {
    onClose();
    // Moving thousands of receipts takes a moment, so the screens drop the category first.
    queryClient.setQueryData(getCategoriesQuery(db).queryKey, (categories) =>
      categories?.filter(({ id }) => id !== category.id),
    );
    try {
      await deleteCategory(db, category.id);
      showToast('Category deleted');
    } finally {
      await invalidateQueries('categories', 'receipts');
    }
  }, "Couldn't delete the category");

  return (
    <ConfirmDialog
      title={`Delete “${category.name}”?`}
      message={
        receiptCount === 0
          ? 'No receipts use this category.'
          : `${formatCount(receiptCount, 'receipt')} will move to “${UNCATEGORIZED_NAME}”.`
      }
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => deleteAction.run()}
      onCancel={onClose}
    />
  );
}
