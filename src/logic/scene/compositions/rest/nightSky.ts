import { getCountForDensity, type SceneContext } from '../../composition';
import { compassStar, constellation, sparkle, speck, star, twinkle } from '../../elements/sky/stars';
import { hasAnyArea } from '../../framing';
import { createDashes, getPointsAlong } from '../../kit/alongPath';
import { repeatPath } from '../../kit/paths';
import { createDots, getRadialPlacements } from '../../kit/patterns';
import { createCircle } from '../../kit/shapes';
import type { SceneElement, ScenePart } from '../../sceneElement';

import type { Disc } from './openSky';

const RAY_SPACING = 60;

function createRayedGlow({ x, y, radius }: Disc): ScenePart {
  const count = Math.round((2 * Math.PI * radius) / RAY_SPACING);
  const createRayRing = (ray: string, startAngle: number) =>
    repeatPath(ray, getRadialPlacements({ x, y, radius, count, startAngle }));
  return { detailPathData: [createRayRing('M0 -18V-58', 0), createRayRing('M0 -18V-34', 180 / count)] };
}

function createRingedGlow(moon: Disc): ScenePart {
  const createRing = (gap: number) => createCircle({ ...moon, radius: moon.radius + gap });
  return {
    solidPathData: createDots(getPointsAlong(createRing(44), { spacing: 44 })),
    detailPathData: createDashes(createRing(22), { dashLength: 28, gapLength: 18 }),
  };
}

// A glow is drawn in thin lines, which leave the sky in one region. The halo takes its place.

export function createCrescentGlow(context: SceneContext, moon: Disc): ScenePart[] {
  const { random } = context;
  return hasAnyArea(context, 'chest') ? [] : [random.pickItem([createRayedGlow, createRingedGlow])(moon)];
}

/** Never has rays, with which a full moon would pass for the sun. */
export function createFullMoonGlow(context: SceneContext, moon: Disc): ScenePart[] {
  return hasAnyArea(context, 'chest') ? [] : [createRingedGlow(moon)];
}

/** Stars and weather fill the room that `parts` leave. */
export function createNightSky({ random, density }: SceneContext, parts: ScenePart[] = []): SceneElement {
  return {
    accessibilityLabel: 'Night sky',
    paletteSlot: 'deep',
    hasWeather: true,
    parts,
    scatters: [
      { elements: [constellation], count: random.getInteger(0, 1), maxRotation: 30 },
      {
        elements: [random.pickItem([star, sparkle, compassStar])],
        count: getCountForDensity(density, 1, 12),
        minScale: 0.68,
        maxScale: 0.9,
      },
      { elements: [twinkle, speck, speck], count: 18, minScale: 0.9, maxScale: 1.2 },
    ],
  };
}
