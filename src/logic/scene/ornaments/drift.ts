import { interpolateNumber } from '../../geometry/point';
import { getCountForDensity } from '../composition';
import { createDashes, measurePath, spreadEvenly } from '../kit/alongPath';
import { placeElement, type ScenePart } from '../sceneElement';

import type { OrnamentContext } from './ornament';

/** Each rises through the side of the page that the subject has left free. */
const TRAILS = [
  'M-10 740C150 720 230 620 170 520C110 420 60 340 130 230C190 140 300 130 420 76',
  'M-10 700C90 690 100 600 90 540C80 440 220 420 200 310C184 220 90 200 130 120C170 50 300 110 400 70',
];
const LEAF_CENTRE_OFFSET = 62;

/** The ornament for "not sure": leaves that drift along a dashed trail. */
export function createDrift({ random, density, motifs }: OrnamentContext): ScenePart[] {
  const trail = random.pickItem(TRAILS);
  const { getPoint } = measurePath(trail);
  const leaf = placeElement(random.pickItem(motifs.leaves), { y: LEAF_CENTRE_OFFSET });
  const leaves = spreadEvenly(getCountForDensity(density, 4, 5), 0.2, 1).map((fraction, index) => {
    const { x, y, rotation } = getPoint(fraction);
    const tilt = (index % 2 === 0 ? 1 : -1) * random.getNumber(45, 70);
    return placeElement(leaf, { x, y, rotation: rotation + tilt, scale: interpolateNumber(1.2, 0.88, fraction) });
  });
  return [{ detailPathData: createDashes(trail) }, ...leaves];
}
