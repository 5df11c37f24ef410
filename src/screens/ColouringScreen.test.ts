import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  fillCells,
  listColouredRegionLabels,
  openRoute,
  pressControl,
  pressControls,
  readNewestDrawing,
} from '../../test/app/actions';
import { listCellColours } from '../../test/app/canvasPixels';
import { flushUpdates, launchApp, restartApp, type TestApp } from '../../test/app/launchApp';
import { buildDrawing } from '../../test/builders';
import { pageColours } from '../theme/tokens';

let app: TestApp;

beforeEach(async () => {
  app = await launchApp([buildDrawing({ id: 'older', localDate: '2027-01-07' }), buildDrawing()]);
  await pressControl('Continue');
});

describe('filling', () => {
  it('uses the selected swatch', async () => {
    await pressControl('Colour 3, blue');

    await fillCells(4);

    expect(listCellColours(4)).toEqual(['#0000FF']);
  });

  it('applies every tap made between two renders', async () => {
    const regions = screen.getAllByLabelText(/^Cell /);

    act(() => regions.forEach((region) => void fireEvent(region, 'accessibilityTap')));
    await flushUpdates();

    expect((await readNewestDrawing(app.store)).progress.fillState.history).toHaveLength(25);
  });

  it('plays one haptic for two taps with the same colour', async () => {
    await fillCells(0, 0);

    expect(app.services.playedHaptics).toEqual(['lightImpact']);
  });

  it('erases a fill', async () => {
    await fillCells(0);

    await pressControl('Eraser');
    await fillCells(0);

    expect(listColouredRegionLabels()).toEqual([]);
  });

  it('announces an undo', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await fillCells(6);

    await pressControl('Undo');

    expect(announce).toHaveBeenLastCalledWith('Undone. Cell 6, not coloured');
  });
});

describe('the hint', () => {
  it('is shown on first use', () => {
    expect(screen.getByText(/^Tap a shape/)).toBeOnTheScreen();
  });

  it('is not shown in another drawing after the first fill', async () => {
    await fillCells(0);

    await pressControl('Back');
    await openRoute('/colouring/older');

    expect(screen.queryByText(/^Tap a shape/)).toBeNull();
  });
});

describe('numbered mode', () => {
  beforeEach(() => pressControl('Numbers'));

  it('tints the regions that wait for the selected number', () => {
    expect(listCellColours(8)).toContain(pageColours.numberHighlight);
  });

  it('keeps the number on a region filled with another colour', async () => {
    await pressControl('Colour 4, yellow');

    await fillCells(0);

    expect(listCellColours(0)).toContain(pageColours.outlineColour);
  });

  it('is remembered across a restart', async () => {
    await restartApp(app);
    await pressControl('Continue');

    expect(screen.getByLabelText('Numbers')).toBeChecked();
  });
});

describe('saving', () => {
  it('does not show "Saved" while a write is in progress', async () => {
    jest.spyOn(app.store, 'saveProgress').mockReturnValue(new Promise(jest.fn()));

    await fillCells(0);

    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('reports a real SQLITE_FULL', async () => {
    app.store.setDiskFull(true);

    await fillCells(0);

    expect(screen.getByText('Not enough space to save')).toBeOnTheScreen();
  });

  it('reports another failure without blaming the disk', async () => {
    jest.spyOn(app.store, 'saveProgress').mockRejectedValue(new Error('disk I/O error'));

    await fillCells(0);

    expect(screen.getByText("Couldn't save your latest changes")).toBeOnTheScreen();
  });

  it('keeps unsaved fills while another drawing is opened', async () => {
    app.store.setDiskFull(true);
    await fillCells(0, 1);

    await pressControl('Back');
    await openRoute('/colouring/older');
    await pressControls('Back', 'Continue');

    expect(listColouredRegionLabels()).toHaveLength(2);
  });

  it('writes unsaved fills on Retry from Home', async () => {
    app.store.setDiskFull(true);
    await fillCells(0, 1);
    await pressControl('Back');
    app.store.setDiskFull(false);

    await pressControl('Retry');

    expect((await readNewestDrawing(app.store)).progress.fillState.fills).toEqual({ 0: '#FF0000', 1: '#FF0000' });
  });

  it('stops offering Continue once Retry has saved a finished drawing', async () => {
    await app.store.deleteDrawing('older');
    app.store.setDiskFull(true);
    await pressControls('Done', 'Home');
    app.store.setDiskFull(false);

    await pressControl('Retry');

    expect(screen.queryByLabelText('Continue')).toBeNull();
  });

  it('keeps a recoloured drawing finished', async () => {
    await pressControls('Done', 'Gallery', /Finished$/, 'Reopen');

    await fillCells(0);

    expect((await readNewestDrawing(app.store)).progress.finishedAt).toEqual(expect.any(String));
  });
});

describe('a damaged drawing', () => {
  beforeEach(async () => {
    await pressControl('Back');
    app.store.damageDrawing('older');
  });

  it('shows an error state', async () => {
    await openRoute('/colouring/older');

    expect(screen.getByText("This piece won't open")).toBeOnTheScreen();
  });

  it('is not written to', async () => {
    const saveProgress = jest.spyOn(app.store, 'saveProgress');

    await openRoute('/colouring/older');
    await pressControl('Back');

    expect(saveProgress).not.toHaveBeenCalled();
  });
});
