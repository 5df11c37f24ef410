import { fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  fillCells,
  pressControl,
  pressControls,
  pressSystemBack,
  readNewestDrawing,
} from '../../../test/app/actions';
import { flushUpdates, launchApp, type TestApp } from '../../../test/app/launchApp';
import { buildDrawing, TEST_COLOURS } from '../../../test/builders';

let app: TestApp;

async function savePalette(name: string) {
  await pressControls('Custom', 'Save as a palette');
  enterText('Palette name', name);
  await pressControl('Save');
}

async function listPaletteNames() {
  return (await app.store.listPalettes()).map((palette) => palette.name);
}

beforeEach(async () => {
  app = await launchApp([buildDrawing()]);
  await pressControl('Continue');
  await fillCells(0);
  await pressControl('Palette');
});

it('replaces the selected swatch with the picked colour', async () => {
  await pressControls('Custom', 'Colour 2, green');

  fireEvent(screen.getByLabelText('Hue'), 'completeJS', { hex: '#12abef' });
  await flushUpdates();

  const { progress } = await readNewestDrawing(app.store);
  expect(progress.customPalette?.colours).toEqual(['#FF0000', '#12ABEF', ...TEST_COLOURS.slice(2)]);
});

it('leaves the fills unchanged when the palette changes', async () => {
  await pressControl('Sea glass');

  expect((await readNewestDrawing(app.store)).progress.fillState.fills).toEqual({ 0: '#FF0000' });
});

it('returns to the suggested colours', async () => {
  await pressControls('Sea glass', 'Suggested');

  expect(screen.getByLabelText('Colour 1, red')).toBeOnTheScreen();
});

it('keeps the custom colours while the suggested palette is active', async () => {
  await pressControls('Sea glass', 'Suggested', 'Custom');

  expect(screen.getByLabelText('Sea glass')).toBeChecked();
});

it('saves a palette under a name of at most 30 characters', async () => {
  await savePalette('x'.repeat(31));

  expect(await listPaletteNames()).toEqual(['x'.repeat(30)]);
});

it('refuses a blank name', async () => {
  await savePalette('   ');

  expect(await listPaletteNames()).toEqual([]);
});

it('renames a saved palette', async () => {
  await savePalette('Dawn');

  await pressControl('Rename or delete Dawn');
  enterText('Palette name', 'Dusk');
  await pressControl('Save');

  expect(await listPaletteNames()).toEqual(['Dusk']);
});

it('deletes a saved palette', async () => {
  await savePalette('Dawn');

  await pressControls('Rename or delete Dawn', 'Delete palette', 'Yes, delete it');

  expect(await listPaletteNames()).toEqual([]);
});

it('keeps the screen open on the system Back action', async () => {
  await pressSystemBack();

  expect(screen.getByTestId('colouring-canvas', { includeHiddenElements: true })).toBeOnTheScreen();
});
