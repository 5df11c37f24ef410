import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { describeFill } from '../../logic/drawing/descriptions';
import { applyFill, getRedoOperation, getUndoOperation, redoFill, undoFill } from '../../logic/drawing/fillHistory';
import { applyCustomColours, getActivePalette } from '../../logic/drawing/palettes';
import type { DrawingProgress, FillOp, FillState } from '../../types/drawing';
import type { HexColour } from '../../types/palette';
import type { LoadedDrawing } from '../../workflows/loadDrawing';
import { getDrawingRoute } from '../navigation';
import { useInvalidateJournal } from '../queries/queryClient';
import { useRuntime } from '../useRuntime';

export type Colouring = ReturnType<typeof useColouring>;

/** The state and actions of the colouring screen. Every change to the drawing is saved as it is made. */
export function useColouring({ drawing, regions }: LoadedDrawing) {
  const { progressStore, services } = useRuntime();
  const [swatchIndex, setSwatchIndex] = useState(0);
  const [isErasing, setIsErasing] = useState(false);
  const { colours } = getActivePalette(drawing);

  // The lists beneath this screen are read again once, on leaving, rather than after each fill.
  const invalidateJournal = useInvalidateJournal();
  useEffect(() => () => void invalidateJournal(), [invalidateJournal]);

  /** Reads the store rather than the rendered value, so that several taps between two renders all take effect. */
  function getProgress(): DrawingProgress {
    return progressStore.getState().entries[drawing.id]?.progress ?? drawing.progress;
  }

  function updateProgress(changes: Partial<DrawingProgress>) {
    void progressStore.getState().saveProgress(drawing.id, { ...getProgress(), ...changes });
  }

  function commitFillState(fillState: FillState, regionIndex: number, announcementPrefix = '') {
    updateProgress({ fillState });
    services.haptics.playLightImpact();
    const description = describeFill(regions[regionIndex], fillState.fills[regionIndex] ?? null);
    AccessibilityInfo.announceForAccessibility(announcementPrefix + description);
  }

  /** Returns the operation, or undefined when the region already has the selected colour. */
  function fillRegion(regionIndex: number): FillOp | undefined {
    const { fillState } = getProgress();
    const nextFillState = applyFill(fillState, regionIndex, isErasing ? null : colours[swatchIndex]);
    if (nextFillState === fillState) {
      return undefined;
    }
    commitFillState(nextFillState, regionIndex);
    return getUndoOperation(nextFillState);
  }

  function undoLastFill() {
    const { fillState } = getProgress();
    const operation = getUndoOperation(fillState);
    if (operation) {
      commitFillState(undoFill(fillState), operation.region, 'Undone. ');
    }
  }

  function redoLastFill() {
    const { fillState } = getProgress();
    const operation = getRedoOperation(fillState);
    if (operation) {
      commitFillState(redoFill(fillState), operation.region, 'Redone. ');
    }
  }

  function selectSwatch(index: number) {
    setSwatchIndex(index);
    setIsErasing(false);
  }

  function setCustomColours(customColours: HexColour[]) {
    updateProgress(applyCustomColours(getProgress(), customColours, () => services.createId()));
  }

  function finishDrawing() {
    if (getProgress().finishedAt === null) {
      updateProgress({ finishedAt: new Date().toISOString() });
    }
    router.replace(getDrawingRoute('finished', drawing.id));
  }

  return {
    colours,
    swatchIndex,
    isErasing,
    isNumbered: drawing.progress.numberedMode,
    canUndo: getUndoOperation(drawing.progress.fillState) !== undefined,
    canRedo: getRedoOperation(drawing.progress.fillState) !== undefined,
    fillRegion,
    undoLastFill,
    redoLastFill,
    selectSwatch,
    setCustomColours,
    finishDrawing,
    toggleEraser: () => setIsErasing(!isErasing),
    toggleNumberedMode: () => updateProgress({ numberedMode: !getProgress().numberedMode }),
    selectSuggestedPalette: () => updateProgress({ paletteId: drawing.suggestedPalette.id }),
  };
}
