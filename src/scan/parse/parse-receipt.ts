import type { Reading } from '../../model/reading';
import type { PageText } from '../../model/recognized-text';
import { chooseDate } from './fields/date';
import { isOrderForeign } from './fields/date-order';
import { readPaymentMethod } from './fields/payment-method';
import { hasStrayMinus, isRefundSlip } from './fields/refund';
import { chooseStore } from './fields/store';
import { chooseTax, chooseTotal } from './fields/total-and-tax';
import type { ParseContext } from './parse-context';
import { proposeFields } from './propose-fields';

export type { ParseContext };

export interface ParsedReceipt {
  /** Its values always satisfy the validation rules of a draft. */
  reading: Reading;
  /** The printed rows in reading order, one per line. */
  ocrRawText: string;
}

/** Reads `pages`, in order, as one receipt. docs/reading.md describes the stages. */
export function parseReceipt(pages: PageText[], context: ParseContext): ParsedReceipt {
  const { rows, ledger, currency, amountCurrency, stores, dates, amountPairs } = proposeFields(
    pages,
    context,
  );
  const total = chooseTotal(amountPairs);
  if (total && hasStrayMinus(ledger, total.value)) total.isDoubtful = true;
  const isRefund = isRefundSlip(rows, ledger, total?.value);
  const reading: Reading = {
    store: chooseStore(stores),
    date: chooseDate(dates, isOrderForeign(amountCurrency, context)),
    total: isRefund ? null : total,
    tax: isRefund ? null : chooseTax(amountPairs, total?.value),
    currency,
    paymentMethod: readPaymentMethod(rows, total?.value),
    amountCurrency,
    isRefund,
  };
  return { reading, ocrRawText: rows.map((row) => row.text).join('\n') };
}
