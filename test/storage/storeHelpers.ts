import type { DrawingQuery, DrawingStore } from '../../src/storage/DrawingStore';
import type { Drawing, DrawingProgress } from '../../src/types/drawing';
import { buildDrawing, buildGridLineArt } from '../builders';

export const FIRST_PAGE: DrawingQuery = { month: null, offset: 0, limit: 40 };

/** Saves the check-in of `drawing`, then the drawing, in the order that the app does. */
export async function addDrawing(
  store: DrawingStore,
  drawing = buildDrawing(),
  lineArt = buildGridLineArt(),
): Promise<Drawing> {
  if (drawing.checkIn) {
    await store.saveCheckIn(drawing.checkIn);
  }
  await store.createDrawing(drawing, lineArt);
  return drawing;
}

/** Returns the progress of `drawing` with region 0 filled red, and an erasure of it that can be redone. */
export function buildFilledProgress(drawing: Drawing, overrides: Partial<DrawingProgress> = {}): DrawingProgress {
  const history = [
    { region: 0, from: null, to: '#FF0000' },
    { region: 0, from: '#FF0000', to: null },
  ];
  return { ...drawing.progress, fillState: { fills: { 0: '#FF0000' }, history, cursor: 1 }, ...overrides };
}

export async function listDrawingIds(store: DrawingStore, query: Partial<DrawingQuery> = {}): Promise<string[]> {
  const summaries = await store.listDrawings({ ...FIRST_PAGE, ...query });
  return summaries.map((summary) => summary.id);
}
