import { createCircle, getCellsInEllipse } from '../ellipse';
import { findCat, type Cat } from '../faces/cat';
import { findPeople, type Person } from '../faces/people';
import { UNASSIGNED_LABEL, type ColourGrid, type LabelGrid } from '../grid';
import { findSpots } from '../marks/findSpots';
import type { Spot } from '../marks/spots';
import { getHeadCells } from '../regions/faceRegions';

import { findContours, mapContourSupport, type Contour } from './contours';
import { assertUsableExposure, brightenColours, getLightnessGain, measureExposure } from './exposure';
import { measureGradient } from './gradient';
import { posteriseColours } from './posterise';
import { createSalienceEstimator, type SalienceEstimator } from './salience';
import { createToneTables } from './toneTables';

/** Everything that later stages know about the photo. The typed arrays hold one value a cell. */
export interface PhotoAnalysis {
  colours: ColourGrid;
  lightnessGain: number;
  /** Unassigned on and around each spot. */
  clusters: LabelGrid;
  gradientMagnitudes: Float32Array;
  contours: Contour[];
  contourSupport: Float32Array;
  /** 1 in the area around a spot, which may be a face. */
  isNearSpot: Uint8Array;
  getSalience: SalienceEstimator;
  /** Empty when there is a cat, whose features are already known. */
  spots: Spot[];
  people: Person[];
  cat: Cat | null;
}

const SPOT_MARGIN_CELLS = 3;
const SURROUND_RADII = 6;
const MAX_SURROUND_CELLS = 40;

/**
 * Stops each spot and its blurred rim from seeding regions or attracting borders, which would ring an eye, and fills
 * `isNearSpot`.
 */
function maskSpots({ spots, clusters, contourSupport, isNearSpot }: PhotoAnalysis): void {
  for (const { x, y, radiusX, radiusY } of spots) {
    const area = { x, y, radiusX: radiusX + SPOT_MARGIN_CELLS, radiusY: radiusY + SPOT_MARGIN_CELLS };
    getCellsInEllipse(area, clusters.stride).forEach((index) => {
      clusters.labels[index] = UNASSIGNED_LABEL;
      contourSupport[index] = 0;
    });
    const radius = Math.min(SURROUND_RADII * Math.max(radiusX, radiusY), MAX_SURROUND_CELLS);
    getCellsInEllipse(createCircle({ x, y }, radius), clusters.stride).forEach((index) => {
      isNearSpot[index] = 1;
    });
  }
}

/** Throws `PhotoRejectedError` for a photo that is too dark or too low in contrast. */
export function analysePhoto(colours: ColourGrid): PhotoAnalysis {
  const exposure = measureExposure(colours);
  assertUsableExposure(exposure);

  const lightnessGain = getLightnessGain(exposure);
  const gradient = measureGradient(colours, lightnessGain);
  const gradientMagnitudes = gradient.magnitudes;
  const contours = findContours(gradient);
  const clusters = posteriseColours(colours);
  const tables = createToneTables(brightenColours(colours, exposure));
  const getSalience = createSalienceEstimator(clusters, tables);
  const people = findPeople(tables);
  const cat = people.length === 0 ? findCat(tables) : null;
  const headCells = people.flatMap((person) => getHeadCells(person, colours.stride));
  const analysis = {
    colours,
    lightnessGain,
    clusters,
    gradientMagnitudes,
    contours,
    contourSupport: mapContourSupport(contours, colours.stride),
    isNearSpot: new Uint8Array(colours.stride ** 2),
    getSalience,
    spots: cat ? [] : findSpots(tables, { gradientMagnitudes, getSalience, reservedCells: headCells }),
    people,
    cat,
  };
  maskSpots(analysis);
  return analysis;
}
