import type { SceneContext, SceneLayout } from '../../composition';
import type { BlanketPattern, BlanketStyle } from '../../elements/home/blankets';
import { createFringe, createTassels } from '../../elements/home/blanketTrims';
import { vineWallpaper } from '../../elements/home/interiors';
import { steamPlume, steamWisps } from '../../elements/home/steam';
import { createRoundWindow, windowSky } from '../../elements/home/windows';
import { hasAnyArea } from '../../framing';
import type { SceneElement, ScenePart } from '../../sceneElement';

/** Runs off both sides of the page, and is large enough to hold the chest halo. */
export const PICTURE_WINDOW = { x: 500, y: 600, radius: 524 };

/** Each tassel is a region, so sparser pages always get a fringe. */
const MIN_TASSEL_DENSITY = 0.2;

export function pickBlanketStyle({ random, density }: SceneContext, patterns: BlanketPattern[]): BlanketStyle {
  const hasTassels = random.getBoolean(0.4) && density >= MIN_TASSEL_DENSITY;
  return { pattern: random.pickItem(patterns), trim: hasTassels ? createTassels : createFringe };
}

/** Returns a window as wide as the page. Its frame is left out where an ornament would run along it or leave no room for weather. */
export function createPictureWindow(
  context: SceneContext,
  view: ScenePart[],
): Pick<SceneLayout, 'background' | 'backdrop'> {
  return hasAnyArea(context, 'head', 'throat', 'chest', 'whole_body', 'not_sure')
    ? { background: windowSky, backdrop: view }
    : { background: vineWallpaper, backdrop: [createRoundWindow(PICTURE_WINDOW, view)] };
}

/** The steam stays low under a canopy, pendants or a border, and inside a halo. */
export function getSteam(context: SceneContext): SceneElement {
  return hasAnyArea(context, 'head', 'throat', 'chest', 'whole_body') ? steamWisps : steamPlume;
}
