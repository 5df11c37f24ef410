import { range } from 'es-toolkit';

import { expandBounds } from '../../geometry/polygon';
import { getCountForDensity } from '../composition';
import { PAGE_BOUNDS, PAGE_CENTRE } from '../engine/page';
import { spreadEvenly } from '../kit/alongPath';
import { repeatPath } from '../kit/paths';
import { getRadialPlacements } from '../kit/patterns';
import { createCircle, createRectangle } from '../kit/shapes';
import { placeElement, type PathSource, type SceneElement, type ScenePart } from '../sceneElement';

import type { OrnamentContext } from './ornament';

const BORDER_WIDTH = 58;
export const BORDER_OPENING = expandBounds(PAGE_BOUNDS, -BORDER_WIDTH);

/** The middle of each side of the band, turned so that x runs along the side. */
const SIDE_PLACEMENTS = getRadialPlacements({
  x: PAGE_CENTRE,
  y: PAGE_CENTRE,
  count: 4,
  radius: PAGE_CENTRE - BORDER_WIDTH / 2,
});
/** Half the length of a side between the corner medallions. */
const SIDE_REACH = 360;
const CORNER_INSET = 68;
const STAMP_SPACING = 62;

const STAMPS: { layer: 'detailPathData' | 'solidPathData'; pathData: PathSource }[] = [
  { layer: 'solidPathData', pathData: createCircle({ radius: 5.5 }) },
  { layer: 'solidPathData', pathData: 'M-12 0L0 -7L12 0L0 7Z' },
  { layer: 'detailPathData', pathData: 'M-12 -11L-2 0L-12 11M2 -11L12 0L2 11' },
  { layer: 'detailPathData', pathData: 'M0 13V-13M-9 13Q-10 2 -19 -4M9 13Q10 2 19 -4' },
];

const CORNER_MEDALLION: SceneElement = {
  accessibilityLabel: 'Border',
  name: 'corner',
  paletteSlot: 'pine',
  pathData: 'M-100 -100H70V0A70 70 0 0 1 0 70H-100Z',
};

/** Repeats `source` at each of `offsets` from the middle of every side. */
function repeatOnSides(source: PathSource, offsets: number[]): PathSource {
  return repeatPath(
    repeatPath(
      source,
      offsets.map((x) => ({ x })),
    ),
    SIDE_PLACEMENTS,
  );
}

/** Returns a plain band around the page, cut across at each of `dividerOffsets` from the middle of every side. */
export function createTiledBand(dividerOffsets: number[]): SceneElement {
  return {
    accessibilityLabel: 'Border',
    paletteSlot: 'cream',
    pathData: [createRectangle(expandBounds(PAGE_BOUNDS, BORDER_WIDTH)), createRectangle(BORDER_OPENING)],
    linePathData: repeatOnSides(`M0 ${-BORDER_WIDTH}V${BORDER_WIDTH}`, dividerOffsets),
  };
}

/** The ornament of the whole body: a patterned band around the page, with a medallion in each corner. */
export function createBorder({ random, density, motifs }: OrnamentContext): ScenePart[] {
  const tileCount = getCountForDensity(density, 1, 4);
  const tileLength = (2 * SIDE_REACH) / tileCount;
  const tileStarts = range(tileCount).map((index) => -SIDE_REACH + index * tileLength);
  const stampOffsets = tileStarts.flatMap((start) =>
    spreadEvenly(
      Math.round(tileLength / STAMP_SPACING),
      start + STAMP_SPACING / 2,
      start + tileLength - STAMP_SPACING / 2,
    ),
  );
  const stamp = random.pickItem(STAMPS);
  const emblem = random.pickItem(motifs.charms);
  const corners = getRadialPlacements({
    x: PAGE_CENTRE,
    y: PAGE_CENTRE,
    count: 4,
    startAngle: 45,
    radius: (PAGE_CENTRE - CORNER_INSET) * Math.SQRT2,
  });

  return [
    { ...createTiledBand(tileStarts.slice(1)), [stamp.layer]: repeatOnSides(stamp.pathData, stampOffsets) },
    ...corners.map((corner) => placeElement(CORNER_MEDALLION, { ...corner, rotation: corner.rotation + 45 })),
    ...corners.map((corner) =>
      placeElement(emblem, { x: corner.x, y: corner.y, scale: 0.85, isMirrored: corner.x > PAGE_CENTRE }),
    ),
  ];
}
