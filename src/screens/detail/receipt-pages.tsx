import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Attachment } from '../../model/attachment';
import { formatCount } from '../../model/format-count';
import type { Receipt } from '../../model/receipt';
import { MAX_PAGE_COUNT, type ReceiptImage } from '../../model/receipt-image';
import type { PickedFile } from '../../ports/files';
import { freezeReceiptFields } from '../../storage/scans';
import { Banner } from '../../ui/banner';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { Spinner } from '../../ui/spinner';
import { SPACING } from '../../ui/theme';
import { openAttachment } from '../../workflows/imports/open-attachment';
import { removePage } from '../../workflows/pages/edit-page';
import { EditablePages } from '../shared/page-editing/editable-pages';
import { PhotoSourceSheet } from '../shared/page-editing/photo-source-sheet';
import { usePageEditor } from '../shared/page-editing/use-page-editor';
import { useServices } from '../shared/services';
import { useAction } from '../shared/use-action';
import { RescanButton } from './rescan-button';

interface ReceiptPagesProps {
  receipt: Receipt;
  attachment: Attachment | null;
}

/** A stored receipt's pages and their actions. `children` go between the pager and the buttons. */
export function ReceiptPages(props: PropsWithChildren<ReceiptPagesProps>) {
  const { receipt, attachment, children } = props;
  const services = useServices();
  const editor = usePageEditor(receipt.id);
  const { pages, visiblePage } = editor;
  const [openSheet, setOpenSheet] = useState<'add' | 'replace' | null>(null);
  const addLabel = pages.length === 0 ? 'Add photo' : 'Add page';
  const openPdf = useAction(
    (pdf: Attachment) => openAttachment(services, receipt, pdf),
    "Couldn't open the PDF",
  );

  function replacePhoto(page: ReceiptImage, photos: PickedFile[]) {
    editor.enqueueChange(() => freezeReceiptFields(services.db, receipt.id));
    editor.replacePhoto(page, photos);
  }

  return (
    <>
      {editor.errorMessage !== null && <Banner tone="error" message={editor.errorMessage} />}
      {!visiblePage && editor.isBusy && <Spinner label="Preparing the page…" />}
      {visiblePage && (
        <EditablePages
          editor={editor}
          page={visiblePage}
          pagerStyle={styles.pager}
          replaceLabel="Replace photo"
          onReplace={() => setOpenSheet('replace')}
          onRemove={() => editor.enqueueChange(() => removePage(services, visiblePage))}
        />
      )}
      {attachment && attachment.pageCount > pages.length && (
        <Banner
          tone="info"
          message={`Showing ${pages.length} of ${formatCount(attachment.pageCount, 'page')}. The original PDF is kept whole.`}
        />
      )}
      {children}
      <View style={styles.buttons}>
        {attachment && (
          <Button
            label="Open PDF"
            icon="file-document-outline"
            variant="outlined"
            isBusy={openPdf.isPending}
            onPress={() => openPdf.run(attachment)}
            style={MAIN_ACTION_STYLE}
          />
        )}
        {pages.length < MAX_PAGE_COUNT && (
          <Button
            label={addLabel}
            icon="camera-plus-outline"
            variant="outlined"
            onPress={() => setOpenSheet('add')}
            style={MAIN_ACTION_STYLE}
          />
        )}
        {pages.length > 0 && <RescanButton receipt={receipt} />}
      </View>
      {openSheet === 'add' && (
        <PhotoSourceSheet
          title={addLabel}
          maxCount={MAX_PAGE_COUNT - pages.length}
          onPhotos={editor.addPhotos}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'replace' && visiblePage && (
        <PhotoSourceSheet
          title={`Replace page ${visiblePage.pageIndex + 1}`}
          maxCount={1}
          onPhotos={(photos) => replacePhoto(visiblePage, photos)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pager: { height: 250 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
