import { omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { classifySaveError, type SaveFailure } from '../logic/saveFailure';
import { reportError } from '../services/reportError';
import type { DrawingStore } from '../storage/DrawingStore';
import type { DrawingProgress } from '../types/drawing';

export type SaveStatus = 'saving' | 'saved' | SaveFailure;

interface ProgressEntry {
  progress: DrawingProgress;
  saveStatus: SaveStatus;
}

export interface ProgressState {
  /** The latest progress of each drawing changed since launch, by drawing id. It supersedes any stored copy. */
  entries: Partial<Record<string, ProgressEntry>>;
  /** Applies `progress` at once, then writes it. A failure is recorded in `saveStatus` and never thrown. */
  saveProgress: (drawingId: string, progress: DrawingProgress) => Promise<void>;
  retryFailedSaves: () => Promise<void>;
  removeEntry: (drawingId: string) => void;
  removeAllEntries: () => void;
}

export function isSaveFailure(saveStatus: SaveStatus | undefined): saveStatus is SaveFailure {
  return saveStatus === 'disk_full' || saveStatus === 'write_failed';
}

async function writeProgress(store: DrawingStore, drawingId: string, progress: DrawingProgress): Promise<SaveStatus> {
  try {
    await store.saveProgress(drawingId, progress);
    return 'saved';
  } catch (error) {
    reportError(error);
    return classifySaveError(error);
  }
}

/** Holds colouring progress outside the screens, so that unsaved changes outlive them. */
export function createProgressStore(store: DrawingStore): StoreApi<ProgressState> {
  return createStore<ProgressState>((setState, getState) => {
    function setEntry(drawingId: string, entry: ProgressEntry): void {
      setState(({ entries }) => ({ entries: { ...entries, [drawingId]: entry } }));
    }

    async function saveProgress(drawingId: string, progress: DrawingProgress): Promise<void> {
      // A failure remains until a write succeeds, so that its message does not flicker on each fill.
      const previousStatus = getState().entries[drawingId]?.saveStatus;
      setEntry(drawingId, { progress, saveStatus: isSaveFailure(previousStatus) ? previousStatus : 'saving' });

      const saveStatus = await writeProgress(store, drawingId, progress);
      const isLatestProgress = getState().entries[drawingId]?.progress === progress;
      if (isLatestProgress) {
        setEntry(drawingId, { progress, saveStatus });
      }
    }

    async function retryFailedSaves(): Promise<void> {
      const retries = Object.entries(getState().entries).flatMap(([drawingId, entry]) =>
        entry && isSaveFailure(entry.saveStatus) ? [saveProgress(drawingId, entry.progress)] : [],
      );
      await Promise.all(retries);
    }

    return {
      entries: {},
      saveProgress,
      retryFailedSaves,
      removeEntry: (drawingId) => setState(({ entries }) => ({ entries: omit(entries, [drawingId]) })),
      removeAllEntries: () => setState({ entries: {} }),
    };
  });
}
