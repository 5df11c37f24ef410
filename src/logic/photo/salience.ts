import { getSampleIndices, getCellCentre, type LabelGrid } from './grid';

const MARGIN_FRACTION = 0.1;
const CENTRE_SIGMA = 0.33;
const MIN_SALIENCE = 0.15;

/** Estimates for each cell, from 0 to 1, how likely it is to belong to the subject. */
export function estimateSalience({ stride, labels, labelCount }: LabelGrid): Float32Array {
  const size = stride - 2;
  const totals = new Float32Array(labelCount),
    margins = new Float32Array(labelCount);
  for (const index of getSampleIndices(stride, 3)) {
    const { x, y } = getCellCentre(index, stride);
    totals[labels[index]]++;
    if (Math.min(x, y, size - x) < MARGIN_FRACTION * size) {
      margins[labels[index]]++;
    }
  }
  const rarity = totals.map((total, label) => 1 - 0.7 * Math.min(1, margins[label] / (total + 1) / 0.35));
  const falloff = new Float32Array(stride).map((_, position) =>
    Math.exp(-(((position / stride - 0.5) / CENTRE_SIGMA) ** 2) / 2),
  );
  const salience = new Float32Array(labels.length);
  for (let row = 1; row <= size; row++) {
    for (let column = 1; column <= size; column++) {
      const index = row * stride + column;
      salience[index] = MIN_SALIENCE + (1 - MIN_SALIENCE) * rarity[labels[index]] * falloff[row] * falloff[column];
    }
  }
  return salience;
}
