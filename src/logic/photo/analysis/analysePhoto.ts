import type { Lab } from '../../colour/lab';
import { findSubjects, measureSkinColour, type Subject } from '../faces/subjects';
import type { ColourGrid, LabelGrid } from '../grid';

import { findContours, mapContourSupport, type Contour } from './contours';
import { assertUsableExposure, brightenColours, getLightnessGain, measureExposure } from './exposure';
import { measureGradient } from './gradient';
import { posteriseColours } from './posterise';
import { createSalienceEstimator } from './salience';

/** Everything that later stages know about the photo. The typed arrays hold one value a cell. */
export interface PhotoAnalysis {
  colours: ColourGrid;
  lightnessGain: number;
  clusters: LabelGrid;
  gradientMagnitudes: Float32Array;
  contours: Contour[];
  contourSupport: Float32Array;
  getSalience: (cellIndex: number) => number;
  subjects: Subject[];
  /** The colour of each subject's skin or coat. */
  skinColours: Lab[];
}

/** Throws `PhotoRejectedError` for a photo that is too dark or too low in contrast. */
export function analysePhoto(colours: ColourGrid): PhotoAnalysis {
  const exposure = measureExposure(colours);
  assertUsableExposure(exposure);

  const lightnessGain = getLightnessGain(exposure);
  const gradient = measureGradient(colours, lightnessGain);
  const contours = findContours(gradient);
  const clusters = posteriseColours(colours);
  const subjects = findSubjects(brightenColours(colours, exposure));
  return {
    colours,
    lightnessGain,
    clusters,
    gradientMagnitudes: gradient.magnitudes,
    contours,
    contourSupport: mapContourSupport(contours, colours.stride),
    getSalience: createSalienceEstimator(clusters),
    subjects,
    skinColours: subjects.map(({ face }) => measureSkinColour(face, colours)),
  };
}
