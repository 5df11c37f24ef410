import { createScallops, measurePath } from '../../kit/alongPath';
import { joinIntoShape } from '../../kit/paths';
import { createDividers, createRays } from '../../kit/patterns';
import { createArc } from '../../kit/shapes';
import type { ScenePart } from '../../sceneElement';

interface LaceTrimOptions {
  /** The centre of the arc, on the x axis. */
  x: number;
  /** The distance to the notches between the scallops. */
  radius: number;
  startAngle: number;
  endAngle: number;
  count: number;
}

const SCALLOP_HEIGHT = 20;
const TRIM_DEPTH = 70;

/** Returns an arc of scallops, each a region from density 0.35. Cover its inner edge with another shape. */
export function createLaceTrim({ count, ...arc }: LaceTrimOptions): ScenePart {
  const notchLine = createArc(arc);
  const innerRadius = arc.radius - TRIM_DEPTH;
  return {
    name: 'lace',
    paletteSlot: 'rose',
    pathData: joinIntoShape(
      createScallops(notchLine, { width: measurePath(notchLine).length / count, height: SCALLOP_HEIGHT }),
      createArc({ x: arc.x, radius: innerRadius, startAngle: arc.endAngle, endAngle: arc.startAngle }),
    ),
    parts: [
      createDividers(
        createRays({ ...arc, count: count + 1, innerRadius: arc.radius, outerRadius: innerRadius }).slice(1, -1),
        0.35,
      ),
    ],
  };
}
