import { range } from 'es-toolkit';
import fc from 'fast-check';

import type { Fills, FillState } from '../../types/drawing';

import { applyFill, EMPTY_FILL_STATE, getFillOrder, MAX_HISTORY_LENGTH, redoFill, undoFill } from './fillHistory';

const RED = '#FF0000';
const BLUE = '#0000FF';

function fillRed(regionIndices: number[]): FillState {
  return regionIndices.reduce((state, regionIndex) => applyFill(state, regionIndex, RED), EMPTY_FILL_STATE);
}

describe('applyFill', () => {
  it('records the previous and the new colour', () => {
    expect(applyFill(fillRed([3]), 3, BLUE).history[1]).toEqual({ region: 3, from: RED, to: BLUE });
  });

  it('adds no history for the colour that a region already has', () => {
    expect(fillRed([3, 3]).history).toHaveLength(1);
  });

  it('erases a region for a null colour', () => {
    expect(applyFill(fillRed([1, 2]), 1, null).fills).toStrictEqual({ 2: RED });
  });

  it('discards the operations that could be redone', () => {
    const state = applyFill(undoFill(fillRed([1, 2])), 5, BLUE);

    expect(state.history.map((operation) => operation.region)).toEqual([1, 5]);
  });

  it('keeps the latest 200 operations', () => {
    expect(fillRed(range(205)).history.map((operation) => operation.region)).toEqual(range(5, 205));
  });
});

describe('getFillOrder', () => {
  it('orders regions by their last fill', () => {
    expect(getFillOrder(applyFill(fillRed([7, 2, 4]), 7, BLUE))).toEqual([2, 4, 7]);
  });

  it('starts with fills that are older than the history', () => {
    expect(getFillOrder(fillRed([999, ...range(200)]))[0]).toBe(999);
  });
});

describe('undo and redo', () => {
  type Command = 'undo' | 'redo' | { regionIndex: number; colour: string | null };

  /** Keeps a complete snapshot for each step. */
  function runOnModel(commands: Command[]): Fills[] {
    let snapshots: Fills[] = [{}];
    let position = 0;
    return commands.map((command) => {
      if (command === 'undo') {
        position = Math.max(position - 1, 0);
      } else if (command === 'redo') {
        position = Math.min(position + 1, snapshots.length - 1);
      } else if ((snapshots[position][command.regionIndex] ?? null) !== command.colour) {
        const snapshot = { ...snapshots[position], [command.regionIndex]: command.colour ?? undefined };
        snapshots = [...snapshots.slice(0, position + 1).slice(-MAX_HISTORY_LENGTH), snapshot];
        position = snapshots.length - 1;
      }
      return snapshots[position];
    });
  }

  function runOnFillState(commands: Command[]): Fills[] {
    let state = EMPTY_FILL_STATE;
    return commands.map((command) => {
      if (typeof command === 'object') {
        state = applyFill(state, command.regionIndex, command.colour);
      } else {
        state = command === 'undo' ? undoFill(state) : redoFill(state);
      }
      return state.fills;
    });
  }

  it('match a snapshot model after every command', () => {
    const fill = fc.record({ regionIndex: fc.nat(9), colour: fc.constantFrom(RED, BLUE, '#00FF00', '#FFFFFF', null) });
    const command = fc.oneof({ arbitrary: fill, weight: 3 }, { arbitrary: fc.constantFrom('undo', 'redo'), weight: 1 });
    const undoEverything = Array<Command>(MAX_HISTORY_LENGTH + 5).fill('undo');

    fc.assert(
      fc.property(fc.array<Command>(command, { maxLength: 700, size: 'max' }), (randomCommands) => {
        const commands = [...randomCommands, ...undoEverything];
        expect(runOnFillState(commands)).toEqual(runOnModel(commands));
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});
