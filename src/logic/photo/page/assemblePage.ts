import { clamp, round, sortBy } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import type { ColouringPage } from '../../../types/lineArt';
import { getLabAt } from '../../colour/lab';
import { encodePathData, roundToGrid, type Subpath } from '../../geometry/pathData';
import { createTransform, transformSubpath } from '../../geometry/transform';
import type { PhotoAnalysis } from '../analysis/analysePhoto';
import { getSampleIndices, GRID_SIZE, PAGE_UNITS_PER_CELL } from '../grid';
import type { Ink } from '../ink/drawInk';
import { getNodeAt, type RegionGraph } from '../regions/regionGraph';
import { findFixedNodes } from '../regions/subjectRegions';

import { choosePalette, type RegionColours } from './palette';
import { nameRegions } from './regionNames';
import type { RegionShape } from './regionShapes';

interface PageParts {
  shapes: RegionShape[];
  ink: Ink;
  graph: RegionGraph;
  analysis: PhotoAnalysis;
}

/** Skin in the colour of something else is the most conspicuous error that a palette can make. */
const FACE_IMPORTANCE = 6;

const convertToPage = createTransform({ scale: PAGE_UNITS_PER_CELL });

function encodeInPageUnits(subpaths: Subpath[]): string {
  return encodePathData(subpaths.map((subpath) => transformSubpath(subpath, convertToPage)));
}

/** The features of a face that is partly outside the photo would otherwise leave the page. */
function encodeInk(subpaths: Subpath[]): string {
  const clampToGrid = ({ x, y }: Point) => ({ x: clamp(x, 0, GRID_SIZE), y: clamp(y, 0, GRID_SIZE) });
  return encodeInPageUnits(subpaths.map((subpath) => transformSubpath(subpath, clampToGrid)));
}

function sampleRegionColours({ shapes, graph, analysis }: PageParts): RegionColours[] {
  const { colours, subjects } = analysis;
  const faceNodes = findFixedNodes(graph, subjects);
  const coloursByNode = new Map(
    shapes.map(({ node }) => {
      const importance = faceNodes.includes(node) ? FACE_IMPORTANCE : Math.sqrt(node.salienceSum / node.area);
      return [node, { samples: [node.colour], importance }];
    }),
  );
  getSampleIndices(graph.stride).forEach((index) =>
    coloursByNode.get(getNodeAt(graph, index))?.samples.push(getLabAt(colours, index)),
  );
  return [...coloursByNode.values()];
}

/**
 * Scales the artwork to the page, and colours and names the regions. They run from top to bottom for screen
 * readers.
 */
export function assemblePage(parts: PageParts): ColouringPage {
  const shapes = sortBy(parts.shapes, [({ labelPoint }) => labelPoint.y]);
  const palette = choosePalette(sampleRegionColours({ ...parts, shapes }));
  const placements = shapes.map(({ labelPoint, node }) => ({
    labelPoint: roundToGrid(convertToPage(labelPoint)),
    areaFraction: node.area / GRID_SIZE ** 2,
  }));
  const names = nameRegions(placements);

  const regions = shapes.map(({ rings, inscribedRadius }, index) => ({
    index,
    pathD: encodeInPageUnits(rings),
    suggestedColourIndex: palette.colourIndices[index],
    labelPoint: placements[index].labelPoint,
    inscribedRadius: round(inscribedRadius * PAGE_UNITS_PER_CELL, 1),
    name: names[index],
  }));
  const detailPathD = encodeInk(shapes.flatMap(({ detailLines }) => detailLines).concat(parts.ink.featureLines));
  return {
    lineArt: { regions, detailPathD, solidPathD: encodeInk(parts.ink.solidMarks) },
    colours: palette.colours,
  };
}
