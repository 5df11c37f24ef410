import { getCountForDensity } from '../composition';
import { broadLeaf } from '../elements/plants/leaves';
import { PAGE_CENTRE } from '../engine/page';
import { isPageCrowded } from '../framing';
import { addMirroredCopy } from '../kit/mirroring';
import { createDots, getRadialPlacements } from '../kit/patterns';
import { createCircle, createRosette } from '../kit/shapes';
import { placeElement, type ScenePart } from '../sceneElement';

import type { OrnamentContext } from './ornament';

// Each bed is drawn around an origin at the bottom centre of the frame.

/** Three blooms among spreading foliage. */
function createPosy({ random, motifs }: OrnamentContext): ScenePart[] {
  const [mainBloom, sideBloom = mainBloom] = random.shuffleItems(motifs.blooms);
  const leaf = random.pickItem(motifs.leaves);
  const side: ScenePart = {
    parts: [
      placeElement(broadLeaf, { x: 130, y: -6, rotation: 62 }),
      placeElement(leaf, { x: 70, y: -90, rotation: 42, scale: 1.15 }),
      { ...placeElement(sideBloom, { x: 146, y: -28, scale: 1, rotation: 20 }), minDensity: 0.2 },
    ],
  };
  return [...addMirroredCopy(side), placeElement(mainBloom, { y: -72, scale: 1.35 })];
}

/** Half a mandala, with leaves for its rays. */
function createRisingMandala({ random, density, motifs }: OrnamentContext): ScenePart[] {
  const leaf = random.pickItem(motifs.leaves);
  const centre = { x: 0, y: 110 };
  const rays = getRadialPlacements({
    ...centre,
    count: getCountForDensity(density, 2, 3) * 2 + 1,
    radius: 176,
    startAngle: -143,
    endAngle: -37,
  });
  return [
    ...rays.map((placement) => placeElement(leaf, { ...placement, scale: 1.12 })),
    {
      accessibilityLabel: 'Rosette',
      paletteSlot: 'coral',
      pathData: createRosette({ ...centre, count: 22, innerRadius: 196, outerRadius: 214 }),
      solidPathData: createDots(getRadialPlacements({ ...centre, count: 22, radius: 188 }), 5),
      parts: [{ paletteSlot: 'gold', pathData: createCircle({ ...centre, radius: 160 }) }],
    },
  ];
}

/** A fan of broad leaves behind one bloom. */
function createLeafFan({ random, motifs }: OrnamentContext): ScenePart[] {
  return [
    ...addMirroredCopy(placeElement(broadLeaf, { x: 50, y: 10, rotation: 70, scale: 1.05 })),
    ...addMirroredCopy(placeElement(broadLeaf, { x: 20, y: 10, rotation: 38, scale: 1 })),
    placeElement(random.pickItem(motifs.leaves), { y: -70, scale: 1.1 }),
    placeElement(random.pickItem(motifs.blooms), { y: -36, scale: 1.1 }),
  ];
}

/** One bloom between two pairs of leaves, for a crowded page. */
function createSingleBloom({ random, motifs }: OrnamentContext): ScenePart[] {
  const leaf = random.pickItem(motifs.leaves);
  return [
    ...addMirroredCopy(placeElement(leaf, { x: 60, y: -10, rotation: 72 })),
    ...addMirroredCopy(placeElement(leaf, { x: 36, y: -50, rotation: 42 })),
    placeElement(random.pickItem(motifs.blooms), { y: -50, scale: 1.1 }),
  ];
}

/** The ornament of the stomach: it rises from the bottom centre. */
export function createBed(context: OrnamentContext): ScenePart[] {
  const parts = isPageCrowded(context)
    ? createSingleBloom(context)
    : context.random.pickItem([createPosy, createRisingMandala, createLeafFan])(context);
  return [placeElement({ parts }, { x: PAGE_CENTRE, y: context.frame.bottom })];
}
