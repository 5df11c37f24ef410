import { runInThisContext } from 'node:vm';

import { mapValues } from 'es-toolkit';

import { getOutlineWidthPt, getPointsPerUnit } from '../src/logic/viewport/pageMetrics';
import { getContentBounds, INITIAL_VIEWPORT, toSourcePoint, zoomViewport } from '../src/logic/viewport/viewport';
import { createNumberFont, createNumberLabels, drawNumbers } from '../src/rendering/drawNumbers';
import { drawLines, drawPage } from '../src/rendering/drawPage';
import { createPagePaths } from '../src/rendering/pagePaths';

import { buildGridLineArt } from './builders';
import { drawPng } from './fakes/drawPng';
import { createFakeServices } from './fakes/fakeServices';

interface CompiledWorklet {
  name: string;
  __initData?: { code: string };
  __closure?: Record<string, unknown>;
}

/**
 * Rebuilds a worklet from its serialised source and closure, as a phone's UI thread does. This exposes faults that
 * a direct call hides: a captured function that is not a worklet, or one that was declared after its caller.
 */
function deserialiseWorklet<Worklet extends CompiledWorklet>(worklet: Worklet): Worklet {
  if (!worklet.__initData || !worklet.__closure) {
    throw new TypeError(`${worklet.name} is not a worklet`);
  }
  const __closure = mapValues(worklet.__closure, (value) =>
    typeof value === 'function' ? deserialiseWorklet(value) : value,
  );
  const rebuiltFunction = runInThisContext(`(${worklet.__initData.code})`) as () => unknown;
  return rebuiltFunction.bind({ __closure }) as unknown as Worklet;
}

const LAYOUT = { frame: { width: 400, height: 600 }, content: { width: 400, height: 400 }, maxZoom: 6 };
const IMAGE_SIZE = { width: 300, height: 300 };

const lineArt = buildGridLineArt();
const paths = createPagePaths(lineArt);

describe('on the UI thread', () => {
  it('zooms the viewport', () => {
    const viewport = deserialiseWorklet(zoomViewport)(INITIAL_VIEWPORT, LAYOUT, 2, { x: 100, y: 300 });

    expect(viewport).toEqual({ zoom: 2, offsetX: 100, offsetY: 0 });
  });

  it('converts a tap to page units', () => {
    const bounds = deserialiseWorklet(getContentBounds)(INITIAL_VIEWPORT, LAYOUT);

    expect(deserialiseWorklet(toSourcePoint)({ x: 100, y: 300 }, bounds, 1000)).toEqual({ x: 250, y: 500 });
  });

  it('computes the outline width in page units', () => {
    expect(deserialiseWorklet(getOutlineWidthPt)(1) / deserialiseWorklet(getPointsPerUnit)(LAYOUT, 1)).toBe(5);
  });

  it('draws the same page as the JS thread', () => {
    const renderWith = (draw: typeof drawPage) =>
      drawPng(IMAGE_SIZE, (canvas) => draw(canvas, paths, { 0: '#FF0000' }));

    expect(renderWith(deserialiseWorklet(drawPage))).toEqual(renderWith(drawPage));
  });

  it('draws the same partly revealed lines as the JS thread', () => {
    const renderWith = (draw: typeof drawLines) =>
      drawPng(IMAGE_SIZE, (canvas) => draw(canvas, paths, { outlineWidth: 5, revealProgress: 0.1 }));

    expect(renderWith(deserialiseWorklet(drawLines))).toEqual(renderWith(drawLines));
  });

  it('draws the same numbers as the JS thread', async () => {
    const font = createNumberFont(await createFakeServices().loadTypeface());
    const labels = createNumberLabels(lineArt.regions, {});
    const renderWith = (draw: typeof drawNumbers) => drawPng(IMAGE_SIZE, (canvas) => draw(canvas, labels, font, 0.4));

    expect(renderWith(deserialiseWorklet(drawNumbers))).toEqual(renderWith(drawNumbers));
  });
});
