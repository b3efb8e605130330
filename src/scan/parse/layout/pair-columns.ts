import { isAmountOnly } from './group-rows';

/**
 * For lines without geometry. An engine returns a block of labels and then the block of their
 * amounts, so a run of amounts is paired with as many lines before it.
 */
export function pairColumns(texts: string[]): string[] {
  const rows: string[] = [];
  let amounts: string[] = [];
  for (const [index, text] of texts.entries()) {
    if (!isAmountOnly(text)) {
      rows.push(text);
      continue;
    }
    amounts.push(text);
    if (isAmountOnly(texts[index + 1] ?? '')) continue;
    const labels = rows.slice(-amounts.length);
    const isColumn =
      amounts.length > 1 &&
      labels.length === amounts.length &&
      !labels.some((label) => /[.,]\d\d$/.test(label));
    if (isColumn) rows.length -= labels.length;
    for (const [position, amount] of amounts.entries()) {
      rows.push(isColumn ? `${labels[position]}  ${amount}` : amount);
    }
    amounts = [];
  }
  return rows;
}
