/** Shown in About and in the footer of every PDF page. */
export const DISCLAIMER =
  'This app records and organizes receipts only and gives no tax, legal or accounting advice.';
