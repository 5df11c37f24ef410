import { inRange } from 'es-toolkit';

import { getCountForDensity, type Composition, type Focus, type SceneContext } from '../../composition';
import { swallow } from '../../elements/animals/birds';
import { createPatchworkHill } from '../../elements/land/patchworkFields';
import { createCloudBank } from '../../elements/sky/cloudBank';
import { scrollCloud } from '../../elements/sky/clouds';
import { createOrnateBalloon, smallBalloon } from '../../elements/structures/hotAirBalloons';
import { distantPoplars } from '../../elements/trees/silhouettes';
import { fitSubject, hasAnyArea, type SubjectFit } from '../../framing';
import { createContour, getContourPoint } from '../../kit/contours';
import { placeElement, type ScenePart } from '../../sceneElement';

import { createOpenSky, createSwallowScatter } from './openSky';
import { SPACE_MOTIFS } from './spaceMotifs';

const BALLOON_FIT: SubjectFit = {
  bounds: { left: -230, top: -284, right: 230, bottom: 402 },
  maxScale: 1.2,
  groundDepth: 140,
  haloPlacement: { x: 0, y: -8, scale: 0.87 },
};

const HILLS = [
  { y: 822, slope: 0.04, slant: -0.4, minFieldCount: 3, maxFieldCount: 8 },
  { y: 880, slope: -0.03, slant: 0.5, minFieldCount: 4, maxFieldCount: 7 },
  { y: 942, slope: 0.03, slant: -0.4, minFieldCount: 3, maxFieldCount: 6 },
];

const COMPANIONS = [
  { element: swallow, x: -346, y: -150, scale: 0.78, rotation: -24 },
  { element: swallow, x: 296, y: 110, scale: 0.78, rotation: -16 },
  { element: scrollCloud, x: -250, y: 34, scale: 0.86 },
];
/** The least distance from the centre of a companion to the side of the frame. */
const COMPANION_MARGIN = 110;

function createFields(context: SceneContext): ScenePart[] {
  const { random, density, frame } = context;
  const ridges = HILLS.map(({ y, slope }) => createContour(context, { y: y - frame.top, slope, amplitude: 10 }));
  const poplars = placeElement({ ...distantPoplars, isOptional: true }, getContourPoint(ridges[0], 660));
  const hills = HILLS.map(({ slant, minFieldCount, maxFieldCount }, index) =>
    createPatchworkHill(ridges[index], {
      random,
      slant,
      fieldCount: getCountForDensity(density, minFieldCount, maxFieldCount),
    }),
  );
  return [poplars, ...hills];
}

/** A halo leaves no room for companions beside the balloon. */
function createCompanions(context: SceneContext, balloonPlacement: Focus): ScenePart[] {
  const { frame } = context;
  if (hasAnyArea(context, 'chest')) {
    return [];
  }
  return COMPANIONS.filter(({ x }) =>
    inRange(
      balloonPlacement.x + x * balloonPlacement.scale,
      frame.left + COMPANION_MARGIN,
      frame.right - COMPANION_MARGIN,
    ),
  ).map(({ element, ...placement }) =>
    placeElement(placeElement({ ...element, isOptional: true }, placement), balloonPlacement),
  );
}

export const balloonOverFields: Composition = {
  id: 'space-balloon-over-fields',
  motifs: SPACE_MOTIFS,
  createLayout: (context) => {
    const { random, density } = context;
    const placement = fitSubject(context, BALLOON_FIT);
    const clouds = { random, billowWidth: 92 };
    return {
      background: createOpenSky(createSwallowScatter(density), {
        elements: [smallBalloon],
        count: getCountForDensity(density, 0, 3),
        minScale: 0.85,
        maxScale: 1.1,
      }),
      backdrop: [
        createCloudBank('M-50 690C100 690 260 760 380 900', clouds),
        createCloudBank('M700 920C780 800 900 740 1050 730', clouds),
      ],
      scenery: [...createFields(context), ...createCompanions(context, placement)],
      foreground: [
        placeElement(
          { ...createOrnateBalloon(random), isSubject: true },
          { ...placement, rotation: random.getNumber(0, 5) },
        ),
      ],
    };
  },
};
