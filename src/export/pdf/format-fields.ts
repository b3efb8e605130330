import { formatDay } from '../../model/day';
import type { ExportRow } from '../../model/export-row';
import { formatMoney } from '../../model/money';
import { PAYMENT_METHOD_LABELS } from '../../model/receipt';
import { STATUS_LABELS } from '../../model/receipt-filter';
import type { ReportOptions } from './page-layout';

const ABSENT_VALUE = '–';

/** A receipt's fields as the report prints them. */
export function formatFields(row: ExportRow, { dateFormat, locale }: ReportOptions) {
  const formatAmount = (amountMinor: number | null) =>
    amountMinor === null ? ABSENT_VALUE : formatMoney(amountMinor, row.currency, locale);
  return {
    date: formatDay(row.date, dateFormat),
    store: row.store || 'Unknown store',
    total: formatAmount(row.totalMinor),
    tax: formatAmount(row.taxMinor),
    paymentMethod: row.paymentMethod ? PAYMENT_METHOD_LABELS[row.paymentMethod] : ABSENT_VALUE,
    status: STATUS_LABELS[row.status],
  };
}
