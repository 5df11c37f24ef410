import type { Subpath } from '../../geometry/pathData';

import { createBandCentreLines, createFlowLines, repeatAlongPath, type PathPair } from './flowLines';

const edges: PathPair = ['M0 0H100', 'M0 80H100'];

function getStartY({ curves }: Subpath): number {
  return curves[0][0].y;
}

describe('createFlowLines', () => {
  it('divides the area between the edges into equal bands', () => {
    expect(createFlowLines(edges, 4).map(getStartY)).toEqual([20, 40, 60]);
  });
});

describe('createBandCentreLines', () => {
  it('returns a line along the middle of each band', () => {
    expect(createBandCentreLines(edges, 2).map(getStartY)).toEqual([20, 60]);
  });
});

describe('repeatAlongPath', () => {
  it('scales the motif so that whole copies fill the guide', () => {
    const { curves } = repeatAlongPath('M0 0L50 -40L100 0', { guide: 'M0 50H100', width: 48 });

    expect(curves.map(([, end]) => [Math.round(end.x), Math.round(end.y)])).toEqual([
      [25, 30],
      [50, 50],
      [75, 30],
      [100, 50],
    ]);
  });
});
