/** The app's directories, as paths for the `Files` port. */
export const DIRECTORIES = {
  images: 'images',
  thumbnails: 'thumbnails',
  /** Files as they were picked, kept only for drafts. */
  originals: 'originals',
  /** Imported PDFs, unchanged. */
  attachments: 'attachments',
  /** Work files of a running operation. Emptied at start-up. */
  temporary: 'cache/temporary',
  /** Files handed to the share sheet, one subdirectory for each. */
  outgoing: 'cache/outgoing',
  /** Where expo-print writes. A crash during a PDF export can leave receipt text here. */
  printed: 'cache/Print',
} as const;
