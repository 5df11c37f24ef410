import type { Point } from '../../../types/geometry';
import type { MotifSet, SceneContext } from '../composition';
import type { ScenePart } from '../sceneElement';

export interface OrnamentContext extends SceneContext {
  motifs: MotifSet;
  /** Measures how much of the composition lies within `reach` of `centre`; 0 where it is open. */
  countObstaclesNear: (centre: Point, reach: number) => number;
}

export type OrnamentFactory = (context: OrnamentContext) => ScenePart[];
