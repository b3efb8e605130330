import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getUserMessage } from '../../model/errors';
import type { PickedFile } from '../../ports/files';
import { showToast } from '../../ui/toast';
import { addPage } from '../../workflows/pages/add-page';
import { readReceipt } from '../../workflows/read-receipt';
import { useInvalidateQueries } from '../shared/queries';
import type { RouteParams } from '../shared/routes';
import { useServices } from '../shared/services';

/** Turns each file that another app hands over into a draft, and opens it in Review. */
export function IncomingFilesListener() {
  const services = useServices();
  const navigation = useNavigation<NavigationProp<RouteParams>>();
  const invalidateQueries = useInvalidateQueries();
  const { mutate: importFiles } = useMutation({
    mutationFn: async (files: PickedFile[]) => {
      showToast('Reading the receipt…');
      for (const file of files) {
        const { receiptId } = await addPage(services, null, file);
        await readReceipt(services, receiptId);
        await invalidateQueries('receipts');
        navigation.navigate('Review', { receiptId });
      }
    },
    onError: (error) => showToast(getUserMessage(error, "Couldn't add this file."), 'error'),
  });
  useEffect(() => services.incomingFiles.subscribe(importFiles), [services, importFiles]);
  return null;
}
