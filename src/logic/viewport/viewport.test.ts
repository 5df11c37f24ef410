import { getContentBounds, INITIAL_VIEWPORT, panViewport, toSourcePoint, zoomViewport } from './viewport';

const LAYOUT = { frame: { width: 400, height: 600 }, content: { width: 400, height: 400 }, maxZoom: 6 };
const CENTRE = { x: 200, y: 300 };

it('keeps the content under the focal point stationary while zooming', () => {
  const focalPoint = { x: 100, y: 380 };
  const viewport = zoomViewport(INITIAL_VIEWPORT, LAYOUT, 4, focalPoint);

  expect(toSourcePoint(focalPoint, getContentBounds(viewport, LAYOUT), 1000)).toEqual({ x: 250, y: 700 });
});

it('limits the zoom to maxZoom', () => {
  expect(zoomViewport(INITIAL_VIEWPORT, LAYOUT, 50, CENTRE).zoom).toBe(6);
});

it('centres the content when zoomed out completely', () => {
  const viewport = zoomViewport({ zoom: 3, offsetX: 300, offsetY: -200 }, LAYOUT, 0.1, { x: 0, y: 0 });

  expect(viewport).toEqual({ zoom: 1, offsetX: 0, offsetY: 0 });
});

it('stops panning where the edge of the content meets the frame', () => {
  const viewport = panViewport({ zoom: 2, offsetX: 0, offsetY: 0 }, LAYOUT, { x: 5000, y: 5000 });

  expect(getContentBounds(viewport, LAYOUT)).toEqual({ x: 0, y: 0, width: 800, height: 800 });
});

it('does not pan at zoom 1', () => {
  expect(panViewport(INITIAL_VIEWPORT, LAYOUT, { x: 30, y: -30 })).toEqual({ zoom: 1, offsetX: 0, offsetY: 0 });
});
