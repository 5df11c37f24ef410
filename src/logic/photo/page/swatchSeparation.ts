import { clamp, range } from 'es-toolkit';

import { PALETTE_SIZE } from '../../../types/palette';
import { convertHexToLab, convertLabToHex, getDeltaE, interpolateLab, type Lab } from '../../colour/lab';
import type { WeightedColour } from '../colourClusters';

const MIN_SWATCH_DELTA_E = 10;
/** Pushing slightly too far makes the relaxation settle in a few passes. */
const TARGET_DELTA_E = 11;
const MAX_PASS_COUNT = 100;
const MIN_SHARE_GROWTH = 0.03;
const SPARE_LIGHTNESS_VALUES = range(4, 100, 4);

function clipToGamut(colour: Lab): Lab {
  return convertHexToLab(convertLabToHex(colour));
}

/** Returns the tint or shade of an existing swatch that is furthest from all of them. */
function createSpareSwatch(swatches: WeightedColour[], base: Lab): WeightedColour {
  const getGap = (candidate: Lab) => Math.min(...swatches.map(({ colour }) => getDeltaE(colour, candidate)));
  const candidates = SPARE_LIGHTNESS_VALUES.map((lightness) => clipToGamut({ ...base, lightness }));
  return {
    colour: candidates.reduce((best, candidate) => (getGap(candidate) > getGap(best) ? candidate : best)),
    weight: Number.EPSILON,
  };
}

function pushApart(first: WeightedColour, second: WeightedColour, minShare: number): void {
  // Identical colours have no direction between them, so they part in lightness.
  const firstColour = first.colour;
  const secondColour =
    getDeltaE(firstColour, second.colour) > 0
      ? second.colour
      : { ...firstColour, lightness: firstColour.lightness + 1 };
  const stretch = Math.max(TARGET_DELTA_E / getDeltaE(firstColour, secondColour) - 1, 0);
  const firstShare = clamp(second.weight / (first.weight + second.weight), minShare, 1 - minShare);
  first.colour = clipToGamut(interpolateLab(firstColour, secondColour, -stretch * firstShare));
  second.colour = clipToGamut(interpolateLab(secondColour, firstColour, -stretch * (1 - firstShare)));
}

/**
 * Returns `PALETTE_SIZE` colours that can be told apart: `colours` in order, then spare tints and shades. Of two
 * colours that are too close, the one with the lower weight moves further.
 */
export function separateSwatches(colours: WeightedColour[]): Lab[] {
  const swatches = colours.map(({ colour, weight }) => ({ colour: clipToGamut(colour), weight }));
  while (swatches.length < PALETTE_SIZE) {
    swatches.push(createSpareSwatch(swatches, colours[swatches.length % colours.length].colour));
  }

  const pairs = swatches.flatMap((first, index) => swatches.slice(index + 1).map((second) => ({ first, second })));
  for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
    const closePairs = pairs.filter(({ first, second }) => getDeltaE(first.colour, second.colour) < MIN_SWATCH_DELTA_E);
    if (closePairs.length === 0) {
      break;
    }
    // Heavy colours give way more in each pass, or a swatch caught between two could never get clear.
    const minShare = Math.min(pass * MIN_SHARE_GROWTH, 0.5);
    closePairs.forEach(({ first, second }) => pushApart(first, second, minShare));
  }
  return swatches.map(({ colour }) => colour);
}
