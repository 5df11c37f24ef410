import * as v from 'valibot';

import type { LineArt, Region } from '../../types/lineArt';
import { PALETTE_SIZE } from '../../types/palette';

import { parsePageSvg, serialisePageSvg, type SvgAttributes } from './pageSvg';

const numberAttributeSchema = v.pipe(v.string(), v.nonEmpty(), v.transform(Number), v.finite());

const regionAttributesSchema = v.object({
  'data-index': numberAttributeSchema,
  'data-colour-index': v.pipe(numberAttributeSchema, v.integer(), v.minValue(0), v.ltValue(PALETTE_SIZE)),
  'data-label-x': numberAttributeSchema,
  'data-label-y': numberAttributeSchema,
  'data-radius': numberAttributeSchema,
  'aria-label': v.string(),
  d: v.string(),
});

/** Returns a standalone SVG document that shows the uncoloured page. */
export function serialiseLineArt(lineArt: LineArt): string {
  return serialisePageSvg({ ...lineArt, regions: lineArt.regions.map(getRegionAttributes) });
}

/** The inverse of `serialiseLineArt`. Throws when `svgText` is truncated or a region is missing or invalid. */
export function parseLineArt(svgText: string): LineArt {
  const page = parsePageSvg(svgText);
  return { ...page, regions: page.regions.map(parseRegion) };
}

function getRegionAttributes(region: Region): SvgAttributes {
  return {
    'data-index': String(region.index),
    'data-colour-index': String(region.suggestedColourIndex),
    'data-label-x': String(region.labelPoint.x),
    'data-label-y': String(region.labelPoint.y),
    'data-radius': String(region.inscribedRadius),
    'aria-label': region.name,
    d: region.pathD,
  };
}

function parseRegion(attributes: SvgAttributes, index: number): Region {
  const values = v.parse(regionAttributesSchema, attributes);
  if (values['data-index'] !== index) {
    throw new SyntaxError(`data-index must be ${index}, received ${values['data-index']}`);
  }
  return {
    index,
    pathD: values.d,
    suggestedColourIndex: values['data-colour-index'],
    labelPoint: { x: values['data-label-x'], y: values['data-label-y'] },
    inscribedRadius: values['data-radius'],
    name: values['aria-label'],
  };
}
