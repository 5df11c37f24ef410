import { drawParts, listRegionNames } from '../../../../test/drawParts';
import { flattenPathData } from '../../../../test/flattenPathData';
import { getBounds } from '../../geometry/polygon';

import { closeGapsNear, joinStrokes } from './joinStrokes';
import { LayerBuilder } from './LayerBuilder';
import { findVisibleInk } from './visibleInk';

describe('joinStrokes', () => {
  it('closes a gap that the outlines would cover', () => {
    expect(listRegionNames([{ linePathData: 'M-10 500H497M503 500H1010' }])).toHaveLength(2);
  });

  it('leaves a visible gap open', () => {
    expect(listRegionNames([{ linePathData: 'M-10 500H490M510 500H1010' }])).toHaveLength(1);
  });

  it('splits a shape at a waist that looks closed', () => {
    expect(listRegionNames([{ pathData: 'M300 300H700L502 500L700 700H300L498 500Z' }])).toHaveLength(3);
  });

  it('removes the stub of a line that overshoots another', () => {
    const { regions } = drawParts([{ linePathData: 'M-10 600H1010M500 1010V594' }]).lineArt;
    const lowerPoints = flattenPathData(regions[0].pathD)[0].filter(({ y }) => y > 0);

    expect(getBounds(lowerPoints).top).toBe(600);
  });
});

describe('closeGapsNear', () => {
  it('ends a rebuilt bridge at the vertex where the erased one crossed a line', () => {
    const linePathData = 'M400 480L500 495L600 480M420 502H590M480 458L520 538';
    const layers = new LayerBuilder({ density: 1, weather: [] }).buildLayers([{ linePathData }]);
    const graph = joinStrokes(findVisibleInk(layers).strokes);
    const listBridgeEdges = () => graph.vertices.flatMap(({ edges }) => edges.filter(({ stroke }) => !stroke));
    listBridgeEdges().forEach((edge) => graph.removeEdge(edge));

    closeGapsNear(graph, [{ x: 500, y: 495 }]);

    expect(
      listBridgeEdges()
        .map(({ start }) => Math.round(start.y))
        .sort(),
    ).toEqual([495, 498]);
  });
});
