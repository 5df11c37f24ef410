import { LayerBuilder } from '../engine/LayerBuilder';
import type { ScenePart } from '../sceneElement';

import { countObstacles, selectUnobstructed } from './obstacles';

const BOUNDS = { left: 100, top: 100, right: 200, bottom: 200 };
const meadow: ScenePart = { pathData: 'M0 0H500V500H0Z', scatters: [{ elements: [], count: 0 }] };
const trunk: ScenePart = { pathData: 'M150 0H300V500H150Z' };

function countObstaclesAmong(...parts: ScenePart[]): number {
  return countObstacles(BOUNDS, new LayerBuilder({ density: 0, weather: [] }).buildLayers(parts));
}

describe('countObstacles', () => {
  it('finds none inside a shape with scatters', () => {
    expect(countObstaclesAmong(meadow)).toBe(0);
  });

  it('counts an outline that crosses the bounds', () => {
    expect(countObstaclesAmong(meadow, trunk)).toBe(1);
  });

  it('ignores a hidden outline', () => {
    expect(countObstaclesAmong(trunk, meadow)).toBe(0);
  });

  it('weights the subject above other shapes', () => {
    expect(countObstaclesAmong({ ...trunk, isSubject: true })).toBe(6);
  });
});

describe('selectUnobstructed', () => {
  const candidates = [3, 0, 1, 0].map((obstacleCount) => ({ obstacleCount }));

  it('keeps every candidate without obstacles', () => {
    expect(selectUnobstructed(candidates, 1)).toEqual([{ obstacleCount: 0 }, { obstacleCount: 0 }]);
  });

  it('reaches minCount with the least obstructed of the others', () => {
    expect(selectUnobstructed(candidates, 3).map(({ obstacleCount }) => obstacleCount)).toEqual([0, 0, 1]);
  });
});
