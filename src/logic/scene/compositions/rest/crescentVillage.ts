import { createTransform } from '../../../geometry/transform';
import { getCountForDensity, type Composition, type SceneContext } from '../../composition';
import { gabledCottage, longCottage } from '../../elements/cottages';
import { smallBlossom } from '../../elements/flowers';
import { createFieldLines } from '../../elements/land';
import { createOrnateCrescent } from '../../elements/ornateCrescent';
import { grassTuft, seedHeads } from '../../elements/plants';
import { compassStar, speck, star, twinkle } from '../../elements/stars';
import { fir, poplar, roundTree } from '../../elements/trees';
import { createDashes, offsetPath } from '../../kit/alongPath';
import { closeBelow, createContour, getContourPoint } from '../../kit/contours';
import { placeElement, type PathSource, type SceneElement, type ScenePart } from '../../sceneElement';

import { REST_MOTIFS } from './restMotifs';

function createNightSky({ density }: SceneContext): SceneElement {
  return {
    accessibilityLabel: 'Night sky',
    paletteSlot: 'deep',
    hasWeather: true,
    scatters: [
      { elements: [star], count: getCountForDensity(density, 2, 8), minScale: 0.66, maxScale: 0.85, maxRotation: 20 },
      { elements: [twinkle, speck, speck], count: 15, minScale: 0.8, maxScale: 1.1 },
    ],
  };
}

function createMoonWithStar({ random, focus }: SceneContext): ScenePart {
  const tilt = { rotation: random.getNumber(-30, -14) };
  const hook = createTransform(tilt)({ x: 140, y: -186 });
  const starCentre = { x: hook.x, y: -44 };
  const parts = [
    { linePathData: `M${hook.x} ${hook.y}V${starCentre.y}` },
    placeElement(random.pickItem([star, compassStar]), { ...starCentre, scale: 1.45 }),
    placeElement({ ...createOrnateCrescent(random), isSubject: true }, tilt),
  ];
  return placeElement({ parts }, focus);
}

/** Houses and trees stand a little below the ridge, so that its line passes behind them. */
function createVillage({ random, focus }: SceneContext, ridge: PathSource): ScenePart[] {
  const [nearTree, farTree] = random.shuffleItems([fir, poplar, roundTree]);
  const placeOnHill = (element: SceneElement, x: number, scale: number) =>
    placeElement(element, { x, y: getContourPoint(ridge, x).y + 48, scale });
  return [
    { ...placeOnHill(nearTree, 96, 0.95), isOptional: true },
    { ...placeOnHill(nearTree, 912, 0.85), isOptional: true },
    { ...placeOnHill(farTree, focus.x > 560 ? 420 : 470, 0.6), isOptional: true, minDensity: 0.3 },
    placeOnHill(gabledCottage, 290, 0.92),
    placeOnHill(longCottage, 680, 0.95),
  ];
}

export const crescentVillage: Composition = {
  id: 'rest-crescent-village',
  motifs: REST_MOTIFS,
  createLayout: (context) => {
    const { random, density, focus } = context;
    const horizonY = 500 + 0.36 * focus.y;
    const farRidge = createContour(context, { y: horizonY, amplitude: 42 });
    const villageRidge = createContour(context, { y: 790, amplitude: 16, wavelength: 900 });
    const meadowRidge = createContour(context, { y: 895, amplitude: 16, wavelength: 800 });

    return {
      background: createNightSky(context),
      backdrop: [
        {
          accessibilityLabel: 'Far field',
          paletteSlot: 'sky',
          pathData: closeBelow(farRidge),
          linePathData: createFieldLines({
            top: horizonY,
            fieldCount: getCountForDensity(density, 1, 11),
            vanishingX: random.getNumber(300, 700),
          }),
        },
      ],
      scenery: [
        createMoonWithStar(context),
        {
          accessibilityLabel: 'Hill',
          paletteSlot: 'leaf',
          pathData: closeBelow(villageRidge),
          detailPathData: createDashes(offsetPath(villageRidge, 22)),
        },
        ...createVillage(context, villageRidge),
        {
          accessibilityLabel: 'Meadow',
          paletteSlot: 'pine',
          pathData: closeBelow(meadowRidge),
          scatters: [
            {
              elements: [smallBlossom],
              count: getCountForDensity(density, 0, 7),
              minScale: 0.76,
              maxScale: 0.85,
              clearance: 10,
            },
            { elements: [grassTuft, seedHeads], count: 7, clearance: 10 },
          ],
        },
      ],
    };
  },
};
