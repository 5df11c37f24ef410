import { createScallops } from '../../kit/alongPath';
import { joinIntoShape } from '../../kit/paths';
import { createDividers } from '../../kit/patterns';
import type { SceneElement, ScenePart } from '../../sceneElement';

// Each facet line starts at a corner of the outline or of another facet.
const MAIN_FACETS = 'M-124 -30L-100 70L-138 170L-116 280L-170 620M-300 -52L-262 50L-296 160L-270 300L-320 620';
const CROSS_FACETS = 'M-16 110L-100 70M-138 170L-262 50';
const MINOR_FACETS = 'M-100 70L-196 -66M-36 280L-138 170M-262 50L-420 110';

const shrubs: ScenePart = {
  accessibilityLabel: 'Shrub',
  paletteSlot: 'leaf',
  parts: [
    { pathData: joinIntoShape(createScallops('M-300 -20C-260 -110 -130 -100 -84 0', { width: 46, height: 14 })) },
    { pathData: joinIntoShape(createScallops('M-520 -50C-450 -170 -280 -150 -230 -20', { width: 50, height: 15 })) },
  ],
};

/** The left wall of a gorge, with its brink at the origin. It runs 620 to the left and 620 down; hide its foot. */
export const craggyCliff: SceneElement = {
  accessibilityLabel: 'Cliff',
  paletteSlot: 'coral',
  parts: [
    shrubs,
    {
      pathData:
        'M-620 -80L-400 -92L-300 -52L-196 -66L-124 -30L-48 -36L0 20L-16 110L2 170L-36 280L-30 340L-100 620H-620Z',
      detailPathData:
        'M-5 48L-38 30M-9 72L-56 48M-112 102L-84 124M-122 128L-100 146M-286 -14L-250 -24M-276 12L-232 0M-8 200L-40 184M-16 224L-58 202',
      parts: [
        createDividers(MAIN_FACETS, 0.2),
        createDividers(CROSS_FACETS, 0.5),
        { minDensity: 0.8, linePathData: MINOR_FACETS },
      ],
    },
  ],
};
