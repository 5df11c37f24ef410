import { memoize, partition } from 'es-toolkit';

import { closeCurves, parsePathData, type Subpath } from '../../geometry/pathData';
import { convertBoundsToRing, getBounds, getCombinedBounds, isPointInRing } from '../../geometry/polygon';
import { composeTransforms, transformSubpath, type Transform } from '../../geometry/transform';
import { getSubpaths, type PathSource, type Scatter, type ScenePart } from '../sceneElement';

import { createFlatPath, createPerturbation, type FlatPath } from './flatPath';
import type { Layer, LayerAttributes } from './layer';

const ROOT_ATTRIBUTES: LayerAttributes = {
  element: null,
  partName: null,
  paletteSlot: 'cream',
  isSubject: false,
  optionalPart: null,
};

function inheritAttributes(part: ScenePart, parent: LayerAttributes): LayerAttributes {
  const isElement = part.accessibilityLabel !== undefined;
  return {
    element: isElement ? part : parent.element,
    partName: part.name ?? (isElement ? null : parent.partName),
    paletteSlot: part.paletteSlot ?? parent.paletteSlot,
    isSubject: part.isSubject ?? parent.isSubject,
    optionalPart: parent.optionalPart ?? (part.isOptional ? part : null),
  };
}

function isHole(path: FlatPath, shapePaths: FlatPath[]): boolean {
  return shapePaths.some(
    (other) => other !== path && path.samples.every((point) => isPointInRing(point, other.samples)),
  );
}

/** Returns no layer for content that draws nothing. */
function createLayers(attributes: LayerAttributes, content: Partial<Layer>): Layer[] {
  const { outlines = [], holes = [], lines = [], details = [], marks = [], scatters = [], children = [] } = content;
  const outerPaths = outlines.length > 0 ? outlines : lines.concat(details, marks);
  if (outerPaths.length === 0) {
    return [];
  }
  return [
    { attributes, outlines, holes, lines, details, marks, scatters, children, bounds: getCombinedBounds(outerPaths) },
  ];
}

/** Converts the parts of one page to layers. */
export class LayerBuilder {
  private readonly getOffset = createPerturbation();
  /** A page repeats the same leaves and petals many times. */
  private readonly parse = memoize(parsePathData);

  constructor(private readonly options: { density: number; weather: Scatter[] }) {}

  buildLayers(parts: ScenePart[], transform: Transform = (point) => point, attributes = ROOT_ATTRIBUTES): Layer[] {
    const { density } = this.options;
    return parts
      .filter(({ minDensity = 0, maxDensity = Infinity }) => density >= minDensity && density < maxDensity)
      .flatMap((part) =>
        this.buildPart(part, composeTransforms(transform, part.transform), inheritAttributes(part, attributes)),
      );
  }

  private buildPart(part: ScenePart, transform: Transform, attributes: LayerAttributes): Layer[] {
    const flatten = (subpath: Subpath) => createFlatPath(transformSubpath(subpath, transform), this.getOffset);
    const flattenClosed = (subpath: Subpath) => flatten(closeCurves(subpath.curves));
    const shapePaths = this.readSubpaths(part.pathData).map(flattenClosed);
    const lines = this.readSubpaths(part.linePathData).map(flatten);
    const details = this.readSubpaths(part.detailPathData).map(flatten);
    const marks = this.readSubpaths(part.solidPathData).map(flattenClosed);
    const children = part.parts ? this.buildLayers(part.parts, transform, attributes) : [];

    if (shapePaths.length === 0) {
      return createLayers(attributes, { lines }).concat(children, createLayers(attributes, { details, marks }));
    }

    const [holes, outlines] = partition(shapePaths, (path) => isHole(path, shapePaths));
    const ownScatters = (part.scatters ?? []).map((scatter) => ({
      ...scatter,
      area: scatter.area && getBounds(convertBoundsToRing(scatter.area).map(transform)),
    }));
    const scatters = part.hasWeather ? this.options.weather.concat(ownScatters) : ownScatters;
    return createLayers(attributes, { outlines, holes, lines, details, marks, scatters, children });
  }

  private readSubpaths(source: PathSource | undefined): Subpath[] {
    return source ? getSubpaths(source, this.parse) : [];
  }
}
