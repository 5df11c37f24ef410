import type { BodyArea } from '../../../../types/checkIn';
import { createTransform } from '../../../geometry/transform';
import type { Composition, SceneContext } from '../../composition';
import { CRESCENT_RADIUS, sleepingCrescent, starryCrescent } from '../../elements/sky/celestialCrescents';
import { createOrnateCrescent } from '../../elements/sky/ornateCrescent';
import { compassStar, star } from '../../elements/sky/stars';
import { campLantern } from '../../elements/structures/lanterns';
import { PAGE_CENTRE } from '../../engine/page';
import { hasAnyArea } from '../../framing';
import { placeElement, type ScenePart } from '../../sceneElement';

import { createHillRange } from './hills';
import { createCrescentGlow, createNightSky } from './nightSky';
import { getOpenSky, type Disc } from './openSky';
import { REST_MOTIFS } from './restMotifs';
import { createStreet } from './villageStreet';

const VILLAGE_HEIGHT = 278;
const HALO_CLEARANCE = 18;
// In page units, from the side of the frame to the first house.
const STREET_MARGIN = 44;
const ORNAMENT_MARGIN = 236;

const HANGING_CHARMS = [star, compassStar, placeElement(campLantern, { y: -44 })];

function createMoonWithCharm({ random }: SceneContext, { x, y, radius }: Disc): ScenePart {
  const crescent = random.getBoolean(0.45)
    ? createOrnateCrescent(random)
    : random.pickItem([sleepingCrescent, starryCrescent]);
  const tilt = { rotation: random.getNumber(-22, -10) };
  const hook = createTransform(tilt)({ x: 150, y: -181 });
  const parts = [
    { linePathData: `M${hook.x} ${hook.y}V-60` },
    placeElement(random.pickItem(HANGING_CHARMS), { x: hook.x, y: -50, scale: 1.3 }),
    placeElement({ ...crescent, isSubject: true }, tilt),
  ];
  return placeElement({ parts }, { x, y, scale: radius / CRESCENT_RADIUS });
}

/** A street crowns each hill. The nearest is left out where it would crowd the halo or the bed. */
function createVillage(context: SceneContext, moon: Disc): ScenePart[] {
  const { frame } = context;
  const summits = [
    { x: 130, y: frame.bottom - 190 },
    { x: 870, y: frame.bottom - 180 },
    { x: 500, y: frame.bottom - 68 },
  ];
  const { hills, ridges } = createHillRange(context, { summits, width: 1600, height: 210 });
  const getSideMargin = (...areas: BodyArea[]) => (hasAnyArea(context, ...areas) ? ORNAMENT_MARGIN : STREET_MARGIN);
  const leftX = frame.left + getSideMargin('hands', 'not_sure');
  const rightX = frame.right - getSideMargin('hands');
  const hasNearStreet = !hasAnyArea(context, 'chest', 'stomach');
  const valleyHalfWidth = hasNearStreet ? 110 : 20;
  return [
    ...createStreet(context, { ridge: ridges[0], startX: leftX, endX: PAGE_CENTRE - valleyHalfWidth, moon }),
    hills[0],
    ...createStreet(context, { ridge: ridges[1], startX: rightX, endX: PAGE_CENTRE + valleyHalfWidth, moon }),
    hills[1],
    ...(hasNearStreet ? createStreet(context, { ridge: ridges[2], startX: 360, endX: 640, moon }) : []),
    hills[2],
  ];
}

export const crescentVillage: Composition = {
  id: 'rest-crescent-village',
  motifs: REST_MOTIFS,
  createLayout: (context) => {
    const sky = getOpenSky(context, { maxRadius: 310, groundDepth: VILLAGE_HEIGHT });
    const moon = { ...sky, radius: sky.radius - (hasAnyArea(context, 'chest') ? HALO_CLEARANCE : 0) };
    return {
      background: createNightSky(context, createCrescentGlow(context, moon)),
      scenery: [createMoonWithCharm(context, moon), ...createVillage(context, moon)],
    };
  },
};
