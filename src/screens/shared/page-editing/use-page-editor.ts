import { useQuery } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useRef, useState } from 'react';
import { getUserMessage } from '../../../model/errors';
import type { ReceiptImage } from '../../../model/receipt-image';
import type { PickedFile } from '../../../ports/files';
import { addPage } from '../../../workflows/pages/add-page';
import { replacePage } from '../../../workflows/pages/edit-page';
import { readReceipt } from '../../../workflows/read-receipt';
import { getReceiptQuery, useInvalidateQueries } from '../queries';
import { useServices } from '../services';

export type PageEditor = ReturnType<typeof usePageEditor>;

/**
 * Applies changes to a receipt's pages one after another, and reads each changed page in the
 * background. With a null `initialReceiptId`, the first photo creates a draft.
 */
export function usePageEditor(initialReceiptId: string | null) {
  const services = useServices();
  const invalidateQueries = useInvalidateQueries();
  const [runInOrder] = useState(() => pLimit(1));
  const [receiptId, setReceiptId] = useState(initialReceiptId);
  // A queued change needs the id that an earlier one created, which may not have rendered yet.
  const receiptIdRef = useRef(initialReceiptId);
  const [pageIndex, setPageIndex] = useState(0);
  const [pendingCount, setPendingCount] = useState(0);
  const [errorMessages, setErrorMessages] = useState<string[]>([]);
  const failureCountRef = useRef(0);
  const { data } = useQuery({
    ...getReceiptQuery(services.db, receiptId ?? ''),
    enabled: receiptId !== null,
  });
  const pages = data?.images ?? [];

  function changeReceiptId(id: string | null) {
    receiptIdRef.current = id;
    setReceiptId(id);
  }

  function addErrorMessage(message: string) {
    setErrorMessages((messages) => [...new Set([...messages, message])]);
  }

  async function readInBackground(id: string) {
    try {
      await readReceipt(services, id);
    } catch (error) {
      addErrorMessage(getUserMessage(error, "Couldn't read this page."));
    }
    await invalidateQueries('receipts');
  }

  async function applyChange(change: () => Promise<void>, messagePrefix: string) {
    try {
      await change();
      if (receiptIdRef.current !== null) void readInBackground(receiptIdRef.current);
    } catch (error) {
      failureCountRef.current += 1;
      addErrorMessage(messagePrefix + getUserMessage(error, "Couldn't save this page."));
    }
    await invalidateQueries('receipts');
    setPendingCount((count) => count - 1);
  }

  /** If `change` fails, the message for the user starts with `messagePrefix`. */
  function enqueueChange(change: () => Promise<void>, messagePrefix = '') {
    setErrorMessages([]);
    setPendingCount((count) => count + 1);
    void runInOrder(() => applyChange(change, messagePrefix));
  }

  async function appendPhoto(photo: PickedFile) {
    const page = await addPage(services, receiptIdRef.current, photo);
    changeReceiptId(page.receiptId);
    setPageIndex(page.pageIndex);
  }

  function addPhotos(photos: PickedFile[]) {
    for (const photo of photos) {
      enqueueChange(() => appendPhoto(photo), photos.length > 1 ? `${photo.name}: ` : '');
    }
  }

  /** Some pickers return several photos when asked for one. The first replaces `page`. */
  function replacePhoto(page: ReceiptImage, [photo, ...extraPhotos]: PickedFile[]) {
    if (photo) enqueueChange(() => replacePage(services, page, photo));
    for (const extraPhoto of extraPhotos) void extraPhoto.release();
  }

  /** Waits for the queued changes. `hasFailed` tells whether any of them failed. */
  function waitForChanges() {
    const failureCountBefore = failureCountRef.current;
    return runInOrder(() => ({
      receiptId: receiptIdRef.current,
      hasFailed: failureCountRef.current > failureCountBefore,
    }));
  }

  return {
    receiptId,
    pages,
    visiblePage: pages[pageIndex] ?? pages.at(-1),
    isBusy: pendingCount > 0,
    errorMessage: errorMessages.length > 0 ? errorMessages.join('\n') : null,
    setPageIndex,
    addPhotos,
    replacePhoto,
    enqueueChange,
    waitForChanges,
    clearReceiptId: () => changeReceiptId(null),
  };
}
