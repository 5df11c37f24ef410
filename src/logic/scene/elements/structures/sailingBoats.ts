import type { Random } from '../../../random';
import { createScallops, getPointsAlong } from '../../kit/alongPath';
import { createBandCentreLines, createFlowLines, type PathPair } from '../../kit/flowLines';
import { joinIntoShape, repeatPath, reversePath } from '../../kit/paths';
import { createDots } from '../../kit/patterns';
import type { PathSource, SceneElement, ScenePart } from '../../sceneElement';

const MAINSAIL_SEAMS: PathPair = ['M10 -160Q-120 -222 -270 -250', 'M10 104Q-120 70 -270 96'];
const JIB_SEAMS: PathPair = ['M0 -130Q140 -200 330 -200', 'M0 130Q140 60 330 70'];
const SPINNAKER_EDGES: PathPair = ['M0 -250C90 -140 100 0 56 100', 'M0 -250C220 -260 350 -80 268 70'];

const SAIL_PATTERNS: ((seams: PathSource[], centreLines: PathSource[]) => ScenePart)[] = [
  (seams, centreLines) => ({
    linePathData: seams,
    solidPathData: centreLines.map((line) => createDots(getPointsAlong(line, { spacing: 30 }), 5)),
  }),
  (seams, centreLines) => ({
    linePathData: seams,
    detailPathData: centreLines.map((line) => createScallops(line, { width: 32, height: -9 })),
  }),
  (seams) => ({ linePathData: seams.map((line) => createScallops(line, { width: 46, height: -15 })) }),
];

function createSpinnakerRig(pattern: ScenePart, panelCount: number): ScenePart[] {
  return [
    { linePathData: 'M268 70L236 122' },
    { name: 'mainsail', pathData: 'M0 -268V104Q-120 78 -240 94C-220 -60 -130 -200 0 -268Z', ...pattern },
    {
      name: 'spinnaker',
      pathData: joinIntoShape(SPINNAKER_EDGES[0], 'M56 100Q160 36 268 70', reversePath(SPINNAKER_EDGES[1])),
      linePathData: createFlowLines(SPINNAKER_EDGES, panelCount > 4 ? 4 : 3),
    },
  ];
}

function createGaffRig(pattern: ScenePart, panelCount: number): ScenePart[] {
  const seams = createFlowLines(JIB_SEAMS, panelCount - 1);
  return [
    { paletteSlot: 'ink', pathData: 'M236 134L340 112L341 114L236 139Z' },
    { name: 'topsail', pathData: 'M0 -276V-150L-160 -226Q-70 -236 0 -276Z' },
    { name: 'mainsail', pathData: 'M0 -150V104Q-120 78 -256 94C-196 0 -166 -110 -160 -226Z', ...pattern },
    {
      name: 'jib',
      pathData: 'M0 -262C160 -200 290 -60 326 116Q200 34 46 96C96 -10 76 -150 0 -262Z',
      linePathData: seams,
      solidPathData: createBandCentreLines(JIB_SEAMS, panelCount - 1)
        .filter((_line, index) => index % 2 === 1)
        .map((line) => createDots(getPointsAlong(line, { spacing: 34 }))),
    },
  ];
}

/** From this density the top strake of the hull is cut into squares. */
const CHEQUERED_DENSITY = 0.65;
const STRAKE_POINTS = getPointsAlong('M-200 166Q10 192 218 142', { spacing: 46 });

const hull: ScenePart = {
  name: 'hull',
  paletteSlot: 'coral',
  pathData: 'M-250 138Q20 180 262 110C216 170 190 270 70 340H-100C-190 270 -200 190 -250 138Z',
  linePathData: 'M-250 180Q20 222 262 152',
  detailPathData: 'M-240 210Q20 252 262 182',
  parts: [
    { maxDensity: CHEQUERED_DENSITY, solidPathData: createDots(STRAKE_POINTS, 6) },
    {
      minDensity: CHEQUERED_DENSITY,
      linePathData: repeatPath('M-24 0H22', STRAKE_POINTS),
    },
  ],
};

/** Sails to the right with its waterline 250 below the origin. The masthead is 325 above the origin. */
export function createSailingBoat(random: Random, panelCount: number): SceneElement {
  const createRig = random.pickItem([createSpinnakerRig, createGaffRig]);
  const pattern = random.pickItem(SAIL_PATTERNS)(
    createFlowLines(MAINSAIL_SEAMS, panelCount),
    createBandCentreLines(MAINSAIL_SEAMS, panelCount).filter((_line, index) => index % 2 === 1),
  );
  return {
    accessibilityLabel: 'Sailing boat',
    paletteSlot: 'cream',
    parts: [
      { name: 'pennant', pathData: 'M0 -330C40 -346 70 -312 128 -326C84 -284 44 -296 0 -286Z' },
      ...createRig(pattern, panelCount),
      { paletteSlot: 'ink', pathData: 'M-1 -338H1L3 170H-3Z' },
      hull,
    ],
  };
}
