import { createSentence } from '../logic/check-in/sentence';
import { createTimestamp } from '../logic/journal/dates';
import { generateScene } from '../logic/scene/generateScene';
import { reportError } from '../services/reportError';
import type { CheckIn, CheckInAnswers } from '../types/checkIn';

import type { Runtime } from './runtime';
import { saveNewDrawing } from './saveNewDrawing';

/** Holds the answers in memory, where they survive a failed write, until `generatePendingDrawing` succeeds. */
export function submitCheckIn({ pendingInputs, services }: Runtime, answers: CheckInAnswers): void {
  const checkIn = { ...answers, ...createTimestamp(new Date()), id: services.createId() };
  pendingInputs.setState(({ checkIns }) => ({ checkIns: [...checkIns, checkIn] }));
}

function removeSubmittedCheckIn({ pendingInputs }: Runtime, checkInId: string): void {
  pendingInputs.setState(({ checkIns }) => ({ checkIns: checkIns.filter(({ id }) => id !== checkInId) }));
}

/** Returns the newest check-in that has no drawing, whether or not it has been stored. */
export async function getPendingCheckIn({ pendingInputs, store }: Runtime): Promise<CheckIn | null> {
  return pendingInputs.getState().checkIns.at(-1) ?? (await store.getPendingCheckIn());
}

export async function discardPendingCheckIn(runtime: Runtime, checkInId: string): Promise<void> {
  await runtime.store.deletePendingCheckIn(checkInId);
  removeSubmittedCheckIn(runtime, checkInId);
}

/** Stores the pending check-in, then its drawing. Returns the drawing's id, or null when no check-in is pending. */
export async function generatePendingDrawing(runtime: Runtime): Promise<string | null> {
  const checkIn = await getPendingCheckIn(runtime);
  if (checkIn === null) {
    return null;
  }

  await runtime.store.saveCheckIn(checkIn);
  const scene = generateScene(checkIn);
  scene.recoveredErrors.forEach(reportError);
  const drawingId = await saveNewDrawing(runtime, scene, {
    source: 'checkin',
    checkIn,
    createdAt: checkIn.createdAt,
    localDate: checkIn.localDate,
    seed: scene.seed,
    sentence: createSentence(checkIn, scene.seed),
  });
  removeSubmittedCheckIn(runtime, checkIn.id);
  return drawingId;
}
