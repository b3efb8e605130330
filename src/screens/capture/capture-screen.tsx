import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { getUserMessage } from '../../model/errors';
import { MAX_PAGE_COUNT, type ReceiptImage } from '../../model/receipt-image';
import { Banner } from '../../ui/banner';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Spinner } from '../../ui/spinner';
import { addPage } from '../../workflows/pages/add-page';
import { readReceipt } from '../../workflows/read-receipt';
import { useInvalidateQueries } from '../shared/queries';
import type { ScreenProps } from '../shared/routes';
import { useServices } from '../shared/services';

export function CaptureScreen({ navigation }: ScreenProps<'Capture'>) {
  const services = useServices();
  const invalidateQueries = useInvalidateQueries();
  const [pages, setPages] = useState<ReceiptImage[]>([]);
  const receiptId = pages[0]?.receiptId ?? null;

  const addPhotos = useMutation({
    mutationFn: async (source: 'camera' | 'library') => {
      const photos =
        source === 'camera'
          ? [await services.camera.takePhoto()].filter((photo) => photo !== null)
          : await services.camera.pickPhotos(MAX_PAGE_COUNT - pages.length);
      let targetId = receiptId;
      for (const photo of photos) {
        const page = await addPage(services, targetId, photo);
        targetId = page.receiptId;
        setPages((previousPages) => [...previousPages, page]);
      }
    },
    onSettled: () => invalidateQueries('receipts'),
  });
  const read = useMutation({
    mutationFn: async (draftId: string) => {
      await readReceipt(services, draftId);
      await invalidateQueries('receipts');
      navigation.replace('Review', { receiptId: draftId });
    },
  });
  if (read.isPending) return <Spinner label="Reading the receipt…" />;

  const error = addPhotos.error ?? read.error;
  const isAddingDisabled = addPhotos.isPending || pages.length >= MAX_PAGE_COUNT;
  return (
    <Screen
      actions={
        <Button
          label="Done"
          isDisabled={receiptId === null || addPhotos.isPending}
          onPress={() => receiptId !== null && read.mutate(receiptId)}
          style={MAIN_ACTION_STYLE}
        />
      }
    >
      {error && <Banner tone="error" message={getUserMessage(error, "Couldn't add this photo.")} />}
      <Button
        label={pages.length === 0 ? 'Take photo' : 'Add page'}
        variant="outlined"
        isDisabled={isAddingDisabled}
        onPress={() => addPhotos.mutate('camera')}
      />
      <Button
        label="Choose from Photos"
        variant="outlined"
        isDisabled={isAddingDisabled}
        onPress={() => addPhotos.mutate('library')}
      />
      {pages.map((page) => (
        <Image
          key={page.id}
          aria-label={`Page ${page.pageIndex + 1}`}
          source={{ uri: services.files.getUri(page.filePath) }}
          resizeMode="contain"
          style={styles.page}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { height: 420 } });
