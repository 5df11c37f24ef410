import { PAGE_SIZE } from '../../../../types/lineArt';
import type { Composition, Focus, SceneContext } from '../../composition';
import { CAIRN_HEIGHT, createCairn } from '../../elements/land/cairn';
import { mountain } from '../../elements/land/landforms';
import { createBamboo } from '../../elements/plants/bamboo';
import { createRippleRings } from '../../elements/water/stillWater';
import { PAGE_CENTRE } from '../../engine/page';
import { fitSubject, hasAnyArea, omitForAreas, type SubjectFit } from '../../framing';
import { closeBelow, createContour } from '../../kit/contours';
import { placeElement, type ScenePart } from '../../sceneElement';

import { CLARITY_MOTIFS } from './clarityMotifs';
import { CLEAR_SKY, createHazySun, createOpenWater, createPebbleHeap, placeInCorner } from './waterside';

const CAIRN_FIT: SubjectFit = {
  bounds: { left: -270, top: -CAIRN_HEIGHT, right: 270, bottom: 10 },
  maxScale: 1.1,
  groundDepth: 120,
  target: { x: PAGE_CENTRE, y: PAGE_SIZE },
};

function createHill(context: SceneContext, horizonY: number): ScenePart {
  const ridge = createContour(context, { y: horizonY - 72, amplitude: 22, wavelength: 560 });
  return { accessibilityLabel: 'Hill', paletteSlot: 'leaf', pathData: closeBelow(ridge) };
}

/** The view when no bamboo frames the lake. */
function createOpenView(context: SceneContext, base: Focus, horizonY: number): ScenePart[] {
  const sun = placeElement(
    {
      parts: omitForAreas(
        context,
        ['head', 'throat', 'whole_body'],
        createHazySun(context, { x: 0, y: -450, radius: 234 }),
      ),
    },
    base,
  );
  const mountains = [
    placeElement(mountain, { x: 130, y: horizonY + 50, scale: 0.8 }),
    placeElement(mountain, { x: 870, y: horizonY + 80, scale: 0.8, isMirrored: true }),
  ];
  return hasAnyArea(context, 'hands') ? [sun, createHill(context, horizonY)] : [sun, ...mountains];
}

function createGrove(context: SceneContext): ScenePart[] {
  // Where the sky beside the cairn is narrow, only the topmost joint has leaves.
  const isNarrow = hasAnyArea(context, 'chest', 'whole_body', 'not_sure');
  const y = hasAnyArea(context, 'whole_body') ? 130 : 0;
  const leftCane = placeElement(createBamboo(isNarrow ? [5] : [4, 5]), { x: 58, y: y + 24, rotation: 1 });
  const rightCane = placeElement(createBamboo(isNarrow ? [5] : [3, 4]), { x: 58, y: isNarrow ? y : -110 });
  return [
    ...omitForAreas(context, ['not_sure'], [placeInCorner(context, 'left', [{ ...leftCane, minDensity: 0.2 }])]),
    placeInCorner(context, 'right', [rightCane]),
  ];
}

export const bambooCairn: Composition = {
  id: 'clarity-bamboo-cairn',
  motifs: CLARITY_MOTIFS,
  createLayout: (context) => {
    const { random } = context;
    const base = fitSubject(context, CAIRN_FIT);
    const horizonY = base.y - 200 * base.scale;
    const hasGrove = !hasAnyArea(context, 'hands', 'throat') && random.getBoolean(0.8);

    return {
      background: CLEAR_SKY,
      backdrop: hasGrove ? [createHill(context, horizonY)] : createOpenView(context, base, horizonY),
      scenery: [
        createOpenWater('Lake', horizonY),
        placeElement(createRippleRings({ innerRadius: 286 * base.scale, count: 2 }), { x: base.x, y: base.y - 32 }),
        ...(hasGrove ? createGrove(context) : []),
        placeInCorner(context, 'left', [createPebbleHeap(context)]),
        placeInCorner(context, 'right', [createPebbleHeap(context)]),
      ],
      foreground: [placeElement({ ...createCairn(random), isSubject: true }, base)],
    };
  },
};
