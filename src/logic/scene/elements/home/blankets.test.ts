import { createBlanket, type Fold } from './blankets';

function getFolds(creases: string[], sags: number[]): Fold[] {
  const pattern = jest.fn((_fold: Fold) => ({}));
  createBlanket({ creases, sags, pattern });
  return pattern.mock.calls.map(([fold]) => fold);
}

describe('createBlanket', () => {
  it('makes a fold between each pair of neighbouring creases', () => {
    const folds = getFolds(['M0 0V200', 'M100 0V200', 'M160 0V200'], [0]);

    expect(folds.map(({ width }) => Math.round(width))).toEqual([100, 60]);
  });

  it('lowers the middle of the hem by the sag', () => {
    const [fold] = getFolds(['M0 0V200', 'M100 0V200'], [0.2]);

    expect(fold.getPoint(0.5, 1).y).toBeCloseTo(220);
  });

  it('gives every fold the mean length of the creases', () => {
    const folds = getFolds(['M0 0V100', 'M100 0V200', 'M200 0V600'], [0]);

    expect(folds.map(({ length }) => Math.round(length))).toEqual([300, 300]);
  });
});
