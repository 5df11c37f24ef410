import { createPagePaths, type PagePaths } from '../rendering/pagePaths';
import type { DrawingStore } from '../storage/DrawingStore';
import type { Drawing } from '../types/drawing';
import { DamagedDrawingError } from '../types/errors';
import type { Region } from '../types/lineArt';

export interface LoadedDrawing {
  drawing: Drawing;
  regions: Region[];
  paths: PagePaths;
}

/** Reads a drawing and parses its paths. Returns null for an unknown `drawingId`. */
export async function loadDrawing(store: DrawingStore, drawingId: string): Promise<LoadedDrawing | null> {
  const drawing = await store.getDrawing(drawingId);
  if (drawing === null) {
    return null;
  }

  const lineArt = await store.readLineArt(drawingId);
  try {
    return { drawing, regions: lineArt.regions, paths: createPagePaths(lineArt) };
  } catch (error) {
    throw new DamagedDrawingError(drawingId, { cause: error });
  }
}
