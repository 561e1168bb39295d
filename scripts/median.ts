/** For an even count of `values`, returns the lower of the two middle ones. */
export function calculateMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  return sortedValues[Math.floor((values.length - 1) / 2)] ?? NaN;
}
