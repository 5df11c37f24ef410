import { set, subDays } from 'date-fns';
import { memoize, range } from 'es-toolkit';

import { createSentence } from '../src/logic/check-in/sentence';
import { applyFill, EMPTY_FILL_STATE } from '../src/logic/drawing/fillHistory';
import { SUGGESTED_PALETTE_NAME } from '../src/logic/drawing/palettes';
import { createTimestamp } from '../src/logic/journal/dates';
import { generateScene } from '../src/logic/scene/generateScene';
import type { DrawingStore } from '../src/storage/DrawingStore';
import { NEEDS, type BodyArea, type CheckInAnswers, type FeelingId } from '../src/types/checkIn';
import type { FillState } from '../src/types/drawing';
import type { ColouringPage } from '../src/types/lineArt';

/** For each drawing of a journal, the number of days before today. */
const DAY_OFFSETS_BY_JOURNAL: Partial<Record<string, number[]>> = {
  weeks: [1, 1, 2, 3, 5, 6, 9, 10, 10, 11, 12, 13, 14, 15, 17, 20, 21, 21, 21, 22, 25, 29, 32, 41],
  decade: range(3650),
};

/** A long journal repeats its scenes, which keeps loading it quick. */
const DISTINCT_SCENE_COUNT = 42;
const UNFINISHED_INTERVAL = 4;

// The lengths of these lists are coprime, so that cycling through them varies the combinations.
const FEELING_CHOICES: FeelingId[][] = [
  ['mixed', 'tired'],
  ['content'],
  ['worried', 'hopeful'],
  ['joyful', 'grateful'],
  ['lonely', 'hopeful', 'drained'],
  ['irritated', 'calm'],
  ['tired', 'at_ease'],
];
const BODY_AREA_CHOICES: BodyArea[][] = [['chest'], ['head'], ['stomach'], ['whole_body'], ['chest', 'hands']];
const NOTES = [
  'Missing home a little tonight.',
  null,
  null,
  null,
  'A long day, and I kept thinking I should ring Mum. Walked back along the canal instead of taking the bus, ' +
    'and the herons were out again. 🌙',
];

function fillByNumber({ lineArt, colours }: ColouringPage, isComplete: boolean): FillState {
  return lineArt.regions
    .filter(({ index }) => isComplete || index % 2 === 1)
    .reduce((state, region) => applyFill(state, region.index, colours[region.suggestedColourIndex]), EMPTY_FILL_STATE);
}

const createSample = memoize((sampleIndex: number) => {
  const answers: CheckInAnswers = {
    feelings: FEELING_CHOICES[sampleIndex % FEELING_CHOICES.length],
    bodyAreas: BODY_AREA_CHOICES[sampleIndex % BODY_AREA_CHOICES.length],
    need: NEEDS[sampleIndex % NEEDS.length],
    note: NOTES[sampleIndex] ?? null,
  };
  const scene = generateScene({ ...answers, id: `sample-${sampleIndex}` });
  const isFinished = sampleIndex % UNFINISHED_INTERVAL !== 1;
  return { answers, scene, isFinished, fillState: fillByNumber(scene, isFinished) };
});

async function addSampleDrawing(store: DrawingStore, drawingIndex: number, dayOffset: number): Promise<void> {
  const { answers, scene, isFinished, fillState } = createSample(drawingIndex % DISTINCT_SCENE_COUNT);
  const id = `sample-${drawingIndex}`;
  const timestamp = createTimestamp(
    set(subDays(new Date(), dayOffset), { hours: 21, minutes: 59 - (drawingIndex % 60) }),
  );
  const checkIn = { ...answers, ...timestamp, id };

  await store.saveCheckIn(checkIn);
  await store.createDrawing(
    {
      ...timestamp,
      id,
      source: 'checkin',
      checkIn,
      seed: scene.seed,
      sentence: createSentence(answers, scene.seed),
      suggestedPalette: { id, name: SUGGESTED_PALETTE_NAME, colours: scene.colours, isSuggested: true },
      progress: {
        fillState,
        paletteId: id,
        customPalette: null,
        numberedMode: false,
        finishedAt: isFinished ? timestamp.createdAt : null,
      },
    },
    scene.lineArt,
  );
}

/** Does nothing when `store` already has a drawing. */
export async function loadSampleJournal(store: DrawingStore, journalName: string): Promise<void> {
  const dayOffsets = DAY_OFFSETS_BY_JOURNAL[journalName];
  if (!dayOffsets) {
    throw new RangeError(`journalName must be "weeks" or "decade", received "${journalName}"`);
  }
  if ((await store.listDrawingMonths()).length > 0) {
    return;
  }
  for (const [drawingIndex, dayOffset] of [...dayOffsets.entries()].reverse()) {
    await addSampleDrawing(store, drawingIndex, dayOffset);
  }
}
