import { PAGE_SIZE } from '../../../types/lineArt';
import type { MotifSet, SceneContext } from '../composition';
import { placeElement, type ScenePart } from '../sceneElement';

export interface OrnamentContext extends SceneContext {
  motifs: MotifSet;
}

export type OrnamentFactory = (context: OrnamentContext) => ScenePart[];

/** Returns `part` reflected about the vertical centre line of the page. */
export function mirrorAcrossPage(part: ScenePart): ScenePart {
  return placeElement(part, { x: PAGE_SIZE, isMirrored: true });
}
