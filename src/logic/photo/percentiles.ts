/** Returns the value at each of `percentiles`, from 0 to 100, rounding down to a member of `values`. */
export function getPercentiles(values: ArrayLike<number>, percentiles: number[]): number[] {
  const sortedValues = new Float32Array(values).sort();
  return percentiles.map((percentile) => sortedValues[Math.floor(((values.length - 1) * percentile) / 100)]);
}
