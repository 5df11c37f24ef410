import { writeFileSync } from 'node:fs';

import { mapValues } from 'es-toolkit';

import type { NeedPreview } from '../src/data/needPreviews';
import { createThumbnail } from '../src/logic/drawing/thumbnail';
import { generateScene } from '../src/logic/scene/generateScene';
import type { CheckIn, Need } from '../src/types/checkIn';

const OUTPUT_PATH = `${__dirname}/../src/data/needPreviews.generated.json`;

/** Chosen for scenes that remain legible at the size of a card. */
const PREVIEW_CHECK_INS: Record<Need, Pick<CheckIn, 'id' | 'feelings' | 'bodyAreas'>> = {
  rest: { id: 'preview-44', feelings: ['mixed'], bodyAreas: ['not_sure'] },
  comfort: { id: 'preview-7', feelings: ['angry'], bodyAreas: ['stomach'] },
  space: { id: 'preview-26', feelings: ['anxious'], bodyAreas: ['throat'] },
  energy: { id: 'preview-26', feelings: ['joyful'], bodyAreas: ['whole_body'] },
  connection: { id: 'preview-36', feelings: ['joyful'], bodyAreas: ['whole_body'] },
  clarity: { id: 'preview-19', feelings: ['calm'], bodyAreas: ['not_sure'] },
};

const previews = mapValues(PREVIEW_CHECK_INS, (checkIn, need): NeedPreview => {
  const { lineArt, colours } = generateScene({ ...checkIn, need });
  return {
    thumbnail: createThumbnail(lineArt),
    fills: lineArt.regions.map((region) => colours[region.suggestedColourIndex]),
  };
});

writeFileSync(OUTPUT_PATH, `${JSON.stringify(previews)}\n`);
