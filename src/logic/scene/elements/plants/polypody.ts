import { measurePath, spreadEvenly } from '../../kit/alongPath';
import { createLine, createSmoothPath, joinIntoShape, reversePath } from '../../kit/paths';
import { createDividers } from '../../kit/patterns';
import type { PathSource, SceneElement } from '../../sceneElement';

const LEAFLET_PITCH = 52;
const HALF_WIDTH = 96;

/** Returns a stalkless frond around `spine`, from root to tip. Its round leaflets are regions from `minDensity`. */
export function createPolypody(spine: PathSource, minDensity: number): SceneElement {
  const { length, getPoint } = measurePath(spine);
  const nodes = spreadEvenly(Math.round((0.7 * length) / LEAFLET_PITCH) + 1, 0.1, 0.8);
  const step = nodes[1] - nodes[0];
  // `along` is in leaflets from `node`, and `across` is 1 at the reach of a leaflet on the right.
  const getLeafletPoint = (node: number, along: number, across: number) =>
    getPoint(node + along * step, across * HALF_WIDTH * (1.1 - 0.7 * node ** 2));
  const getNotch = (node: number, side: number) => getLeafletPoint(node, 0.35, side * 0.42);

  const createSide = (side: number) => ({
    isClosed: false,
    curves: nodes.map((node, index) =>
      index === nodes.length - 1
        ? [getNotch(node, side), getLeafletPoint(node, 1.3, side * 0.5), getPoint(1)]
        : [
            index === 0 ? getPoint(node) : getNotch(node, side),
            getLeafletPoint(node, 0.8, side * 1.05),
            getLeafletPoint(node, 1.72, side * 1.05),
            getNotch(node + step, side),
          ],
    ),
  });
  const veins = nodes
    .slice(1)
    .flatMap((node) => [-1, 1].map((side) => createLine(getNotch(node, side), getPoint(node))));
  return {
    accessibilityLabel: 'Fern',
    paletteSlot: 'pine',
    pathData: joinIntoShape(createSide(-1), reversePath(createSide(1))),
    parts: [createDividers([createSmoothPath(nodes.slice(1).map((node) => getPoint(node))), veins], minDensity)],
  };
}
