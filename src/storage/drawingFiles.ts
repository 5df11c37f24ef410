import { difference } from 'es-toolkit';

import { parseLineArt, serialiseLineArt } from '../logic/drawing/regionSvg';
import { createThumbnail, parseThumbnail, serialiseThumbnail } from '../logic/drawing/thumbnail';
import type { FileStorage } from '../services/fileStorage';
import { DamagedDrawingError } from '../types/errors';
import type { LineArt, Thumbnail } from '../types/lineArt';

import { getFilePaths, listReferencedFiles, type DrawingFilePaths } from './drawingQueries';
import type { StorageBackend } from './StorageBackend';

const DRAWINGS_DIRECTORY = 'drawings';

interface DrawingFileTexts {
  regionsSvg: string;
  thumbnailSvg: string;
}

export function serialiseDrawingFiles(lineArt: LineArt): DrawingFileTexts {
  return { regionsSvg: serialiseLineArt(lineArt), thumbnailSvg: serialiseThumbnail(createThumbnail(lineArt)) };
}

export async function writeDrawingFiles(
  files: FileStorage,
  drawingId: string,
  texts: DrawingFileTexts,
): Promise<DrawingFilePaths> {
  const regionsSvgPath = `${DRAWINGS_DIRECTORY}/${drawingId}.svg`;
  const thumbnailPath = `${DRAWINGS_DIRECTORY}/${drawingId}.thumbnail.svg`;
  await files.writeFile(regionsSvgPath, texts.regionsSvg);
  await files.writeFile(thumbnailPath, texts.thumbnailSvg);
  return { regionsSvgPath, thumbnailPath };
}

export async function readLineArt({ database, files }: StorageBackend, drawingId: string): Promise<LineArt> {
  const paths = await getFilePaths(database, drawingId);
  const svgText = paths && (await files.readText(paths.regionsSvgPath));
  return parseDrawingFile(drawingId, svgText, parseLineArt);
}

export async function readThumbnail({ database, files }: StorageBackend, drawingId: string): Promise<Thumbnail> {
  const paths = await getFilePaths(database, drawingId);
  const svgText = paths && (await files.readText(paths.thumbnailPath));
  return parseDrawingFile(drawingId, svgText, parseThumbnail);
}

export async function deleteDrawingFiles(files: FileStorage, paths: DrawingFilePaths): Promise<void> {
  await files.deleteFile(paths.regionsSvgPath);
  await files.deleteFile(paths.thumbnailPath);
}

export function deleteAllDrawingFiles(files: FileStorage): Promise<void> {
  return files.deleteDirectory(DRAWINGS_DIRECTORY);
}

/** Deletes the files that no row refers to. Rejects before deleting anything when either list cannot be read. */
export async function deleteOrphanFiles({ database, files }: StorageBackend): Promise<void> {
  const referencedPaths = await listReferencedFiles(database);
  const existingPaths = await files.listFiles(DRAWINGS_DIRECTORY);
  for (const path of difference(existingPaths, referencedPaths)) {
    await files.deleteFile(path);
  }
}

function parseDrawingFile<Content>(
  drawingId: string,
  svgText: string | null,
  parseSvg: (svgText: string) => Content,
): Content {
  if (svgText === null) {
    throw new DamagedDrawingError(drawingId);
  }
  try {
    return parseSvg(svgText);
  } catch (error) {
    throw new DamagedDrawingError(drawingId, { cause: error });
  }
}
