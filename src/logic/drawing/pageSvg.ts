import { parseXml, XmlElement } from '@rgrove/parse-xml';
import { escape } from 'es-toolkit';

import { pageColours, pageStrokeWidths } from '../../theme/tokens';
import { PAGE_SIZE } from '../../types/lineArt';

export type SvgAttributes = Record<string, string>;

/** The content of the SVG document that line art and thumbnails share. */
export interface PageSvg {
  /** The attributes of each region's `<path>`, including `d`. */
  regions: SvgAttributes[];
  detailPathD: string;
  solidPathD: string;
}

/** Checks the first command and the character set only; a full parse would cost more than the rest of a read. */
const PATH_DATA_PATTERN = /^[Mm][-+.,\d eEMmLlHhVvCcSsQqTtAaZz]+$/;

/** Matches `d` as the last attribute of an element, which is where `serialisePageSvg` writes it. */
const PATH_DATA_ATTRIBUTE_PATTERN = / d="([^"]*)"(?=\/>)/g;

const ROOT_ATTRIBUTES: SvgAttributes = {
  xmlns: 'http://www.w3.org/2000/svg',
  viewBox: `0 0 ${PAGE_SIZE} ${PAGE_SIZE}`,
  fill: pageColours.canvasBackground,
  'fill-rule': 'evenodd',
  stroke: pageColours.outlineColour,
  'stroke-width': String(pageStrokeWidths.outline),
  'stroke-linecap': 'round',
  'stroke-linejoin': 'round',
};
const DETAIL_ATTRIBUTES = { id: 'details', fill: 'none', 'stroke-width': String(pageStrokeWidths.detail) };
const SOLID_ATTRIBUTES = { id: 'solids', fill: pageColours.outlineColour, stroke: 'none' };

export function serialisePageSvg({ regions, detailPathD, solidPathD }: PageSvg): string {
  const paths = [...regions, { ...DETAIL_ATTRIBUTES, d: detailPathD }, { ...SOLID_ATTRIBUTES, d: solidPathD }];
  return [
    `<svg ${formatAttributes({ ...ROOT_ATTRIBUTES, 'data-region-count': String(regions.length) })}>`,
    ...paths.map(({ d, ...attributes }) => `<path ${formatAttributes({ ...attributes, d })}/>`),
    '</svg>',
  ].join('\n');
}

/** Throws when `svgText` is malformed XML, lacks a path, or holds anything but path data in a `d` attribute. */
export function parsePageSvg(svgText: string): PageSvg {
  const { markup, pathDataValues } = extractPathData(svgText);
  const { root } = parseXml(markup);
  if (root?.name !== 'svg') {
    throw new SyntaxError(`The root element must be svg, received ${root?.name}`);
  }

  const paths = root.children
    .filter((node) => node instanceof XmlElement)
    .map((element, index): SvgAttributes => ({ ...element.attributes, d: pathDataValues[index] }));
  const regions = paths.filter((attributes) => !('id' in attributes));
  const declaredRegionCount = root.attributes['data-region-count'];
  if (declaredRegionCount !== String(regions.length)) {
    throw new SyntaxError(`data-region-count is ${declaredRegionCount}, but the SVG has ${regions.length} regions`);
  }
  regions.forEach((attributes, index) => assertPathData(attributes.d, `region ${index}`));

  return {
    regions,
    detailPathD: getLayerPathData(paths, DETAIL_ATTRIBUTES.id),
    solidPathD: getLayerPathData(paths, SOLID_ATTRIBUTES.id),
  };
}

/** Path data is most of the file and contains no markup. Keeping it from the XML parser halves the time on Hermes. */
function extractPathData(svgText: string): { markup: string; pathDataValues: string[] } {
  const pathDataValues: string[] = [];
  const markup = svgText.replace(PATH_DATA_ATTRIBUTE_PATTERN, (_attribute, pathData: string) => {
    pathDataValues.push(pathData);
    return '';
  });
  return { markup, pathDataValues };
}

function formatAttributes(attributes: SvgAttributes): string {
  return Object.entries(attributes)
    .map(([name, value]) => `${name}="${escape(value)}"`)
    .join(' ');
}

function getLayerPathData(paths: SvgAttributes[], layerId: string): string {
  const pathData = paths.find((attributes) => attributes.id === layerId)?.d;
  if (pathData !== '') {
    assertPathData(pathData, `layer ${layerId}`);
  }
  return pathData;
}

function assertPathData(pathData: string | undefined, pathName: string): asserts pathData is string {
  if (pathData === undefined || !PATH_DATA_PATTERN.test(pathData)) {
    throw new SyntaxError(`The path data of ${pathName} is missing or invalid`);
  }
}
