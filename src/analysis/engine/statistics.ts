export function computeMean(values: Float32Array): number {
  const valueCount = values.length;
  let sum = 0;
  for (let index = 0; index < valueCount; index++) sum += values[index];
  return sum / valueCount;
}

/** Returns the upper median. A typed array sorts natively, which d3's `median` does not. */
export function computeMedian(values: Float32Array): number {
  return values.slice().sort()[values.length >> 1];
}

/** Returns the mean of each column of `matrix`, over every `rowStride`th row. */
export function computeColumnMeans(matrix: Float32Array, columnCount: number, rowStride = 1) {
  const means = new Float32Array(columnCount);
  const rowCount = Math.ceil(matrix.length / columnCount / rowStride);
  for (let offset = 0; offset < matrix.length; offset += rowStride * columnCount) {
    for (let column = 0; column < columnCount; column++) {
      means[column] += matrix[offset + column] / rowCount;
    }
  }
  return means;
}
