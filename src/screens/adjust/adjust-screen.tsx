import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getUserMessage } from '../../model/errors';
import {
  rotateCrop,
  WHOLE_PHOTO_CORNERS,
  type PageCrop,
  type ReceiptImage,
} from '../../model/receipt-image';
import { BottomBar, MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Spinner } from '../../ui/spinner';
import { recropPage } from '../../workflows/pages/edit-page';
import { readReceipt } from '../../workflows/read-receipt';
import { getReceiptQuery, useInvalidateQueries } from '../shared/queries';
import type { ScreenProps } from '../shared/routes';
import { useServices } from '../shared/services';
import { useAction } from '../shared/use-action';
import { CropEditor } from './crop-editor';
import { usePhotoPreview } from './use-photo-preview';

interface PageAdjusterProps {
  page: ReceiptImage;
  originalPath: string;
  onFinished: () => void;
}

function PageAdjuster({ page, originalPath, onFinished }: PageAdjusterProps) {
  const services = useServices();
  const invalidateQueries = useInvalidateQueries();
  const preview = usePhotoPreview(originalPath);
  const [editedCrop, setEditedCrop] = useState<PageCrop | null>(null);
  const crop = editedCrop ?? page.crop ?? { corners: WHOLE_PHOTO_CORNERS, quarterTurns: 0 };

  const applyCrop = useAction(async () => {
    if (editedCrop) {
      await recropPage(services, page, editedCrop);
      await readReceipt(services, page.receiptId).finally(() => invalidateQueries('receipts'));
    }
    onFinished();
  }, "Couldn't crop this page");

  if (applyCrop.isPending) return <Spinner label="Reading the receipt…" />;
  if (preview.isPending) return <Spinner label="Opening the photo…" />;
  if (preview.isError) {
    const message = getUserMessage(preview.error, 'Go back and replace the photo.');
    return (
      <EmptyState icon="image-off-outline" title="Couldn't open the photo" message={message} />
    );
  }
  return (
    <View style={styles.screen}>
      <CropEditor photo={preview.data} crop={crop} onChange={setEditedCrop} />
      <BottomBar>
        <IconButton
          icon="fullscreen"
          label="Whole photo"
          hasCaption
          onPress={() => setEditedCrop({ ...crop, corners: WHOLE_PHOTO_CORNERS })}
        />
        <IconButton
          icon="rotate-right"
          label="Rotate"
          hasCaption
          onPress={() => setEditedCrop({ ...rotateCrop(crop, 1), isRotationManual: true })}
        />
        <Button label="Apply" onPress={() => applyCrop.run()} style={MAIN_ACTION_STYLE} />
      </BottomBar>
    </View>
  );
}

export function AdjustScreen({ navigation, route }: ScreenProps<'Adjust'>) {
  const { receiptId, imageId } = route.params;
  const { data, isPending } = useQuery(getReceiptQuery(useServices().db, receiptId));
  const page = data?.images.find((image) => image.id === imageId);

  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  if (isPending) return null;
  if (!page?.originalPath) {
    return <EmptyState icon="image-off-outline" title="The uncropped photo is no longer stored" />;
  }
  return <PageAdjuster page={page} originalPath={page.originalPath} onFinished={closeScreen} />;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
