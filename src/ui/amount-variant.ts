/** The characters that fit on one line of a slip on a narrow phone, at the default text size. */
const LINE_LENGTHS = { total: 13, title: 19, body: 25 };

/** The largest variant that keeps an amount on one line. `scaledLength` includes the font scale. */
export function chooseAmountVariant(scaledLength: number) {
  if (scaledLength <= LINE_LENGTHS.total) return 'total';
  if (scaledLength <= LINE_LENGTHS.title) return 'title';
  return scaledLength <= LINE_LENGTHS.body ? 'body' : 'caption';
}
