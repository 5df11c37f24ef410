import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { DrawingStore } from '../../src/storage/DrawingStore';
import type { Drawing } from '../../src/types/drawing';
import { listDrawingIds } from '../storage/storeHelpers';

import { advanceTime, flushUpdates } from './launchApp';

/** Long enough for the Generating screen to open the canvas. */
const GENERATING_DURATION_MS = 1000;

const REGION_LABEL = /, number \d$/;

export async function pressControl(label: string | RegExp): Promise<void> {
  // The last match is the topmost one when a dialog is open.
  const controls = screen.getAllByLabelText(label);
  fireEvent.press(controls[controls.length - 1]);
  await flushUpdates();
}

export async function pressControls(...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) {
    await pressControl(label);
  }
}

export async function pressSystemBack(): Promise<void> {
  act(() => router.back());
  await flushUpdates();
}

export async function openRoute(route: string): Promise<void> {
  act(() => router.push(route));
  await flushUpdates();
}

export function enterText(label: string | RegExp, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Answers Tired, Head and Rest, and stops before "Make my picture". */
export async function answerCheckIn(): Promise<void> {
  await pressControls('Check in', 'Tired', 'Next', 'Head', 'Next', 'Rest');
}

export async function waitForGeneration(): Promise<void> {
  await advanceTime(GENERATING_DURATION_MS);
  await flushUpdates();
}

export async function completeCheckIn(): Promise<void> {
  await answerCheckIn();
  await pressControl('Make my picture');
  await waitForGeneration();
}

/** Activates regions of `buildGridLineArt` as a screen reader does. */
export async function fillCells(...cellIndices: number[]): Promise<void> {
  for (const cellIndex of cellIndices) {
    fireEvent(screen.getByLabelText(new RegExp(`^Cell ${cellIndex},`)), 'accessibilityTap');
  }
  await flushUpdates();
}

export function listRegionLabels(): string[] {
  return screen.getAllByLabelText(REGION_LABEL).map((region) => region.props['aria-label'] as string);
}

export function listColouredRegionLabels(): string[] {
  return listRegionLabels().filter((label) => !label.includes('not coloured'));
}

export async function readNewestDrawing(store: DrawingStore): Promise<Drawing> {
  const [drawingId] = await listDrawingIds(store);
  const drawing = await store.getDrawing(drawingId);
  if (drawing === null) {
    throw new Error('store has no drawing');
  }
  return drawing;
}
