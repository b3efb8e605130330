import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { isPageTooNarrow, type ReceiptImage } from '../../../model/receipt-image';
import { Banner } from '../../../ui/banner';
import { ConfirmDialog } from '../../../ui/confirm-dialog';
import { IconButton } from '../../../ui/icon-button';
import { Spinner } from '../../../ui/spinner';
import { RADIUS, SPACING } from '../../../ui/theme';
import { rotatePage } from '../../../workflows/pages/edit-page';
import { PagePager } from '../page-pager';
import type { AppNavigation } from '../routes';
import { useServices } from '../services';
import type { PageEditor } from './use-page-editor';

interface EditablePagesProps {
  editor: PageEditor;
  /** The visible one of `editor.pages`. */
  page: ReceiptImage;
  pagerStyle: StyleProp<ViewStyle>;
  replaceLabel: string;
  onReplace: () => void;
  onRemove: () => void;
}

/** A pager above the buttons that act on its visible page. */
export function EditablePages(props: EditablePagesProps) {
  const { editor, page, pagerStyle, replaceLabel, onReplace, onRemove } = props;
  const services = useServices();
  const navigation = useNavigation<AppNavigation>();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const buttonProps = { hasCaption: true, isDisabled: editor.isBusy };

  function openAdjust() {
    navigation.navigate('Adjust', { receiptId: page.receiptId, imageId: page.id });
  }

  function confirmRemoval() {
    setIsConfirmingRemoval(false);
    onRemove();
  }

  return (
    <>
      <View style={[styles.pager, pagerStyle]}>
        {editor.isBusy ? (
          <Spinner label="Preparing the page…" />
        ) : (
          <PagePager
            images={editor.pages}
            pageIndex={page.pageIndex}
            onPageIndexChange={editor.setPageIndex}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.toolbar}>
        {page.originalPath !== null && (
          <IconButton {...buttonProps} icon="crop" label="Adjust" onPress={openAdjust} />
        )}
        <IconButton
          {...buttonProps}
          icon="rotate-right"
          label="Rotate"
          onPress={() => editor.enqueueChange(() => rotatePage(services, page))}
        />
        <IconButton
          {...buttonProps}
          icon="camera-retake-outline"
          label={replaceLabel}
          onPress={onReplace}
        />
        <IconButton
          {...buttonProps}
          icon="file-remove-outline"
          label="Remove"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </View>
      {page.originalPath !== null && isPageTooNarrow(page) && (
        <Banner message="This receipt is so long that its saved copy will be hard to read. Shoot it in parts, with “Add page” for each." />
      )}
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={`Remove page ${page.pageIndex + 1}?`}
          message="Its photo will be deleted from the app."
          confirmLabel="Remove"
          isDestructive
          onConfirm={confirmRemoval}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pager: { borderRadius: RADIUS.control, overflow: 'hidden' },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'space-evenly',
    marginHorizontal: -SPACING.lg,
    marginVertical: -SPACING.sm,
  },
});
