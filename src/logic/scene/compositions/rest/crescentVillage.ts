import { createTransform } from '../../../geometry/transform';
import { getCountForDensity, getDistanceFromSubject, type Composition, type SceneContext } from '../../composition';
import { scrollCloud } from '../../elements/clouds';
import { cottage, tower, townHouse } from '../../elements/cottages';
import { createTerracedHill } from '../../elements/land';
import { createOrnateCrescent } from '../../elements/ornateCrescent';
import { compassStar, speck, star, twinkle } from '../../elements/stars';
import { fir, poplar } from '../../elements/trees';
import { closeBelow, createContour, getContourPoint } from '../../kit/contours';
import { placeElement, type PathSource, type SceneElement, type ScenePart } from '../../sceneElement';

import { REST_MOTIFS } from './restMotifs';

const VILLAGE_SCALE = 0.92;

function createNightSky({ density }: SceneContext): SceneElement {
  return {
    accessibilityLabel: 'Night sky',
    paletteSlot: 'deep',
    hasWeather: true,
    scatters: [
      { elements: [star], count: getCountForDensity(density, 2, 12), minScale: 0.66, maxScale: 0.9, maxRotation: 20 },
      { elements: [twinkle, speck, speck], count: 18, minScale: 0.9, maxScale: 1.2 },
    ],
  };
}

/** The cloud covers the foot of the moon, where its rim would otherwise graze the hills. */
function createMoonOnCloud({ random, focus }: SceneContext): ScenePart {
  const tilt = { y: -12, rotation: random.getNumber(-30, -14) };
  const hook = createTransform(tilt)({ x: 140, y: -186 });
  const starCentre = { x: hook.x, y: -66 };
  const parts = [
    { linePathData: `M${hook.x} ${hook.y}V${starCentre.y}` },
    placeElement(random.pickItem([star, compassStar]), { ...starCentre, scale: 1.45 }),
    placeElement({ ...createOrnateCrescent(random), isSubject: true }, tilt),
    placeElement(scrollCloud, { x: 14, y: 196, scale: 1, isMirrored: true }),
  ];
  return placeElement({ parts }, focus);
}

/** The village climbs both sides of the valley. A building whose roof would reach the moon is left out. */
function createVillage({ random, focus }: SceneContext, leftRidge: PathSource, rightRidge: PathSource): ScenePart[] {
  const tree = placeElement(random.pickItem([fir, poplar]), { y: 72, scale: 1.2 });
  const plots = [
    { element: tower, ridge: leftRidge, x: 126, height: 290 },
    { element: townHouse, ridge: leftRidge, x: 208, height: 215 },
    { element: placeElement(cottage, { isMirrored: true }), ridge: leftRidge, x: 424, height: 175 },
    { element: tree, ridge: rightRidge, x: 930, height: 215 },
    { element: { ...townHouse, minDensity: 0.2 }, ridge: rightRidge, x: 816, height: 215 },
    { element: cottage, ridge: rightRidge, x: 684, height: 175 },
  ];
  return plots.flatMap(({ element, ridge, x, height }) => {
    const { y } = getContourPoint(ridge, x);
    const isClearOfMoon = getDistanceFromSubject({ x, y: y - height * VILLAGE_SCALE }, focus) > 0;
    return isClearOfMoon ? placeElement({ ...element, isOptional: true }, { x, y, scale: VILLAGE_SCALE }) : [];
  });
}

export const crescentVillage: Composition = {
  id: 'rest-crescent-village',
  motifs: REST_MOTIFS,
  createLayout: (context) => {
    const { random, density, frame, focus } = context;
    const valleyY = Math.min(915, frame.bottom - 55);
    // The far ridge sinks with the moon, so that the two never graze.
    const farRidge = createContour(context, {
      y: Math.max(valleyY - 130, focus.y + 300 * focus.scale),
      amplitude: 30,
      wavelength: 560,
    });
    const leftRidge = createContour(context, { y: valleyY, amplitude: 8, slope: 0.2, crestX: 200 });
    const rightRidge = createContour(context, { y: valleyY + 30, amplitude: 8, slope: -0.26, crestX: 800 });
    const terraces = {
      random,
      terraceCount: getCountForDensity(density, 2, 4),
      terraceHeight: 62 - 18 * density,
      fieldWidth: density > 0.5 ? 64 / density ** 2 : undefined,
    };

    return {
      background: createNightSky(context),
      scenery: [
        { accessibilityLabel: 'Far hill', paletteSlot: 'sky', pathData: closeBelow(farRidge) },
        createMoonOnCloud(context),
        ...createVillage(context, leftRidge, rightRidge),
        createTerracedHill(rightRidge, terraces),
        { ...createTerracedHill(leftRidge, terraces), paletteSlot: 'pine' },
      ],
    };
  },
};
