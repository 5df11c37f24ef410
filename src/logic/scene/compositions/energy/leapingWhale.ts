import { interpolateNumber } from '../../../geometry/point';
import type { Placement } from '../../../geometry/transform';
import type { Composition, Focus, SceneContext } from '../../composition';
import { createDolphin, dolphinCalf } from '../../elements/animals/dolphin';
import { createWhale } from '../../elements/animals/whale';
import { haloSun, PARTLY_HIDDEN_SUNS } from '../../elements/sky/suns';
import { createWaveRows, roller } from '../../elements/water/swells';
import { fitSubject, hasAnyArea, ROUND_SUBJECT } from '../../framing';
import { placeElement, type ScenePart } from '../../sceneElement';

import { ENERGY_MOTIFS } from './energyMotifs';
import { createSeaSky, isSkyOpen } from './seascape';

/** Keeps the rays of the sun on the page. */
const MIN_LEAP_Y = 490;
/** Below the origin of the animal. */
const FLUKE_DEPTH = 218;
const MIN_SEA_HEIGHT = 210;
const WHALE_PROBABILITY = 0.6;

/** The animal leaps lower when an ornament above would otherwise reach the sun. */
function getLeapPlacement(context: SceneContext): Focus {
  const { x, y, scale } = fitSubject(context, { ...ROUND_SUBJECT, maxScale: 1.1 });
  if (hasAnyArea(context, 'chest')) {
    return { x: x - 10, y, scale };
  }
  const drop = isSkyOpen(context) ? 0 : 56;
  return { x: x - 10, y: Math.max(MIN_LEAP_Y, y + drop * scale), scale };
}

/** The calf is left out where an ornament would overlap it. */
function createDolphins(context: SceneContext): ScenePart {
  const calves = hasAnyArea(context, 'chest', 'hands', 'stomach', 'not_sure')
    ? []
    : [placeElement(dolphinCalf, { x: 130, y: 226, scale: 0.42, rotation: 14 })];
  return { parts: [createDolphin(context.random), ...calves] };
}

function createRollers({ random, density, frame }: SceneContext, crestY: number): ScenePart[] {
  const scale = interpolateNumber(1, 0.78, density);
  return createWaveRows([roller], {
    x: random.getNumber(0, 300),
    y: crestY + 112 * scale,
    maxY: frame.bottom + 70,
    spacingX: Math.round(320 * scale),
    spacingY: Math.round(116 * scale),
    scale,
  });
}

function createSun(context: SceneContext, leap: Placement): ScenePart {
  if (hasAnyArea(context, 'chest')) {
    return placeElement(haloSun, context.focus);
  }
  const sun = context.random.pickItem(PARTLY_HIDDEN_SUNS);
  return placeElement(placeElement(sun, { x: -72, y: -92, scale: isSkyOpen(context) ? 1.04 : 0.9 }), leap);
}

export const leapingWhale: Composition = {
  id: 'energy-leaping-whale',
  motifs: ENERGY_MOTIFS,
  createLayout: (context) => {
    const { random, frame } = context;
    const leap = { ...getLeapPlacement(context), isMirrored: true };
    const animal = random.getBoolean(WHALE_PROBABILITY) ? createWhale(random) : createDolphins(context);
    const crestY = Math.min(leap.y + FLUKE_DEPTH * leap.scale, frame.bottom - MIN_SEA_HEIGHT);
    return {
      background: createSeaSky(random.pickItem(['rose', 'sky'])),
      scenery: [createSun(context, leap), ...createRollers(context, crestY)],
      foreground: [placeElement(placeElement({ ...animal, isSubject: true }, { rotation: -16 }), leap)],
    };
  },
};
