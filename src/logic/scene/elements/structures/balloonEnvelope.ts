import { range } from 'es-toolkit';

import type { Point } from '../../../../types/geometry';
import type { Subpath } from '../../../geometry/pathData';
import { RADIANS_PER_DEGREE } from '../../../geometry/point';
import type { Random } from '../../../random';
import { measurePath, spreadEvenly } from '../../kit/alongPath';
import {
  createLine,
  createSmoothPath,
  createSymmetricShape,
  joinIntoShape,
  repeatPath,
  reversePath,
} from '../../kit/paths';
import { createDividers, createDots } from '../../kit/patterns';
import { createEllipse, createStar } from '../../kit/shapes';
import type { PathSource, ScenePart } from '../../sceneElement';

const ENVELOPE_PROFILE = 'M0 -284C132 -284 228 -200 228 -86C228 20 140 92 72 150';
const GORE_COUNT = 7;
/** Less than a true 90 degrees, so that the outer gores stay wide enough to colour. */
const EDGE_LONGITUDE_RADIANS = 48 * RADIANS_PER_DEGREE;
const RING_SAG_RATIO = 0.13;

const envelopeProfile = measurePath(ENVELOPE_PROFILE);

/** `gorePosition` runs from 0 at the left edge to `GORE_COUNT`, and `latitude` from 0 at the top to 1 at the mouth. */
function getEnvelopePoint(gorePosition: number, latitude: number): Point {
  const { x, y } = envelopeProfile.getPoint(latitude);
  const across = (2 * gorePosition) / GORE_COUNT - 1;
  return {
    x: (x * Math.sin(across * EDGE_LONGITUDE_RADIANS)) / Math.sin(EDGE_LONGITUDE_RADIANS),
    y: y + RING_SAG_RATIO * x * (1 - across ** 2),
  };
}

function getGoreCentres(latitude: number): Point[] {
  return range(GORE_COUNT).map((index) => getEnvelopePoint(index + 0.5, latitude));
}

function createRing(latitude: number): Subpath {
  return createSmoothPath(spreadEvenly(7, -1, GORE_COUNT + 1).map((position) => getEnvelopePoint(position, latitude)));
}

/** Returns one curve for each gore, whose middle hangs by `drop` in latitude. */
function createSwags(latitude: number, drop: number): Subpath[] {
  return range(-1, GORE_COUNT + 1).map((index) =>
    createSmoothPath([
      getEnvelopePoint(index, latitude),
      getEnvelopePoint(index + 0.5, latitude + drop),
      getEnvelopePoint(index + 1, latitude),
    ]),
  );
}

function createZigzag(latitude: number): Subpath {
  return createLine(
    ...range(-2, 2 * GORE_COUNT + 3).map((step) => getEnvelopePoint(step / 2, latitude + (step % 2 === 0 ? 0 : 0.045))),
  );
}

function createBand(top: PathSource, bottom: PathSource, decoration: ScenePart): ScenePart {
  return {
    name: 'band',
    paletteSlot: 'gold',
    pathData: joinIntoShape(top, reversePath(bottom).reverse()),
    ...decoration,
  };
}

function createSeams(startLatitude: number, endLatitude: number): Subpath[] {
  return range(1, GORE_COUNT).map((index) =>
    createSmoothPath(spreadEvenly(4, startLatitude, endLatitude).map((latitude) => getEnvelopePoint(index, latitude))),
  );
}

const bandSeams = createSeams(0.34, 0.72);
const starMark = createStar({ count: 4, innerRadius: 4, outerRadius: 11 });
const medallions = getGoreCentres(0.5)
  .slice(1, -1)
  .map((centre) => createEllipse({ ...centre, radiusX: 22 - Math.abs(centre.x) / 30, radiusY: 25 }));

const ENVELOPE_PATTERNS: ScenePart[][] = [
  [
    { solidPathData: repeatPath(starMark, getGoreCentres(0.35)) },
    createBand(createRing(0.5), createSwags(0.63, 0.045), { parts: [{ minDensity: 0.65, linePathData: bandSeams }] }),
    createBand(createRing(0.43), createRing(0.57), {
      parts: [
        { name: 'medallion', paletteSlot: 'cream', pathData: medallions, minDensity: 0.2 },
        { maxDensity: 0.2, solidPathData: repeatPath(starMark, getGoreCentres(0.5)) },
      ],
    }),
  ],
  [
    createBand(createZigzag(0.38), createZigzag(0.65), {
      linePathData: [createZigzag(0.47), createZigzag(0.56)],
      solidPathData: createDots([...getGoreCentres(0.47), ...getGoreCentres(0.65)]),
      parts: [{ minDensity: 0.65, linePathData: bandSeams }],
    }),
  ],
  [
    { solidPathData: createDots(getGoreCentres(0.71)) },
    createBand(createSwags(0.42, -0.045), createSwags(0.62, 0.045), {
      parts: [{ minDensity: 0.5, linePathData: bandSeams }],
    }),
    createBand(createRing(0.475), createRing(0.565), { solidPathData: repeatPath(starMark, getGoreCentres(0.52)) }),
  ],
];

const crown: ScenePart = {
  name: 'crown',
  paletteSlot: 'gold',
  pathData: joinIntoShape(createSwags(0.21, 0.03), 'M170 -300H-170'),
  solidPathData: createDots(getGoreCentres(0.17).slice(1, -1), 3.5),
};

/** 456 wide, from y = -284 to its mouth at y = 150. */
export function createBalloonEnvelope(random: Random): ScenePart {
  return {
    name: 'panel',
    paletteSlot: 'coral',
    pathData: createSymmetricShape(ENVELOPE_PROFILE),
    linePathData: createSeams(0.56, 1),
    parts: [createDividers(createSeams(0.14, 0.5), 0.2), ...random.pickItem(ENVELOPE_PATTERNS), crown],
  };
}
