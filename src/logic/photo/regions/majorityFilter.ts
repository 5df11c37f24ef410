import { getDeltaE, getLabAt, type Lab } from '../../colour/lab';
import type { PhotoAnalysis } from '../analysis/analysePhoto';
import type { LabelGrid } from '../grid';
import { findRuns, forEachBorderSide } from '../runs';

/** One pass for each value: the distance between the voters of a 5 × 5 window. */
const VOTER_SPACINGS_CELLS = [3, 2, 1];
/** A border with this much contour support is already where it should be. */
const FIXED_SUPPORT = 0.5;
const VOTES_PER_DELTA_E = 0.12;

function runPass(grid: LabelGrid, spacing: number, regionColours: Lab[], analysis: PhotoAnalysis): LabelGrid {
  const { stride, labels } = grid;
  const { colours, contourSupport } = analysis;
  const newLabels = labels.slice();

  const holdVote = (index: number, rivalLabel: number) => {
    const ownLabel = labels[index];
    const colour = getLabAt(colours, index);
    const colourAdvantage = getDeltaE(colour, regionColours[ownLabel]) - getDeltaE(colour, regionColours[rivalLabel]);
    let rivalLead = VOTES_PER_DELTA_E * spacing * colourAdvantage;
    // Near the left and right of the photo the window narrows, so that it does not wrap into another row.
    const column = index % stride;
    const step = Math.min(spacing, column >> 1, (stride - 1 - column) >> 1);
    for (let row = -2; row <= 2; row++) {
      const rowCentre = index + row * spacing * stride;
      for (let offset = -2; offset <= 2; offset++) {
        const label = labels[rowCentre + offset * step];
        if (label === rivalLabel) {
          rivalLead++;
        } else if (label === ownLabel) {
          rivalLead--;
        }
      }
    }
    if (rivalLead > 0) {
      newLabels[index] = rivalLabel;
    }
  };

  forEachBorderSide(findRuns(grid), stride, (firstCell, secondCell) => {
    if (contourSupport[firstCell] < FIXED_SUPPORT && contourSupport[secondCell] < FIXED_SUPPORT) {
      holdVote(firstCell, labels[secondCell]);
      holdVote(secondCell, labels[firstCell]);
    }
  });
  return { ...grid, labels: newLabels };
}

/**
 * Rounds off the ragged borders that follow no contour. Each cell beside one joins the label that is more common
 * around it, unless its colour clearly belongs to the other. A region may come apart.
 */
export function applyMajorityFilter(grid: LabelGrid, regionColours: Lab[], analysis: PhotoAnalysis): LabelGrid {
  return VOTER_SPACINGS_CELLS.reduce((result, spacing) => runPass(result, spacing, regionColours, analysis), grid);
}
