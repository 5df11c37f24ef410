import type { BodyArea, CheckIn } from '../../types/checkIn';

import type { Composition } from './composition';
import { drawComposition } from './drawComposition';
import { daisy } from './elements/plants/flowers';
import { bayLeaf } from './elements/plants/leaves';
import { star } from './elements/sky/stars';
import { getGridPoints } from './kit/patterns';
import { createCircle } from './kit/shapes';
import type { ScenePart } from './sceneElement';

const BEADS = getGridPoints({ left: 400, top: 400, right: 600, bottom: 600 }, { spacingX: 50 }).map((centre) => ({
  pathData: createCircle({ ...centre, radius: 16 }),
}));

function listRegionNames(scenery: ScenePart[], answers: Partial<Pick<CheckIn, 'feelings' | 'bodyAreas'>>): string[] {
  const composition: Composition = {
    id: 'test',
    motifs: { charms: [star], leaves: [bayLeaf], blooms: [daisy] },
    createLayout: () => ({ background: { accessibilityLabel: 'Sky', hasWeather: true }, scenery }),
  };
  const { lineArt } = drawComposition(composition, { feelings: ['calm'], bodyAreas: ['stomach'], ...answers }, 1);
  return lineArt.regions.map(({ name }) => name);
}

describe('drawComposition', () => {
  it('reaches 25 regions for an empty composition', () => {
    expect(listRegionNames([], { bodyAreas: ['not_sure'] }).length).toBeGreaterThanOrEqual(25);
  });

  it('adds an ornament for each body area', () => {
    const names = listRegionNames(BEADS, { bodyAreas: ['throat', 'chest', 'hands', 'whole_body'] });

    expect(names).toEqual(expect.arrayContaining(['Star', 'Halo', 'Leaf', 'Border']));
  });

  it('shows the weather of all three feelings', () => {
    const names = listRegionNames(BEADS, { feelings: ['tired', 'sad', 'anxious'] });

    expect(names).toEqual(expect.arrayContaining(['Mist', 'Rain cloud', 'Blossom']));
  });

  it.each<[BodyArea, boolean]>([
    ['head', true],
    ['stomach', false],
  ])('with the %s ornament, draws an optional part at the bottom centre: %s', (bodyArea, isExpected) => {
    const stone = { accessibilityLabel: 'Stone', isOptional: true, pathData: 'M400 700H600V900H400Z' };

    expect(listRegionNames([...BEADS, stone], { bodyAreas: [bodyArea] }).includes('Stone')).toBe(isExpected);
  });
});
