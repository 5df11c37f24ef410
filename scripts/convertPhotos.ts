/**
 * Usage: npm run convert:photos -- [--output DIR] PHOTO...
 *
 * Converts the centre square of each photo, and writes region SVGs, `manifest.json` and contact sheets.
 */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { meanBy } from 'es-toolkit';

import { serialiseLineArt } from '../src/logic/drawing/regionSvg';
import type { HexColour } from '../src/types/palette';

import { convertPhotoFile, type ConvertedPhoto, type RefusedPhoto } from './photos/convertPhotoFile';
import { writeContactSheets, type Tile } from './shared/contactSheet';

type ManifestEntry = { inputFileName: string } & ({ svgFileName: string; colours: HexColour[] } | RefusedPhoto);

interface NamedPhoto extends ConvertedPhoto {
  inputFileName: string;
}

function describePage({ page, meanDeltaE }: ConvertedPhoto): string {
  return `${page.lineArt.regions.length} regions, ΔE ${meanDeltaE.toFixed(1)}`;
}

async function writeSheets(photos: NamedPhoto[], outputDirectory: string): Promise<void> {
  for (const style of ['outline', 'filled'] as const) {
    const tiles = photos.flatMap((photo): Tile[] => [
      { caption: photo.inputFileName, image: photo.cropPng },
      { caption: describePage(photo), page: photo.page, style },
    ]);
    const sheetPaths = await writeContactSheets(tiles, { outputDirectory, name: style, tilesPerSheet: 16 });
    console.log(sheetPaths.join('\n'));
  }
}

async function main(): Promise<void> {
  const { values, positionals: photoPaths } = parseArgs({
    options: { output: { type: 'string', default: 'dist/photos' } },
    allowPositionals: true,
  });
  if (photoPaths.length === 0) {
    throw new RangeError('PHOTO must name at least one file, received none');
  }
  await mkdir(values.output, { recursive: true });

  const manifest: ManifestEntry[] = [];
  const convertedPhotos: NamedPhoto[] = [];
  for (const [index, photoPath] of photoPaths.entries()) {
    const inputFileName = path.basename(photoPath);
    const result = await convertPhotoFile(photoPath);
    if ('page' in result) {
      const svgFileName = `photo-${String(index + 1).padStart(3, '0')}.svg`;
      await writeFile(path.join(values.output, svgFileName), serialiseLineArt(result.page.lineArt));
      manifest.push({ inputFileName, svgFileName, colours: result.page.colours });
      convertedPhotos.push({ inputFileName, ...result });
      console.log(`${inputFileName}: ${describePage(result)}`);
    } else {
      manifest.push({ inputFileName, ...result });
      console.log(`${inputFileName}: refused, ${result.rejectionReason}`);
    }
  }
  await writeFile(path.join(values.output, 'manifest.json'), `${JSON.stringify(manifest, null, 2)}\n`);

  if (convertedPhotos.length > 0) {
    console.log(`Mean ΔE: ${meanBy(convertedPhotos, ({ meanDeltaE }) => meanDeltaE).toFixed(2)}`);
    await writeSheets(convertedPhotos, values.output);
  }
}

void main();
