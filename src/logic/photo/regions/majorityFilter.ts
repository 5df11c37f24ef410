import { getDeltaE, getLabAt, type Lab } from '../../colour/lab';
import type { PhotoAnalysis } from '../analysis/analysePhoto';
import { UNASSIGNED_LABEL, type LabelGrid } from '../grid';
import { createRunGrid, forEachBorderSide, type RunGrid } from '../runs';

/** In voters. */
const WINDOW_RADIUS = 2;
const WINDOW_SIDE = 2 * WINDOW_RADIUS + 1;
/** One pass for each value: the distance between the voters of the window. */
const VOTER_SPACINGS_CELLS = [3, 2, 1];
/** A border with this much contour support is already where it should be. */
const FIXED_SUPPORT = 0.5;
const VOTES_PER_DELTA_E = 0.12;

function runPass(grid: RunGrid, spacing: number, regionColours: Lab[], analysis: PhotoAnalysis): LabelGrid {
  const { stride, labels, labelCount } = grid;
  const { colours, contourSupport } = analysis;
  const newLabels = labels.slice();
  const lastRivalLabels = new Int32Array(labels.length).fill(UNASSIGNED_LABEL);

  const holdVote = (index: number, ownLabel: number, rivalLabel: number) => {
    // A cell on a diagonal border meets the same rival on two sides.
    if (lastRivalLabels[index] === rivalLabel) {
      return;
    }
    lastRivalLabels[index] = rivalLabel;
    const colour = getLabAt(colours, index);
    const colourAdvantage = getDeltaE(colour, regionColours[ownLabel]) - getDeltaE(colour, regionColours[rivalLabel]);
    let rivalLead = VOTES_PER_DELTA_E * spacing * colourAdvantage;
    // Near the left and right of the photo the window narrows, so that it does not wrap into another row.
    const column = index % stride;
    const step = Math.min(spacing, column >> 1, (stride - 1 - column) >> 1);
    for (let row = -WINDOW_RADIUS; row <= WINDOW_RADIUS; row++) {
      const remainingVoteCount = WINDOW_SIDE * (WINDOW_RADIUS + 1 - row);
      if (rivalLead + remainingVoteCount <= 0) {
        return;
      }
      const rowCentre = index + row * spacing * stride;
      for (let offset = -WINDOW_RADIUS; offset <= WINDOW_RADIUS; offset++) {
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

  forEachBorderSide(grid.runs, stride, (firstCell, secondCell, firstLabel, secondLabel) => {
    if (contourSupport[firstCell] < FIXED_SUPPORT && contourSupport[secondCell] < FIXED_SUPPORT) {
      holdVote(firstCell, firstLabel, secondLabel);
      holdVote(secondCell, secondLabel, firstLabel);
    }
  });
  return { stride, labels: newLabels, labelCount };
}

/**
 * Rounds off the ragged borders that follow no contour. Each cell beside one joins the label that is more common
 * around it, unless its colour clearly belongs to the other. A region may come apart.
 */
export function applyMajorityFilter(grid: RunGrid, regionColours: Lab[], analysis: PhotoAnalysis): LabelGrid {
  return VOTER_SPACINGS_CELLS.reduce<LabelGrid>(
    (result, spacing, passIndex) =>
      runPass(passIndex === 0 ? grid : createRunGrid(result), spacing, regionColours, analysis),
    grid,
  );
}
