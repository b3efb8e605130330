/** The upper of the two middle values for an even count, and `emptyValue` for no values. */
export function computeMedian(values: number[], emptyValue = NaN): number {
  const sortedValues = [...values].sort((a, b) => a - b);
  return sortedValues[Math.floor(sortedValues.length / 2)] ?? emptyValue;
}
