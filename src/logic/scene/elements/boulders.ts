import { getPointsAlong } from '../kit/alongPath';
import { createDividers, createDots } from '../kit/patterns';
import { placeElement, type SceneElement, type ScenePart } from '../sceneElement';

/** Hangs over the top of a rock in uneven lobes. Its edge is at about y 0. */
const moss: ScenePart = {
  name: 'moss',
  paletteSlot: 'leaf',
  pathData:
    'M-160 0Q-130 26 -104 4C-100 44 -62 46 -56 8C-46 22 -24 18 -20 -2C-8 12 10 8 14 -4C20 34 58 34 62 4Q84 22 104 0Q130 20 160 0V-90H-160Z',
  detailPathData: 'M-56 8Q-54 -4 -58 -16M14 -4Q12 -14 16 -22',
};

// Every rock rests on the origin.

/** 390 wide and 150 tall. Its top is level at y -116. */
export const flatRock: SceneElement = {
  accessibilityLabel: 'Rock',
  paletteSlot: 'coral',
  pathData:
    'M-184 -10L-166 -70Q-158 -92 -138 -104L-104 -136Q-90 -148 -66 -148L60 -152Q88 -152 106 -134L134 -100Q170 -90 184 -60L204 -10C120 14 -120 14 -184 -10Z',
  detailPathData: 'M184 -60L152 -30M166 -84L124 -44M-170 -56Q-140 -56 -122 -36',
  parts: [createDividers('M-140 -104L-72 -76L44 -80L134 -100M-72 -76L-88 -40L-76 10M44 -80L70 -44L62 10', 0.3)],
};

/** 270 wide and 300 tall. */
export const crag: SceneElement = {
  accessibilityLabel: 'Crag',
  paletteSlot: 'coral',
  pathData:
    'M-130 0C-138 -80 -130 -190 -116 -256Q-108 -292 -68 -298L10 -304Q54 -304 70 -274L84 -204Q112 -196 116 -170C124 -120 138 -70 140 0Z',
  detailPathData: 'M116 -170L88 -146M104 -194L70 -164M-134 -100L-104 -76M-134 -70L-104 -46',
  parts: [
    createDividers(
      'M-36 -260L-24 -150L-34 4M28 -250L20 -196L30 -100L22 4M20 -196L84 -204M-130 -140L-24 -150L27 -138M30 -100L126 -126',
      0.35,
    ),
    placeElement(moss, { y: -252 }),
  ],
};

/** 320 wide and 220 tall. */
export const roundBoulder: SceneElement = {
  accessibilityLabel: 'Boulder',
  paletteSlot: 'rose',
  pathData:
    'M-146 -10C-172 -60 -150 -150 -96 -192C-56 -226 30 -230 82 -200C140 -164 176 -70 146 -10C80 14 -80 14 -146 -10Z',
  detailPathData: 'M-104 -160Q-76 -192 -30 -198M-8 -200H14',
  solidPathData: createDots(getPointsAlong('M-130 -84C-60 -62 30 -130 124 -98', { spacing: 26 }), 3.5),
  parts: [createDividers('M-156 -120C-60 -76 20 -170 146 -124M-170 -62C-60 -18 40 -108 170 -56', 0.45)],
};

/** 320 wide and 230 tall. */
export const crackedBoulder: SceneElement = {
  accessibilityLabel: 'Boulder',
  paletteSlot: 'gold',
  pathData:
    'M-158 -12L-150 -110Q-146 -136 -128 -154L-72 -214Q-54 -232 -26 -230L70 -214Q96 -208 110 -184L152 -104Q164 -60 158 -12C80 14 -80 14 -158 -12Z',
  detailPathData:
    'M154 -96L116 -62M160 -64L122 -30M138 -130L102 -98M-152 -70Q-124 -66 -108 -46M-10 8L20 -24M20 8L42 -16',
  parts: [
    createDividers(
      'M-152 -112Q-96 -116 -50 -98Q0 -98 48 -122Q60 -150 84 -176M-50 -98Q-68 -50 -44 12M48 -122Q84 -70 68 12M-58 -52Q10 -46 72 -62',
      0.65,
    ),
    placeElement({ ...moss, minDensity: 0.2 }, { y: -176 }),
  ],
};
