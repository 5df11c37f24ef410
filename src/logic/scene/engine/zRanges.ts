import { interpolateSample, type FlatPath, type PathSample, type PathSection } from './flatPath';

/** A stretch of one path, by the `z` of its ends. */
export interface ZRange {
  start: number;
  end: number;
}

/** The clipper carries a `z` for each point. It holds the path's index times this, plus the sample's index. */
const Z_VALUES_PER_PATH = 65_536;
/** A cut end runs on by this fraction of a chord, so that it crosses the outline that cut it. */
export const OVERSHOOT_FRACTION = 0.002;

export function getWholeRanges(paths: FlatPath[]): ZRange[] {
  return paths.map(({ samples }, pathIndex) => ({
    start: pathIndex * Z_VALUES_PER_PATH,
    end: pathIndex * Z_VALUES_PER_PATH + samples.length - 1,
  }));
}

/** Returns the sorted union of `ranges`. Ranges that overshooting would make overlap become one. */
export function mergeRanges(ranges: ZRange[]): ZRange[] {
  const mergedRanges: ZRange[] = [];
  ranges
    .sort((first, second) => first.start - second.start)
    .forEach((range) => {
      if (
        mergedRanges.length > 0 &&
        range.start - mergedRanges[mergedRanges.length - 1].end <= 2 * OVERSHOOT_FRACTION
      ) {
        mergedRanges[mergedRanges.length - 1].end = range.end;
      } else {
        mergedRanges.push(range);
      }
    });
  return mergedRanges;
}

function getSampleAt(samples: PathSample[], fractionalIndex: number): PathSample {
  const index = Math.floor(fractionalIndex);
  return index === fractionalIndex
    ? samples[index]
    : interpolateSample(samples[index], samples[index + 1], fractionalIndex - index);
}

/** Rebuilds a range from the samples of `paths`, which are more precise than the clipper's integers. */
export function convertToSection({ start, end }: ZRange, paths: FlatPath[], overshootFraction = 0): PathSection {
  const path = paths[Math.floor(start / Z_VALUES_PER_PATH)];
  const startIndex = Math.max(0, (start % Z_VALUES_PER_PATH) - overshootFraction);
  const endIndex = Math.min(path.samples.length - 1, (end % Z_VALUES_PER_PATH) + overshootFraction);
  const innerSamples = path.samples.slice(Math.floor(startIndex) + 1, Math.ceil(endIndex));
  return {
    path,
    samples: [getSampleAt(path.samples, startIndex)].concat(innerSamples, getSampleAt(path.samples, endIndex)),
  };
}
