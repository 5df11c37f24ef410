import { getBoundsCentre } from '../../geometry/polygon';
import type { ScenePart } from '../sceneElement';

import { clipPaths } from './clipPaths';
import type { FlatPath, PathSection } from './flatPath';
import { getInnerSurroundings, isPointVisible, listLayers, type Layer, type Surroundings } from './layer';
import { isWithinPage } from './page';

/** A visible stretch of an outline or of a line of outline weight. */
export interface Stroke extends PathSection {
  /** Higher is nearer the viewer. */
  zIndex: number;
  element: ScenePart | null;
  /** True for a line that is not a pattern inside a shape, such as a stem or a string. */
  isFreeLine: boolean;
}

export interface VisibleInk {
  strokes: Stroke[];
  details: PathSection[];
  marks: FlatPath[];
}

function clipOutlines(layer: Layer, surroundings: Surroundings): PathSection[] {
  // Each subpath of a shape hides the others, which leaves the outline of their union.
  const outlineSections = layer.outlines.flatMap((outline) => {
    const otherOutlines = layer.outlines.filter((other) => other !== outline);
    const frontLayers = surroundings.frontLayers.concat(
      otherOutlines.length > 0 ? { ...layer, outlines: otherOutlines, holes: [] } : [],
    );
    return clipPaths([outline], { containers: surroundings.containers, frontLayers });
  });
  return outlineSections.concat(clipPaths(layer.holes, surroundings));
}

function isMarkVisible(mark: FlatPath, surroundings: Surroundings): boolean {
  return isWithinPage(mark.bounds) && isPointVisible(getBoundsCentre(mark.bounds), surroundings);
}

/** Removes every line and mark that is hidden behind a shape, outside its own shape or off the page. */
export function findVisibleInk(layers: Layer[]): VisibleInk {
  const ink: VisibleInk = { strokes: [], details: [], marks: [] };
  listLayers(layers).forEach(({ layer, surroundings }, layerIndex) => {
    const innerSurroundings = getInnerSurroundings(layer, surroundings);
    const addStrokes = (sections: PathSection[], zIndex: number) =>
      sections.forEach(({ path, samples }) =>
        ink.strokes.push({
          path,
          samples,
          zIndex,
          element: layer.attributes.element,
          isFreeLine: layer.outlines.length === 0 && surroundings.containers.length === 0,
        }),
      );

    const innerSections = clipPaths(layer.lines.concat(layer.details), innerSurroundings);
    addStrokes(
      innerSections.filter(({ path }) => layer.lines.includes(path)),
      2 * layerIndex,
    );
    addStrokes(clipOutlines(layer, surroundings), 2 * layerIndex + 1);
    ink.details.push(...innerSections.filter(({ path }) => !layer.lines.includes(path)));
    ink.marks.push(...layer.marks.filter((mark) => isMarkVisible(mark, innerSurroundings)));
  });
  return ink;
}
