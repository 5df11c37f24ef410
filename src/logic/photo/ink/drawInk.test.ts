import { drawPortrait, drawPuppy } from '../../../../test/photo/drawnPhotos';
import { analyseDrawnPhoto, buildLabelGrid } from '../../../../test/photo/grids';
import { flattenSubpath } from '../../geometry/pathData';
import { convertRingToPolyline, getDistanceToRing, isPointInPolygon, type Ring } from '../../geometry/polygon';
import { isPointInEllipse } from '../ellipse';
import { traceBorders } from '../outlines/borders';
import { findCrossingPolylines } from '../outlines/crossings';
import { fitBorders } from '../outlines/fitBorders';

import { drawInk, type Ink } from './drawInk';

async function drawInkOver(svgElements: string, grid = buildLabelGrid(256, () => 0)): Promise<Ink> {
  return drawInk(
    fitBorders(traceBorders(grid), () => 1),
    await analyseDrawnPhoto(svgElements),
  );
}

function flattenMarks({ solidMarks }: Ink): Ring[] {
  return solidMarks.map((mark) => flattenSubpath(mark, 0.01));
}

describe('a person', () => {
  it.each([
    ['left iris', 104, 105],
    ['right iris', 150, 105],
    ['nose', 128, 133.5],
    ['mouth', 128, 154],
  ])('has ink at the %s', async (_name, x, y) => {
    const marks = flattenMarks(await drawInkOver(drawPortrait()));

    expect(Math.min(...marks.map((mark) => getDistanceToRing({ x, y }, mark)))).toBeLessThan(3);
  });

  it('has no ink on the teeth', async () => {
    expect(isPointInPolygon({ x: 128, y: 154 }, flattenMarks(await drawInkOver(drawPortrait({ mouth: 'open' }))))).toBe(
      false,
    );
  });

  it.each(['open', 'closed'] as const)('with a mouth that is %s has no marks that cross', async (mouth) => {
    const marks = flattenMarks(await drawInkOver(drawPortrait({ mouth })));

    expect(findCrossingPolylines(marks.map(convertRingToPolyline)).size).toBe(0);
  });

  it('has no detail line on the face', async () => {
    const points = (await drawInkOver(drawPortrait())).detailLines.flatMap((line) => flattenSubpath(line));

    expect(points.filter((point) => isPointInEllipse(point, { x: 128, y: 118, radiusX: 45, radiusY: 60 }))).toEqual([]);
  });
});

describe('a dog', () => {
  it('has a solid nose', async () => {
    expect(isPointInPolygon({ x: 128, y: 147 }, flattenMarks(await drawInkOver(drawPuppy())))).toBe(true);
  });

  it('is given a closed mouth', async () => {
    expect((await drawInkOver(drawPuppy())).featureLines).toHaveLength(3);
  });

  it('is given no mouth where a border already draws one', async () => {
    expect(
      (
        await drawInkOver(
          drawPuppy(),
          buildLabelGrid(256, (_x, y) => Number(y > 165)),
        )
      ).featureLines,
    ).toEqual([]);
  });
});
