/** The unchanged PDF that a receipt was imported from. */
export interface Attachment {
  receiptId: string;
  filePath: string;
  bytes: number;
  /** The PDF's own page count, which can exceed the receipt's image count. */
  pageCount: number;
  /** SHA-256 of the file, in hexadecimal. */
  sourceHash: string;
}
