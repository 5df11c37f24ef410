import type { Point } from '../../../types/geometry';
import { PAGE_SIZE } from '../../../types/lineArt';
import type { MotifSet, SceneContext } from '../composition';
import { placeElement, type ScenePart } from '../sceneElement';

export interface OrnamentContext extends SceneContext {
  motifs: MotifSet;
  /** Measures how much of the composition lies within `reach` of `centre`; 0 where it is open. */
  countObstaclesNear: (centre: Point, reach: number) => number;
}

export type OrnamentFactory = (context: OrnamentContext) => ScenePart[];

/** Returns `part` reflected about the vertical centre line of the page. */
export function mirrorAcrossPage(part: ScenePart): ScenePart {
  return placeElement(part, { x: PAGE_SIZE, isMirrored: true });
}
