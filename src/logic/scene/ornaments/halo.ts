import { SUBJECT_RADIUS, type Focus, type SceneContext } from '../composition';
import { PAGE_CENTRE } from '../engine/page';
import { hasAnyArea } from '../framing';
import { repeatPath } from '../kit/paths';
import { createDividers, createDots, createRays, getRadialPlacements } from '../kit/patterns';
import { createCircle, createRosette, UP_ANGLE, type PetalShape } from '../kit/shapes';
import { placeElement, type ScenePart } from '../sceneElement';

/** Heights are measured outwards from the inner disc. */
const HALO_STYLES: { petalShape: PetalShape; count: number; notchHeight: number; tipHeight: number }[] = [
  { petalShape: 'round', count: 20, notchHeight: 34, tipHeight: 66 },
  { petalShape: 'pointed', count: 16, notchHeight: 28, tipHeight: 82 },
  { petalShape: 'flame', count: 18, notchHeight: 40, tipHeight: 82 },
];

/** Leaves room for the other ornaments. */
const SLIM_HALO_STYLE = { petalShape: 'round', count: 26, notchHeight: 30, tipHeight: 48 } as const;
const DISC_MARGIN = 12;
/** How far the halo reaches beyond the subject when it shares the page with other ornaments. */
export const SLIM_HALO_REACH = DISC_MARGIN + SLIM_HALO_STYLE.tipHeight;

/** From this density each petal is a region. */
const DIVIDED_DENSITY = 0.38;

/** From the frame to a widened halo, in page units. */
const WIDE_HALO_MARGINS = { plain: 26, canopy: 110 };
/** No body area scales the focus above this; only `haloScale` does. */
const MAX_USUAL_SCALE = 1.2;

export function hasWideHalo({ focus }: SceneContext): boolean {
  return focus.scale > MAX_USUAL_SCALE;
}

/** Returns the focus, centred and enlarged to `haloScale` if that is given and the page has a halo. */
export function getHaloFocus(context: SceneContext, haloScale: number | undefined): Focus {
  if (haloScale === undefined || !hasAnyArea(context, 'chest')) {
    return context.focus;
  }
  const top = hasAnyArea(context, 'head') ? WIDE_HALO_MARGINS.canopy : context.frame.top + WIDE_HALO_MARGINS.plain;
  return { x: PAGE_CENTRE, y: top + SLIM_HALO_REACH + SUBJECT_RADIUS * haloScale, scale: haloScale };
}

/** The ornament of the chest: a mandala behind the subject. */
export function createHalo(context: SceneContext): ScenePart[] {
  const { random, focus, bodyAreas } = context;
  const isSlim = hasWideHalo(context) || bodyAreas.some((area) => area !== 'chest' && area !== 'whole_body');
  const { petalShape, count, notchHeight, tipHeight } = isSlim ? SLIM_HALO_STYLE : random.pickItem(HALO_STYLES);
  const radius = SUBJECT_RADIUS * focus.scale + DISC_MARGIN;
  const notchRadius = radius + notchHeight;
  const dividers = createRays({
    count,
    startAngle: UP_ANGLE + 180 / count,
    innerRadius: notchRadius + 1,
    outerRadius: radius - 1,
  });
  const petalMarks = random.getBoolean()
    ? { solidPathData: createDots(getRadialPlacements({ count, radius: radius + 0.58 * tipHeight }), 5) }
    : {
        detailPathData: repeatPath(
          isSlim ? 'M0 0V-18' : 'M0 0V-34M-15 0L-21 -20M15 0L21 -20',
          getRadialPlacements({ count, radius }),
        ),
      };

  const halo: ScenePart = {
    accessibilityLabel: 'Halo',
    parts: [
      {
        name: 'petal',
        paletteSlot: 'rose',
        pathData: createRosette({ count, petalShape, innerRadius: notchRadius, outerRadius: radius + tipHeight }),
        ...petalMarks,
        parts: [createDividers(dividers, DIVIDED_DENSITY)],
      },
      // With other ornaments around it, the disc may be the only open sky.
      { paletteSlot: 'sky', pathData: createCircle({ radius }), hasWeather: isSlim },
    ],
  };
  return [placeElement(halo, { x: focus.x, y: focus.y })];
}
