import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  answerCheckIn,
  completeCheckIn,
  enterText,
  pressControl,
  pressControls,
  pressSystemBack,
  readNewestDrawing,
  waitForGeneration,
} from '../../test/app/actions';
import { launchApp, restartApp } from '../../test/app/launchApp';
import { listDrawingIds } from '../../test/storage/storeHelpers';

describe('answering', () => {
  beforeEach(async () => {
    await launchApp();
    await pressControl('Check in');
  });

  it('disables Next until a feeling is chosen', () => {
    expect(screen.getByLabelText('Next')).toBeDisabled();
  });

  it('explains why a fourth feeling is not selected', async () => {
    await pressControls('Content', 'Hopeful', 'Worried', 'Foggy');

    expect(screen.getByText(/^Three is plenty/)).toBeOnTheScreen();
  });

  it('limits the note to 140 whole characters', () => {
    enterText('Note, optional', '🧑‍🎨'.repeat(141));

    expect(screen.getByLabelText('Note, optional')).toHaveDisplayValue('🧑‍🎨'.repeat(140));
  });

  it('selects an area from the body map', async () => {
    await pressControls('Tired', 'Next');

    fireEvent.press(screen.getByTestId('body-map-chest', { includeHiddenElements: true }));

    expect(screen.getByLabelText('Chest')).toBeChecked();
  });

  it('returns to the previous step with its answers on the system Back action', async () => {
    await pressControls('Tired', 'Next', 'Head', 'Next');

    await pressSystemBack();

    expect(screen.getByLabelText('Head')).toBeChecked();
  });

  it('asks before discarding answers', async () => {
    await pressControls('Tired', 'Close');

    expect(screen.getByText('Leave this check-in?')).toBeOnTheScreen();
  });

  it('returns to Home when leaving is confirmed', async () => {
    await pressControls('Tired', 'Close', 'Leave');

    expect(screen.getByText('Good evening.')).toBeOnTheScreen();
  });
});

describe('submitting', () => {
  it('stores the answers with the local date', async () => {
    const { store } = await launchApp();
    await pressControls('Check in', 'Lonely', 'Hopeful');
    enterText('Note, optional', ' <b>"Home"</b> ');

    await pressControls('Next', 'Chest', 'Hands', 'Next', 'Connection', 'Make my picture');
    await waitForGeneration();

    expect((await readNewestDrawing(store)).checkIn).toMatchObject({
      localDate: '2027-01-08',
      feelings: ['lonely', 'hopeful'],
      note: '<b>"Home"</b>',
      bodyAreas: ['chest', 'hands'],
      need: 'connection',
    });
  });

  it('makes one drawing for a double tap', async () => {
    const { store } = await launchApp();
    await answerCheckIn();
    const button = screen.getByLabelText('Make my picture');

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await waitForGeneration();

    expect(await listDrawingIds(store)).toHaveLength(1);
  });
});

describe('when generating fails', () => {
  async function failGeneration() {
    const app = await launchApp();
    jest.spyOn(app.store, 'createDrawing').mockRejectedValueOnce(new Error('Injected failure'));
    await completeCheckIn();
    return app;
  }

  it('shows the failure message', async () => {
    await failGeneration();

    expect(screen.getByText("Couldn't draw this one — try again")).toBeOnTheScreen();
  });

  it('finishes the stored check-in from Home after a restart', async () => {
    await restartApp(await failGeneration());

    await pressControl('Finish it');
    await waitForGeneration();

    expect(screen.getByTestId('colouring-canvas')).toBeOnTheScreen();
  });

  it('discards the check-in from Home', async () => {
    const { store } = await failGeneration();

    await pressControls('Close', 'Discard', 'Discard it');

    expect(await store.listCheckInDates()).toEqual([]);
  });
});

describe('when the disk is full', () => {
  async function checkInOnFullDisk() {
    const app = await launchApp();
    app.store.setDiskFull(true);
    await completeCheckIn();
    return app;
  }

  it('shows the disk-full message', async () => {
    await checkInOnFullDisk();

    expect(screen.getByText('Not enough space to save')).toBeOnTheScreen();
  });

  it('keeps the unsaved check-in when another one is completed', async () => {
    const { store } = await checkInOnFullDisk();
    await pressControl('Close');
    store.setDiskFull(false);

    await completeCheckIn();
    await pressControl('Back');

    expect(screen.getByText('Waiting for its picture')).toBeOnTheScreen();
  });

  it('keeps the answers for Retry', async () => {
    const { store } = await checkInOnFullDisk();
    store.setDiskFull(false);

    await pressControl('Retry');
    await waitForGeneration();

    expect((await readNewestDrawing(store)).checkIn).toMatchObject({
      feelings: ['tired'],
      bodyAreas: ['head'],
      need: 'rest',
    });
  });
});
