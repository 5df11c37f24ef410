import { range } from 'es-toolkit';

import { interpolateNumber } from '../../../geometry/point';
import { SUBJECT_RADIUS, type Composition, type Focus, type SceneContext } from '../../composition';
import { createMandalaDisc, createMandalaRays, MANDALA_RAY_RADIUS } from '../../elements/sky/mandalaSun';
import { createScallopedSwell, createScrolledSwell } from '../../elements/water/patternedSwells';
import { createWaveRows, FAN_WAVE_RADIUS, PATTERNED_FAN_WAVES, ringedFanWave } from '../../elements/water/swells';
import { PAGE_CENTRE } from '../../engine/page';
import { hasAnyArea } from '../../framing';
import { createContour } from '../../kit/contours';
import { placePath } from '../../kit/paths';
import { placeElement, type ScenePart } from '../../sceneElement';

import { ENERGY_MOTIFS } from './energyMotifs';
import { createSeaSky, isSkyOpen } from './seascape';

const OPEN_SKY_RISE = 120;
const MIN_RAY_TIP_Y = 160;
const SWELL_SPACING = 176;

/** The rays reach the top of the subject's circle, or further into an open sky. */
function getRisingSunPlacement(context: SceneContext): Focus {
  const { focus } = context;
  const scale = hasAnyArea(context, 'whole_body', 'throat', 'not_sure') ? 0.88 : 0.97;
  const rayTipY = focus.y - SUBJECT_RADIUS * focus.scale - (isSkyOpen(context) ? OPEN_SKY_RISE : 0);
  return {
    x: PAGE_CENTRE + (hasAnyArea(context, 'not_sure') ? 58 : 0),
    y: Math.max(MIN_RAY_TIP_Y, rayTipY) + MANDALA_RAY_RADIUS * scale,
    scale,
  };
}

function createFanSea({ random, density, frame }: SceneContext, sun: Focus): ScenePart[] {
  const scale = interpolateNumber(1.36, 1.08, density);
  return createWaveRows([ringedFanWave, random.pickItem(PATTERNED_FAN_WAVES)], {
    x: sun.x,
    y: sun.y + 60 + FAN_WAVE_RADIUS * scale,
    maxY: frame.bottom + 85 * scale,
    spacingX: Math.round(240 * scale),
    spacingY: Math.round(80 * scale),
    scale,
  });
}

function createSwellSea(context: SceneContext, sun: Focus): ScenePart[] {
  const contour = createContour(context, { y: 0, amplitude: 12, wavelength: 480, crestX: sun.x });
  return range(sun.y + 76, context.frame.bottom + 20, SWELL_SPACING).flatMap((y) => [
    createScallopedSwell(placePath(contour, { y })),
    createScrolledSwell(placePath(contour, { y: y + 126 })),
  ]);
}

export const mandalaSunrise: Composition = {
  id: 'energy-mandala-sunrise',
  motifs: ENERGY_MOTIFS,
  createLayout: (context) => {
    const { random, focus } = context;
    // The halo takes the place of the rays.
    const hasHalo = hasAnyArea(context, 'chest');
    const sun = hasHalo ? focus : getRisingSunPlacement(context);
    const rays = hasHalo ? [] : [createMandalaRays(random, { isNarrow: hasAnyArea(context, 'hands') })];
    // The leaves of an ornament are hard to see against the fans.
    const createSea = hasAnyArea(context, 'hands', 'stomach') || random.getBoolean(0.3) ? createSwellSea : createFanSea;
    return {
      background: createSeaSky(random.pickItem(['sky', 'rose'])),
      scenery: [
        placeElement({ parts: [...rays, { ...createMandalaDisc(random), isSubject: true }] }, sun),
        ...createSea(context, hasHalo ? { ...sun, y: sun.y + 110 } : sun),
      ],
    };
  },
};
