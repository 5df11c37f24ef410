import { range } from 'es-toolkit';

import type { Point } from '../../../../types/geometry';
import { getAngle, getDistance, getPolarPoint, RADIANS_PER_DEGREE } from '../../../geometry/point';
import type { Random } from '../../../random';
import { measurePath } from '../../kit/alongPath';
import { closeBelow } from '../../kit/contours';
import { createArc, createSpiral } from '../../kit/shapes';
import type { PathSource, SceneElement } from '../../sceneElement';

/** Half the angle that the arc of one billow spans. */
const BILLOW_HALF_ANGLE = 68;
/** Billows are alternately wider and narrower than the mean by up to this fraction. */
const MAX_WIDTH_VARIATION = 0.34;

interface Billow extends Point {
  radius: number;
  startAngle: number;
  endAngle: number;
}

function getBillow(start: Point, end: Point): Billow {
  const radius = getDistance(start, end) / 2 / Math.sin(BILLOW_HALF_ANGLE * RADIANS_PER_DEGREE);
  const startAngle = getAngle(start, end) - 90 - BILLOW_HALF_ANGLE;
  return {
    ...getPolarPoint(start, startAngle, -radius),
    radius,
    startAngle,
    endAngle: startAngle + 2 * BILLOW_HALF_ANGLE,
  };
}

/** Returns one region of scrolled billows below `spine`, which runs rightwards and starts and ends off the page. */
export function createCloudBank(
  spine: PathSource,
  { random, billowWidth }: { random: Random; billowWidth: number },
): SceneElement {
  const { length, getPoint } = measurePath(spine);
  const billowCount = Math.round(length / billowWidth);
  const notches = range(billowCount + 1).map((index) => {
    const shift = index % 2 === 0 ? 0 : random.getNumber(0.4, 1) * MAX_WIDTH_VARIATION;
    return getPoint((index + shift) / billowCount);
  });
  const billows = range(billowCount).map((index) => getBillow(notches[index], notches[index + 1]));
  const scrolls = billows
    .filter((_billow, index) => index % 2 === 0)
    .map((billow) => createSpiral({ ...billow, startAngle: billow.endAngle, turnCount: 1.15 }));
  return {
    accessibilityLabel: 'Cloud bank',
    paletteSlot: 'cream',
    pathData: closeBelow({ curves: billows.flatMap((billow) => createArc(billow).curves), isClosed: false }),
    detailPathData: scrolls,
  };
}
