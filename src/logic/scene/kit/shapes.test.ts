import { sumBy } from 'es-toolkit';

import { getSweptArea } from '../../geometry/bezier';
import { flattenSubpath } from '../../geometry/pathData';
import { getBounds } from '../../geometry/polygon';

import { createCircle, createRectangle, createRosette, type PetalShape } from './shapes';

describe('createCircle', () => {
  it('has the area of a circle', () => {
    expect(sumBy(createCircle({ x: 50, radius: 10 }).curves, getSweptArea)).toBeCloseTo(314, 0);
  });
});

describe('createRectangle', () => {
  it('scoops the corners out for a negative radius', () => {
    const { curves } = createRectangle({ left: 0, top: 0, right: 100, bottom: 100, cornerRadius: -10 });

    expect(sumBy(curves, getSweptArea)).toBeCloseTo(9686, 0);
  });
});

describe('createRosette', () => {
  it.each<PetalShape>(['round', 'pointed', 'flame'])('points its first %s petal up', (petalShape) => {
    const rosette = createRosette({ count: 5, innerRadius: 40, outerRadius: 70, petalShape });

    expect(getBounds(flattenSubpath(rosette)).top).toBeCloseTo(-70);
  });
});
