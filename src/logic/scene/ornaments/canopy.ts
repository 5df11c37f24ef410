import { getCountForDensity } from '../composition';
import { createSprig } from '../elements/plants/foliage';
import { PAGE_CENTRE } from '../engine/page';
import { isPageCrowded } from '../framing';
import { createScallops, getPointsAlong, spreadEvenly } from '../kit/alongPath';
import { mirrorAcrossPage } from '../kit/mirroring';
import { joinIntoShape, repeatPath } from '../kit/paths';
import { createDots, createRays, getRadialPlacements } from '../kit/patterns';
import { createArc, createCircle } from '../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../sceneElement';

import { hasWideHalo } from './halo';
import type { OrnamentContext } from './ornament';

/** How far the canopy hangs below the frame, in page units. */
export const CANOPY_DEPTHS = { full: 165, compact: 80 };
const LACE_SCALLOP_COUNT = 7;

/** Two leafy boughs from the top corners that meet at a bloom. */
function createGarland({ random, density, frame, motifs }: OrnamentContext): ScenePart[] {
  const { left, top } = frame;
  const bough = createSprig({
    stem: `M${left - 10} ${top + 150}C${left + 90} ${top + 104} 220 ${top + 86} 345 ${top + 86}`,
    leaf: random.pickItem(motifs.leaves),
    leafCount: getCountForDensity(density, 4, left > 0 ? 5 : 6),
    leafScale: 0.92,
    bareFraction: 0.1,
  });
  const bloom = placeElement(random.pickItem(motifs.blooms), {
    x: PAGE_CENTRE,
    y: top + 86,
    scale: 0.9,
    rotation: 180,
  });
  return [bough, mirrorAcrossPage(bough), bloom];
}

/** A row of lace fans. */
function createValance({ random, density, frame }: OrnamentContext): ScenePart[] {
  const fanCount = getCountForDensity(density, 4, 5);
  const radius = (frame.right - frame.left) / fanCount / 2;
  const createHem = (hemRadius: number) => createArc({ radius: hemRadius, startAngle: 0, endAngle: 180 });
  const decoration = random.getBoolean()
    ? {
        solidPathData: createDots(
          getPointsAlong(createHem(radius - 16), { spacing: (Math.PI * (radius - 16)) / 8 }),
          5,
        ),
      }
    : {
        detailPathData: createRays({
          count: 7,
          startAngle: 22.5,
          endAngle: 157.5,
          innerRadius: radius,
          outerRadius: radius - 34,
        }),
      };
  const fan: SceneElement = {
    accessibilityLabel: 'Canopy',
    paletteSlot: 'rose',
    pathData: createScallops(createCircle({ radius }), { width: (Math.PI * radius) / 8, height: 14 }),
    ...decoration,
    parts: [
      {
        maxDensity: 0.2,
        detailPathData: createRays({
          count: 5,
          startAngle: 30,
          endAngle: 150,
          innerRadius: 30,
          outerRadius: radius - 52,
        }),
      },
      {
        minDensity: 0.2,
        paletteSlot: 'cream',
        pathData: createCircle({ radius: radius - 48 }),
        detailPathData: createRays({
          count: 3,
          startAngle: 45,
          endAngle: 135,
          innerRadius: 12,
          outerRadius: radius - 76,
        }),
      },
    ],
  };
  return spreadEvenly(fanCount, frame.left + radius, frame.right - radius).map((x) =>
    placeElement(fan, { x, y: frame.top }),
  );
}

/** Hanging foliage that is longest in the corners, so that it forms an arch. */
function createFringe({ random, density, frame, motifs }: OrnamentContext): ScenePart[] {
  const leaf = random.pickItem(motifs.leaves);
  const sideCount = getCountForDensity(density, 4, 5);
  const hangLeaf = (fraction: number) =>
    placeElement(leaf, {
      x: PAGE_CENTRE - fraction * (PAGE_CENTRE - frame.left - 14),
      y: frame.top - 26,
      rotation: 180 - 24 * fraction,
      scale: 1.3 + 0.6 * fraction ** 2,
      scaleX: 1.25 - 0.2 * fraction,
    });
  const hangBeads = (fraction: number) => {
    const x = PAGE_CENTRE - fraction * (PAGE_CENTRE - frame.left - 44 - 40 * fraction ** 2);
    return [0, 1, 2].map((index) =>
      createCircle({
        x: x + 9 * index * fraction,
        y: frame.top + 92 + 90 * fraction ** 2 + 22 * index,
        radius: 6 - index,
      }),
    );
  };
  const fractions = spreadEvenly(sideCount, 1 / sideCount, 1);
  const side = {
    parts: fractions.map(hangLeaf),
    solidPathData: fractions.map((fraction) => hangBeads(fraction - 0.5 / sideCount)),
  };
  return [hangLeaf(0), side, mirrorAcrossPage(side)];
}

/** One narrow band of lace, for a crowded page. */
function createLaceEdging({ frame }: OrnamentContext): ScenePart[] {
  const width = (frame.right - frame.left) / LACE_SCALLOP_COUNT;
  const hem = createScallops(`M${frame.left - width} 34H${frame.right + width}`, { width, height: -44 });
  const centres = spreadEvenly(LACE_SCALLOP_COUNT, frame.left + width / 2, frame.right - width / 2).map((x) => ({ x }));
  const eyelets = createDots(getRadialPlacements({ y: 14, count: 5, radius: 44, startAngle: 30, endAngle: 150 }), 4.5);
  const lace: SceneElement = {
    accessibilityLabel: 'Canopy',
    paletteSlot: 'rose',
    pathData: joinIntoShape(hem, `M${frame.right + width} -20H${frame.left - width}`),
    solidPathData: repeatPath([eyelets, 'M0 14Q12 30 0 40Q-12 30 0 14Z'], centres),
  };
  return [placeElement(lace, { y: frame.top })];
}

function needsCompactCanopy(context: OrnamentContext): boolean {
  return isPageCrowded(context) || hasWideHalo(context);
}

export function getCanopyDepth(context: OrnamentContext): number {
  return needsCompactCanopy(context) ? CANOPY_DEPTHS.compact : CANOPY_DEPTHS.full;
}

/** The ornament of the head: it spans the top of the page. */
export function createCanopy(context: OrnamentContext): ScenePart[] {
  return needsCompactCanopy(context)
    ? createLaceEdging(context)
    : context.random.pickItem([createGarland, createValance, createFringe])(context);
}
