import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatCount } from '../../model/format-count';
import { Button } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { deleteAllData } from '../../workflows/delete-all-data';
import { DeleteAllDialog } from '../shared/delete-all-dialog';
import { useInvalidateQueries } from '../shared/queries';
import type { AppNavigation } from '../shared/routes';
import { useServices } from '../shared/services';
import { useAction } from '../shared/use-action';
import { useBackupStatus } from '../shared/use-backup-status';

function describeDeletion(unsavedReceiptCount: number): string {
  const message =
    "Every receipt, photo, category and setting is removed from this phone. This can't be undone.";
  if (unsavedReceiptCount === 0) return message;
  return `${message} ${formatCount(unsavedReceiptCount, "receipt isn't", "receipts aren't")} backed up.`;
}

export function DeleteAllButton() {
  const services = useServices();
  const navigation = useNavigation<AppNavigation>();
  const invalidateQueries = useInvalidateQueries();
  const unsavedReceiptCount = useBackupStatus()?.unsavedReceiptCount ?? 0;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useAction(async () => {
    setIsDialogOpen(false);
    try {
      await deleteAllData(services);
    } finally {
      // The rows may be gone even though a file could not be removed.
      await invalidateQueries('receipts', 'categories', 'settings');
    }
    navigation.reset({ routes: [{ name: 'List' }] });
    showToast('All data deleted');
  }, "Couldn't delete everything. Try again.");
  return (
    <>
      <Button
        label="Delete all data"
        variant="outlined"
        icon="delete-outline"
        isDestructive
        isBusy={deletion.isPending}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteAllDialog
          message={describeDeletion(unsavedReceiptCount)}
          onConfirm={() => deletion.run()}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
