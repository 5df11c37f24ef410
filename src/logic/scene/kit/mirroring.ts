import { PAGE_SIZE } from '../../../types/lineArt';
import { placeElement, type ScenePart } from '../sceneElement';

/** Returns `part` and its mirror image about x = 0. */
export function addMirroredCopy(part: ScenePart): ScenePart[] {
  return [part, placeElement(part, { isMirrored: true })];
}

/** Returns `part` reflected about the vertical centre line of the page. */
export function mirrorAcrossPage(part: ScenePart): ScenePart {
  return placeElement(part, { x: PAGE_SIZE, isMirrored: true });
}
