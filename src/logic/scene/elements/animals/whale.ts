import type { Random } from '../../../random';
import { createScallops, getPointsAlong } from '../../kit/alongPath';
import { createFlowLines, repeatAlongPath, WAVE_SCROLL, type PathPair } from '../../kit/flowLines';
import { joinIntoShape } from '../../kit/paths';
import { createDividers, createDots } from '../../kit/patterns';
import { createCircle } from '../../kit/shapes';
import type { SceneElement, ScenePart } from '../../sceneElement';

const BODY =
  'M304 -46C270 -90 170 -122 70 -122C10 -122 -40 -110 -80 -92Q-106 -108 -138 -104Q-122 -88 -128 -66C-192 -24 -230 40 -250 104C-292 96 -350 116 -380 172C-338 158 -300 190 -256 166C-236 210 -186 202 -162 240C-150 184 -178 140 -212 120C-180 76 -120 64 -50 82C80 120 250 104 304 -14Q311 -32 304 -46Z';
const THROAT_EDGES: PathPair = [
  'M312 -34C250 -50 196 -34 150 -4C90 30 -20 10 -130 80',
  'M312 -20C290 36 230 86 160 98C90 112 0 104 -80 90',
];
const BACK_LINE = 'M-236 50C-150 0 -90 -74 60 -78Q150 -78 206 -110';

const BACK_PATTERNS: ScenePart[] = [
  {
    linePathData: createScallops(BACK_LINE, { width: 44, height: -14 }),
    solidPathData: createDots(getPointsAlong('M-150 30Q-50 -40 90 -36', { spacing: 30 })),
  },
  {
    linePathData: repeatAlongPath(WAVE_SCROLL, { guide: 'M-220 24C-130 4 -80 -56 50 -58Q150 -60 220 -104', width: 76 }),
  },
  {
    parts: [
      createDividers(createScallops('M-138 -66Q-30 -140 190 -112', { width: 56, height: -44 }), 0.2),
      createDividers(createScallops('M-256 96Q-222 -10 -138 -66', { width: 52, height: -36 }), 0.2),
    ],
    solidPathData: createDots(getPointsAlong('M-150 30Q-50 -54 100 -48', { spacing: 30 })),
  },
];

/** A humpback that leaps to the right, centred on the origin and 690 long. */
export function createWhale(random: Random): SceneElement {
  return {
    accessibilityLabel: 'Whale',
    paletteSlot: 'deep',
    parts: [
      { name: 'far flipper', pathData: 'M184 60C180 120 136 168 68 182C92 150 112 120 108 70Z' },
      {
        name: 'body',
        pathData: BODY,
        solidPathData: [
          createCircle({ x: 142, y: -28, radius: 6.5 }),
          createDots(getPointsAlong('M196 -72Q236 -70 276 -58', { spacing: 24 }), 3),
        ],
        detailPathData:
          'M124 -36Q138 -52 158 -42M-256 166L-242 134M-276 126Q-306 124 -334 144M-216 148Q-192 162 -182 188',
        parts: [
          random.pickItem(BACK_PATTERNS),
          {
            name: 'throat',
            paletteSlot: 'cream',
            pathData: joinIntoShape(THROAT_EDGES[0], 'M-130 140H330'),
            detailPathData: createFlowLines(THROAT_EDGES, 4),
          },
        ],
      },
      {
        name: 'flipper',
        pathData: joinIntoShape(
          createScallops('M84 6C92 110 0 176 -110 170', { width: 42, height: 5 }),
          'M-110 170C-64 140 -14 122 4 70Q20 20 84 6',
        ),
        detailPathData: 'M-52 154C0 138 30 110 42 76',
      },
    ],
  };
}
