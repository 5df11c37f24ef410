import { range } from 'es-toolkit';

import { createSymmetricShape, placePath, repeatPath } from '../../kit/paths';
import type { SceneElement } from '../../sceneElement';

const LEFT_PAGE = 'M0 -128C-50 -166 -150 -142 -226 -150V140C-150 148 -50 124 0 158Z';
const TEXT_LINE = 'M24 6C70 -16 130 -2 200 -4';

/** Seen from above, centred on the origin. 520 wide and 370 tall. Its left page is a picture of the weather. */
export const openBook: SceneElement = {
  accessibilityLabel: 'Book',
  parts: [
    {
      name: 'cover',
      paletteSlot: 'deep',
      pathData: createSymmetricShape(
        'M0 188Q-24 188 -34 176H-248Q-260 176 -260 164V-118Q-260 -130 -248 -130H-40L0 -110',
      ),
    },
    {
      name: 'page',
      paletteSlot: 'cream',
      pathData: placePath(LEFT_PAGE, { isMirrored: true }),
      detailPathData: repeatPath(
        TEXT_LINE,
        range(-108, 120, 27).map((y) => ({ y })),
      ),
    },
    {
      name: 'pictured sky',
      paletteSlot: 'sky',
      hasWeather: true,
      pathData: LEFT_PAGE,
      parts: [
        { name: 'pictured hill', paletteSlot: 'pine', pathData: 'M-170 110C-110 60 -60 36 10 56V170H-170Z' },
        { name: 'pictured hill', paletteSlot: 'leaf', pathData: 'M-236 66C-170 44 -100 90 -30 160H-236Z' },
      ],
    },
  ],
};
