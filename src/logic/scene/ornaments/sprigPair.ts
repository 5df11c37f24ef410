import { interpolateNumber } from '../../geometry/point';
import { getCountForDensity } from '../composition';
import { createSprig } from '../elements/plants';
import { placeElement, type ScenePart } from '../sceneElement';

import { mirrorAcrossPage, type OrnamentContext } from './ornament';

/** The ornament of the hands: two sprigs that reach in from the sides and cup the subject. */
export function createSprigPair({ random, density, frame, motifs, bodyAreas }: OrnamentContext): ScenePart[] {
  const hasBloom = random.getBoolean() && !bodyAreas.includes('chest');
  const isPaired = random.getBoolean() && bodyAreas.length === 1;
  // The sprigs stop short of pendants or a halo above them and start higher up beside a bed.
  const tipY = (bodyAreas.includes('throat') || bodyAreas.includes('chest') ? 610 : 500) - (hasBloom ? 40 : 0);
  const rootY = bodyAreas.includes('stomach') ? frame.bottom - 130 : 880;
  const maxLeafCount = Math.round((rootY - tipY - (hasBloom ? 150 : 0)) / 52);
  const leafCount = Math.min(maxLeafCount, getCountForDensity(density, hasBloom ? 4 : 5, 7));

  const sprig = createSprig({
    stem: `M${frame.left - 10} ${rootY}C${frame.left + 110} ${rootY - 60} ${frame.left / 2 + 100} ${tipY + 150} ${frame.left / 2 + 122} ${tipY}`,
    leaf: random.pickItem(motifs.leaves),
    leafCount: isPaired ? 2 * Math.min(hasBloom ? 2 : 3, Math.ceil(leafCount / 2)) : leafCount,
    isPaired,
    bareFraction: 0.24,
    leafScale: bodyAreas.length > 2 ? 0.92 : interpolateNumber(1.12, 1, density),
    tip: hasBloom ? placeElement(random.pickItem(motifs.blooms), { scale: 0.9 }) : undefined,
  });
  return [sprig, mirrorAcrossPage(sprig)];
}
