import { drawCat, drawPortrait, drawPuppy } from '../../../../test/photo/drawnPhotos';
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

describe('a pet', () => {
  it.each([
    ['left eye', 100, 100],
    ['right eye', 156, 100],
    ['nose', 128, 144],
  ])('has a solid %s', async (_name, x, y) => {
    expect(isPointInPolygon({ x, y }, flattenMarks(await drawInkOver(drawPuppy())))).toBe(true);
  });

  it('has a catchlight where its eye reflects the light', async () => {
    const ink = await drawInkOver(`${drawPuppy()}<circle cx="102" cy="98" r="1.5" fill="white"/>`);

    expect(isPointInPolygon({ x: 102, y: 98 }, flattenMarks(ink))).toBe(false);
  });

  it('has no ink on a pale iris', async () => {
    expect(isPointInPolygon({ x: 64, y: 100 }, flattenMarks(await drawInkOver(drawCat())))).toBe(false);
  });
});

it('gives the nose of a dog a catchlight', async () => {
  expect(isPointInPolygon({ x: 131, y: 139 }, flattenMarks(await drawInkOver(drawPuppy())))).toBe(false);
});

it('gives a cat three mouth lines and four whiskers', async () => {
  expect((await drawInkOver(drawCat())).featureLines).toHaveLength(7);
});
