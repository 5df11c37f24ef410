import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { completeCheckIn, pressControl, pressControls, pressSystemBack } from '../../test/app/actions';
import { launchApp } from '../../test/app/launchApp';
import { buildCheckIn, buildDrawing } from '../../test/builders';
import { listDrawingIds } from '../../test/storage/storeHelpers';

const TWO_MONTHS = [buildDrawing({ id: 'december', localDate: '2026-12-24' }), buildDrawing({ id: 'january' })];

function listTileLabels(): unknown[] {
  return screen.getAllByLabelText(/^Rest, /).map((tile): unknown => tile.props.accessibilityLabel);
}

describe('the grid', () => {
  it('lists the newest piece first', async () => {
    await launchApp(TWO_MONTHS);

    await pressControl('Gallery');

    expect(listTileLabels()).toEqual([
      'Rest, Friday 8 January, In progress',
      'Rest, Thursday 24 December 2026, In progress',
    ]);
  });

  it('filters by month', async () => {
    await launchApp(TWO_MONTHS);

    await pressControls('Gallery', 'December 2026');

    expect(listTileLabels()).toEqual(['Rest, Thursday 24 December 2026, In progress']);
  });

  it('returns to all months when the last piece of the selected month is deleted', async () => {
    await launchApp(TWO_MONTHS);

    await pressControls('Gallery', 'December 2026', /^Rest, /, 'Delete', 'Let it go');

    expect(listTileLabels()).toEqual(['Rest, Friday 8 January, In progress']);
  });

  it('reads thumbnails only for tiles near the screen', async () => {
    const { store } = await launchApp(range(100).map((index) => buildDrawing({ id: `drawing-${index}` })));
    const readThumbnail = jest.spyOn(store, 'readThumbnail');

    await pressControl('Gallery');

    expect(readThumbnail.mock.calls.length).toBeGreaterThan(0);
    expect(readThumbnail.mock.calls.length).toBeLessThanOrEqual(16);
  });

  it('deletes a damaged piece', async () => {
    const { store } = await launchApp(TWO_MONTHS);
    store.damageDrawing('december');

    await pressControls('Gallery', /Damaged$/, 'Delete this piece', 'Let it go');

    expect(await listDrawingIds(store)).toEqual(['january']);
  });
});

describe('a piece', () => {
  it('shows its note as typed', async () => {
    const note = `<i>"l'été"</i> مرحبا 🌙`;
    await launchApp([buildDrawing({ checkIn: buildCheckIn({ note }) })]);

    await pressControls('Gallery', /^Rest, /);

    expect(screen.getByText(note)).toBeOnTheScreen();
  });

  it('is kept when the deletion is cancelled', async () => {
    const { store } = await launchApp([buildDrawing()]);

    await pressControls('Gallery', /^Rest, /, 'Delete', 'Keep it');

    expect(await listDrawingIds(store)).toEqual(['drawing-1']);
  });

  it('returns from Finished to Home rather than to its check-in', async () => {
    await launchApp();
    await completeCheckIn();
    await pressControl('Done');

    await pressSystemBack();

    expect(screen.getByText('Good evening.')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('offers no sentence for a photo piece', async () => {
    await launchApp([buildDrawing({ source: 'photo' })]);

    await pressControls('Gallery', /^From a photo, /, 'Share');

    expect(screen.getByText('Share this piece')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Include sentence')).toBeNull();
  });

  it('reports a failure', async () => {
    const { services } = await launchApp([buildDrawing()]);
    jest.spyOn(services, 'shareImage').mockRejectedValue(new Error('Injected failure'));

    await pressControls('Gallery', /^Rest, /, 'Share', 'Share');

    expect(screen.getByText("Couldn't share this piece. Please try again.")).toBeOnTheScreen();
  });

  it('removes the exported image when a piece is deleted', async () => {
    const { services } = await launchApp([buildDrawing()]);
    await services.cacheFiles.writeFile('exports/shared.png', 'PNG');

    await pressControls('Gallery', /^Rest, /, 'Delete', 'Let it go');

    expect(services.cacheFiles.listAllFiles()).toEqual([]);
  });
});
