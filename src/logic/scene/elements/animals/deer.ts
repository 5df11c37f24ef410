import { getPointsAlong } from '../../kit/alongPath';
import { createDots } from '../../kit/patterns';
import type { SceneElement, ScenePart } from '../../sceneElement';

// Both deer face right and rest on the origin.

const hooves: ScenePart = { paletteSlot: 'ink', pathData: 'M-170 -12H120V4H-170Z' };

/** 330 long and 480 tall, with 4 regions. */
export const stag: SceneElement = {
  accessibilityLabel: 'Stag',
  paletteSlot: 'coral',
  linePathData:
    'M88 -356C80 -400 24 -404 14 -470M68 -391Q78 -414 70 -436M44 -410Q52 -438 44 -460M32 -424Q8 -424 -8 -442M98 -356C100 -396 140 -412 138 -474M110 -392Q98 -416 104 -442M122 -408Q146 -408 160 -426M134 -440Q120 -452 116 -470',
  parts: [
    {
      name: 'hind leg',
      pathData: 'M-120 -170L-112 -96C-102 -64 -96 -34 -92 -4H-68C-78 -28 -86 -62 -88 -88C-76 -108 -50 -124 -42 -170Z',
      parts: [hooves],
    },
    {
      name: 'foreleg',
      pathData:
        'M40 -160C58 -124 74 -100 80 -76C84 -50 88 -28 90 -4H114C104 -28 102 -56 102 -80C100 -110 96 -150 90 -200Z',
      parts: [hooves],
    },
    {
      name: 'body',
      pathData:
        'M158 -322C140 -332 126 -352 106 -360Q88 -366 74 -358C62 -378 36 -384 16 -380C20 -356 38 -340 60 -338C52 -306 48 -270 20 -248C-4 -232 -50 -240 -90 -242Q-118 -243 -134 -228C-146 -232 -158 -240 -166 -252C-174 -228 -164 -208 -148 -202C-152 -172 -138 -148 -144 -126L-160 -98C-157 -66 -158 -30 -163 0H-139C-142 -30 -139 -66 -135 -90C-120 -112 -92 -126 -80 -154C-54 -142 -14 -134 12 -138C18 -112 23 -92 22 -72Q24 -36 19 0H43C39 -30 42 -56 46 -76C47 -100 54 -126 62 -148C96 -172 106 -214 102 -250C100 -270 100 -284 106 -297C122 -296 140 -299 153 -304Q162 -311 158 -322Z',
      detailPathData: 'M60 -338Q50 -356 38 -363M-80 -154Q-72 -172 -78 -190M12 -138Q4 -160 12 -182',
      solidPathData: [
        'M95 -338Q108 -345 116 -329Q101 -324 95 -338Z',
        createDots(getPointsAlong('M-128 -208C-90 -232 -40 -206 20 -218', { spacing: 26 }), 4.5),
      ],
      parts: [
        {
          name: 'throat',
          paletteSlot: 'cream',
          pathData: 'M106 -297C78 -290 76 -256 56 -228L66 -226L52 -200L64 -200L62 -148L130 -200Z',
        },
        { paletteSlot: 'ink', pathData: 'M151 -328Q148 -316 162 -312V-328Z' },
        hooves,
      ],
    },
  ],
};

/** 310 long and 280 tall, with one region. */
export const restingDoe: SceneElement = {
  accessibilityLabel: 'Doe',
  paletteSlot: 'gold',
  parts: [
    {
      name: 'body',
      pathData:
        'M144 -206C124 -208 106 -220 86 -222C86 -246 70 -266 50 -274C42 -254 48 -232 62 -218L56 -214C40 -230 14 -230 -4 -222C6 -200 26 -190 46 -192C46 -160 46 -128 22 -110C0 -100 -34 -120 -72 -116C-112 -112 -134 -84 -136 -52Q-150 -46 -162 -50C-158 -30 -144 -22 -130 -24C-120 -4 -100 2 -76 2H0Q10 2 14 -4Q20 2 34 2H118C138 2 140 -20 122 -28L96 -40C114 -76 100 -124 98 -150Q98 -162 102 -168C116 -172 132 -180 143 -188Q150 -197 144 -206Z',
      detailPathData:
        'M46 -192Q34 -206 20 -211M14 -4C6 -22 -20 -22 -50 -22C-22 -40 -34 -72 -62 -74M96 -40Q70 -44 56 -56M34 2Q38 -16 60 -17H104',
      solidPathData: [
        'M81 -199Q90 -207 100 -197Q89 -190 81 -199Z',
        createDots(getPointsAlong('M-116 -48C-104 -118 -50 -94 30 -82', { spacing: 27 }), 4.5),
      ],
      parts: [{ paletteSlot: 'ink', pathData: 'M137 -212Q137 -199 152 -197V-212Z' }],
    },
  ],
};
