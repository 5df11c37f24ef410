import { PAGE_SIZE } from '../../../types/lineArt';
import { spreadEvenly } from '../kit/alongPath';
import type { PathSource, SceneElement } from '../sceneElement';

/** Returns lines that fan out down a hillside from the level `top`, dividing it into `fieldCount` fields. */
export function createFieldLines({
  top,
  fieldCount,
  vanishingX,
}: {
  top: number;
  fieldCount: number;
  vanishingX: number;
}): PathSource {
  return spreadEvenly(fieldCount + 1, 0, PAGE_SIZE)
    .slice(1, -1)
    .map((x) => {
      const sweep = (x - vanishingX) * 0.5;
      return `M${x - sweep * 0.5} ${top - 80}q${sweep} 110 ${sweep * 1.3} 400`;
    });
}

/** Stands on the origin. 560 wide and 290 tall, with 2 regions, or 3 from density 0.5. Hide its foot behind a hill. */
export const mountain: SceneElement = {
  accessibilityLabel: 'Mountain',
  paletteSlot: 'deep',
  pathData:
    'M-280 0C-210 -60 -160 -120 -118 -176L-88 -160C-56 -200 -28 -246 0 -290C40 -232 72 -190 112 -150L134 -158C180 -96 226 -46 280 0Z',
  detailPathData: 'M-118 -176Q-116 -130 -140 -88M134 -158Q130 -116 152 -78',
  parts: [
    {
      name: 'snow',
      paletteSlot: 'cream',
      pathData: 'M-84 -206L-40 -176L-20 -194L6 -156L30 -190L56 -172L96 -204L0 -330Z',
    },
    { minDensity: 0.5, linePathData: 'M6 -156C-14 -110 34 -70 14 4' },
  ],
};

/** Rests on the origin. 130 wide and 64 tall. */
export const stone: SceneElement = {
  accessibilityLabel: 'Stone',
  paletteSlot: 'sky',
  pathData: 'M-64 -16C-62 -46 -26 -66 10 -63C44 -60 68 -38 66 -16C64 4 30 4 0 4C-34 4 -66 4 -64 -16Z',
  detailPathData: 'M22 -47Q42 -41 49 -25',
};

/** 110 wide, with no region. */
export const ripple: SceneElement = {
  accessibilityLabel: 'Ripple',
  detailPathData: 'M-54 -4Q-36 8 -18 -6Q0 8 18 -6Q36 8 54 -4',
};
