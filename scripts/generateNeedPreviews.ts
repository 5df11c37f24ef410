import { writeFileSync } from 'node:fs';

import { mapValues } from 'es-toolkit';

import type { NeedPreview } from '../src/data/needPreviews';
import { createThumbnail } from '../src/logic/drawing/thumbnail';
import { generateScene } from '../src/logic/scene/generateScene';
import type { CheckIn, Need } from '../src/types/checkIn';

const OUTPUT_PATH = `${__dirname}/../src/data/needPreviews.generated.json`;

/** Chosen for scenes that remain legible at the size of a card. */
const PREVIEW_CHECK_INS: Record<Need, Pick<CheckIn, 'id' | 'feelings' | 'bodyAreas'>> = {
  rest: { id: 'preview-1', feelings: ['mixed'], bodyAreas: ['chest'] },
  comfort: { id: 'preview-2', feelings: ['calm'], bodyAreas: ['chest'] },
  space: { id: 'preview-3', feelings: ['calm'], bodyAreas: ['chest'] },
  energy: { id: 'preview-4', feelings: ['joyful'], bodyAreas: ['chest'] },
  connection: { id: 'preview-5', feelings: ['calm'], bodyAreas: ['chest'] },
  clarity: { id: 'preview-6', feelings: ['calm'], bodyAreas: ['chest'] },
};

const previews = mapValues(PREVIEW_CHECK_INS, (checkIn, need): NeedPreview => {
  const { lineArt, colours } = generateScene({ ...checkIn, need });
  return {
    thumbnail: createThumbnail(lineArt),
    fills: lineArt.regions.map((region) => colours[region.suggestedColourIndex]),
  };
});

writeFileSync(OUTPUT_PATH, `${JSON.stringify(previews)}\n`);
