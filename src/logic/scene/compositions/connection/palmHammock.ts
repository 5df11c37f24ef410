import { getCountForDensity, type Composition, type SceneContext } from '../../composition';
import { distantBird } from '../../elements/animals/birds';
import { scallopShell, snailShell, starfish } from '../../elements/charms/shells';
import { grassTuft } from '../../elements/plants/foliage';
import { speck } from '../../elements/sky/stars';
import { createHammock } from '../../elements/structures/hammock';
import { createLanternString, paperLantern } from '../../elements/structures/lanterns';
import { createPalm } from '../../elements/trees/palms';
import { ripple } from '../../elements/water/stillWater';
import { fitSubject, hasAnyArea, type SubjectFit } from '../../framing';
import { createRays } from '../../kit/patterns';
import { createCircle } from '../../kit/shapes';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

import { CONNECTION_MOTIFS } from './connectionMotifs';
import { TREE_PAIR } from './countryside';

// The beach is drawn around an origin on the sand, midway between the palms.

const PALMS_FIT: SubjectFit = {
  ...TREE_PAIR,
  bounds: { left: -480, top: -890, right: 480, bottom: 60 },
  groundDepth: 36,
};
const HORIZON_Y = -340;

const settingSun: SceneElement = {
  accessibilityLabel: 'Setting sun',
  detailPathData: createRays({ count: 11, startAngle: -168, endAngle: -12, innerRadius: 104, outerRadius: 136 }),
  parts: [{ paletteSlot: 'gold', pathData: createCircle({ radius: 86 }) }],
};

const island: SceneElement = {
  accessibilityLabel: 'Island',
  paletteSlot: 'pine',
  minDensity: 0.2,
  isOptional: true,
  pathData: 'M390 10C430 -10 460 -70 500 -70C530 -70 540 -40 570 -44C620 -60 700 -90 800 10Z',
};

const sea: SceneElement = {
  accessibilityLabel: 'Sea',
  paletteSlot: 'sky',
  pathData: `M-800 ${HORIZON_Y}H800V100H-800Z`,
  scatters: [{ elements: [ripple], count: 8, minScale: 0.6, clearance: 11 }],
};

/** Returns lanterns against the sky, or a sunset over the sea. The chest's halo takes the place of the sun. */
function createEveningView(context: SceneContext): ScenePart[] {
  const { random } = context;
  const hasHalo = hasAnyArea(context, 'chest');
  if (!hasHalo && random.getBoolean(0.4)) {
    return [createLanternString('M-296 -470Q0 -340 300 -470')];
  }
  const skyline = [...(hasHalo ? [] : [settingSun]), island, placeElement(island, { isMirrored: true, scaleY: 1.3 })];
  return [placeElement({ parts: skyline }, { y: HORIZON_Y }), sea];
}

function createSand({ random, density }: SceneContext): SceneElement {
  return {
    accessibilityLabel: 'Sand',
    paletteSlot: 'cream',
    pathData:
      'M-800 -170C-640 -220 -500 -180 -360 -100C-230 -26 -140 40 0 40C140 40 230 -16 360 -80C500 -150 640 -210 800 -160V600H-800Z',
    scatters: [
      {
        elements: random.shuffleItems([starfish, scallopShell, snailShell]),
        count: getCountForDensity(density, 1, 6),
        minScale: 0.8,
        maxScale: 0.9,
        maxRotation: 12,
        clearance: 9,
      },
      { elements: [grassTuft], count: 2 },
      { elements: [speck], count: 16 },
    ],
  };
}

export const palmHammock: Composition = {
  id: 'connection-palm-hammock',
  motifs: { ...CONNECTION_MOTIFS, charms: [paperLantern, scallopShell, starfish] },
  createLayout: (context) => {
    const hammockAndPalms = [
      placeElement(createHammock(context.random), { y: -226 }),
      createPalm('M-280 40C-350 -200 -330 -480 -196 -690'),
      placeElement(createPalm('M-280 40C-346 -180 -336 -430 -240 -630'), { isMirrored: true }),
    ];
    const parts = [...createEveningView(context), { parts: hammockAndPalms, isSubject: true }, createSand(context)];
    return {
      background: {
        accessibilityLabel: 'Sky',
        paletteSlot: 'rose',
        hasWeather: true,
        scatters: [{ elements: [distantBird], count: 2 }],
      },
      scenery: [placeElement({ parts }, fitSubject(context, PALMS_FIT))],
    };
  },
};
