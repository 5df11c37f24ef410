import { range } from 'es-toolkit';

import { createSmoothPath } from '../kit/paths';
import type { SceneElement } from '../sceneElement';

const RIPPLE_HEIGHT = 22;
const RIPPLE_SWAY = 15;

/** Returns an oval of one region, centred on the origin, whose sides waver as they would in water. */
export function createMoonReflection({ radiusX, radiusY }: { radiusX: number; radiusY: number }): SceneElement {
  const rowCount = Math.round((2 * radiusY) / RIPPLE_HEIGHT);
  const rows = range(1, rowCount).map((index) => {
    const level = (2 * index) / rowCount - 1;
    return { y: level * radiusY, halfWidth: radiusX * Math.sqrt(1 - level ** 2), side: index % 2 === 0 ? 1 : -1 };
  });
  const getEdge = (edgeSide: number) =>
    rows.map(({ y, halfWidth, side }) => ({ x: edgeSide * halfWidth + side * RIPPLE_SWAY, y }));
  const outline = [{ x: 0, y: -radiusY }, ...getEdge(1), { x: 0, y: radiusY }, ...getEdge(-1).reverse()];
  return {
    accessibilityLabel: 'Reflection of the moon',
    paletteSlot: 'gold',
    pathData: createSmoothPath(outline, { isClosed: true }),
    detailPathData: rows.map(
      ({ y, halfWidth, side }) => `M${-side * (halfWidth - RIPPLE_SWAY)} ${y}H${-side * halfWidth * 0.15}`,
    ),
  };
}
