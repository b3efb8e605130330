import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_PAGE_COUNT, type ReceiptImage } from '../../model/receipt-image';
import { Banner } from '../../ui/banner';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Spinner } from '../../ui/spinner';
import { SPACING } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { deleteReceipts } from '../../workflows/delete-receipts';
import { removePage } from '../../workflows/pages/edit-page';
import { readReceipt } from '../../workflows/read-receipt';
import { ImportButtons } from '../shared/import-buttons';
import { EditablePages } from '../shared/page-editing/editable-pages';
import { PickerFailureBanner } from '../shared/page-editing/picker-failure-banner';
import { usePageEditor } from '../shared/page-editing/use-page-editor';
import { usePhotoPicker } from '../shared/page-editing/use-photo-picker';
import { useInvalidateQueries } from '../shared/queries';
import type { ScreenProps } from '../shared/routes';
import { useServices } from '../shared/services';
import { useAction } from '../shared/use-action';
import { CaptureEmptyState } from './capture-empty-state';

export function CaptureScreen({ navigation }: ScreenProps<'Capture'>) {
  const services = useServices();
  const invalidateQueries = useInvalidateQueries();
  const editor = usePageEditor(null);
  const picker = usePhotoPicker();
  const { pages, visiblePage } = editor;
  const isEmpty = editor.receiptId === null && !editor.isBusy;
  const isFull = pages.length >= MAX_PAGE_COUNT;

  const finishScan = useAction(async () => {
    const { receiptId, hasFailed } = await editor.waitForChanges();
    // The user must see which photo is missing before going on.
    if (hasFailed) return;
    if (receiptId === null) {
      showToast('Take or choose a photo first');
      return;
    }
    await readReceipt(services, receiptId);
    await invalidateQueries('receipts');
    if (navigation.isFocused()) navigation.replace('Review', { receiptId });
  }, "Couldn't read this receipt");

  const openCamera = useEffectEvent(() => picker.takePhoto(editor.addPhotos));
  useEffect(() => openCamera(), []);

  useEffect(() => {
    if (isEmpty) return;
    return navigation.addListener('beforeRemove', ({ data }) => {
      if (data.action.type !== 'REPLACE') showToast('Kept as a draft');
    });
  }, [navigation, isEmpty]);

  async function discardPage(page: ReceiptImage) {
    if (pages.length > 1) return removePage(services, page);
    await deleteReceipts(services, [page.receiptId]);
    editor.clearReceiptId();
  }

  if (finishScan.isPending && !isEmpty) return <Spinner label="Reading the receipt…" />;

  return (
    <Screen
      actions={
        <>
          <Button
            label={isEmpty ? 'Take photo' : 'Add page'}
            icon={isEmpty ? 'camera-outline' : 'camera-plus-outline'}
            variant={isEmpty && !picker.failure ? 'filled' : 'outlined'}
            isDisabled={isFull}
            onPress={() => picker.takePhoto(editor.addPhotos)}
            style={styles.barButton}
          />
          <Button
            label="Done"
            variant={isEmpty ? 'outlined' : 'filled'}
            onPress={() => finishScan.run()}
            style={styles.barButton}
          />
        </>
      }
    >
      {editor.errorMessage !== null && <Banner tone="error" message={editor.errorMessage} />}
      {isEmpty ? <CaptureEmptyState picker={picker} /> : <PickerFailureBanner picker={picker} />}
      {!isEmpty && !visiblePage && <Spinner label="Preparing the page…" />}
      {!isEmpty && visiblePage && (
        <EditablePages
          editor={editor}
          page={visiblePage}
          pagerStyle={styles.pager}
          replaceLabel="Retake"
          onReplace={() => picker.takePhoto((photos) => editor.replacePhoto(visiblePage, photos))}
          onRemove={() => editor.enqueueChange(() => discardPage(visiblePage))}
        />
      )}
      <View style={styles.otherSources}>
        <Button
          label="Choose from Photos"
          icon="image-outline"
          variant={isEmpty ? 'outlined' : 'text'}
          isDisabled={isFull}
          onPress={() => picker.choosePhotos(MAX_PAGE_COUNT - pages.length, editor.addPhotos)}
        />
        {isEmpty && <ImportButtons />}
        {isEmpty && (
          <Button
            label="Add without photo"
            variant="text"
            onPress={() => navigation.replace('Review', {})}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 1, minHeight: 240 },
  otherSources: { gap: SPACING.sm },
  barButton: { ...MAIN_ACTION_STYLE, alignSelf: 'stretch' },
});
