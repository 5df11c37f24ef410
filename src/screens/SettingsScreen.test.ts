import { screen } from '@testing-library/react-native';

import {
  completeCheckIn,
  enterText,
  fillCells,
  pressControl,
  pressControls,
  readNewestDrawing,
} from '../../test/app/actions';
import { launchApp, type TestApp } from '../../test/app/launchApp';
import { drawHighContrastPhoto } from '../../test/app/testPhotos';
import { buildCheckIn, buildDrawing } from '../../test/builders';
import { getActivePalette } from '../logic/drawing/palettes';

const NOTE = 'A private note';

let app: TestApp;

beforeEach(async () => {
  app = await launchApp([buildDrawing({ localDate: '2027-01-07', checkIn: buildCheckIn({ note: NOTE }) })]);
});

describe('defaults', () => {
  it('stores the chosen default palette', async () => {
    await pressControls('Profile', 'Settings', 'Default palette, Suggested', 'Sea glass');

    expect((await app.store.getSettings()).defaultPaletteId).toBe('built-in-sea-glass');
  });

  it('starts a check-in drawing on the default palette', async () => {
    await app.store.updateSettings({ defaultPaletteId: 'built-in-sea-glass' });

    await completeCheckIn();

    expect(getActivePalette(await readNewestDrawing(app.store)).colours[0]).toBe('#CDEBE6');
  });

  it('starts a photo drawing on its own palette', async () => {
    await app.store.updateSettings({ defaultPaletteId: 'built-in-sea-glass' });
    app.services.photoLibrary.chosenPhoto = drawHighContrastPhoto();

    await pressControls('Gallery', 'From a photo', 'Convert');

    expect(await readNewestDrawing(app.store)).toMatchObject({ source: 'photo', progress: { customPalette: null } });
  });

  it('starts a new drawing with numbers on', async () => {
    await pressControls('Profile', 'Settings', 'Start with numbers on', 'Back', 'Home');

    await completeCheckIn();

    expect(screen.getByLabelText('Numbers')).toBeChecked();
  });
});

describe('deleting all data', () => {
  async function deleteAllData() {
    await pressControls('Profile', 'Settings', 'Delete all data');
    enterText(/to confirm$/, ' DELETE ');
    await pressControl('Delete everything');
  }

  it('is disabled until the word is typed', async () => {
    await pressControls('Profile', 'Settings', 'Delete all data');

    expect(screen.getByLabelText('Delete everything')).toBeDisabled();
  });

  it('returns to the first-launch Home', async () => {
    await deleteAllData();

    expect(screen.getByText(/^Name a feeling/)).toBeOnTheScreen();
  });

  it('removes the note from the bytes of the database', async () => {
    await deleteAllData();

    expect(app.store.database.readFileBytes().includes(NOTE)).toBe(false);
  });

  it('removes exported images', async () => {
    await app.services.cacheFiles.writeFile('exports/shared.png', 'PNG');

    await deleteAllData();

    expect(app.services.cacheFiles.listAllFiles()).toEqual([]);
  });

  it('clears the flags', async () => {
    await app.services.flags.setFlag('hasSeenColouringHint', 'true');

    await deleteAllData();

    expect(await app.services.flags.getFlag('hasSeenColouringHint')).toBeNull();
  });

  it('discards unsaved progress', async () => {
    app.store.setDiskFull(true);
    await pressControl('Continue');
    await fillCells(0);
    await pressControl('Back');

    await deleteAllData();

    expect(screen.queryByText('Not enough space to save')).toBeNull();
  });
});
