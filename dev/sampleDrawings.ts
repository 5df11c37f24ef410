import { set, subDays } from 'date-fns';
import { memoize } from 'es-toolkit';

import { createSentence } from '../src/logic/check-in/sentence';
import { applyFill, EMPTY_FILL_STATE } from '../src/logic/drawing/fillHistory';
import { SUGGESTED_PALETTE_NAME } from '../src/logic/drawing/palettes';
import { createTimestamp } from '../src/logic/journal/dates';
import { generateScene } from '../src/logic/scene/generateScene';
import { NEEDS, type BodyArea, type CheckIn, type CheckInAnswers, type FeelingId } from '../src/types/checkIn';
import type { Drawing, FillState } from '../src/types/drawing';
import type { ColouringPage, LineArt } from '../src/types/lineArt';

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

export interface SampleDrawing {
  checkIn: CheckIn;
  drawing: Drawing;
  lineArt: LineArt;
}

export function createSampleDrawing(drawingIndex: number, dayOffset: number): SampleDrawing {
  const { answers, scene, isFinished, fillState } = createSample(drawingIndex % DISTINCT_SCENE_COUNT);
  const id = `sample-${drawingIndex}`;
  const timestamp = createTimestamp(
    set(subDays(new Date(), dayOffset), { hours: 21, minutes: 59 - (drawingIndex % 60) }),
  );
  const checkIn = { ...answers, ...timestamp, id };
  const drawing: Drawing = {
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
  };
  return { checkIn, drawing, lineArt: scene.lineArt };
}
