import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { decodeImageBytes } from '../src/services/decodeImageBytes';
import { pageColours } from '../src/theme/tokens';

import {
  completeCheckIn,
  fillCells,
  listColouredRegionLabels,
  listRegionLabels,
  pressControl,
  pressControls,
} from './app/actions';
import { listCellColours } from './app/canvasPixels';
import { launchApp, restartApp } from './app/launchApp';
import { drawHighContrastPhoto } from './app/testPhotos';
import { buildDrawing } from './builders';
import { listColours } from './pixels';

it('1. shows an empty gallery and profile on a fresh install', async () => {
  await launchApp();

  await pressControl('Gallery');
  expect(screen.getByText('Your pieces will appear here')).toBeOnTheScreen();

  await pressControl('Profile');
  expect(screen.getByLabelText('Current streak, 0 days')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/checked in/)).toEqual([]);
});

it('2. turns a check-in into an in-progress drawing of 25 to 120 regions', async () => {
  await launchApp();

  await completeCheckIn();
  expect(listRegionLabels().length).toBeGreaterThanOrEqual(25);
  expect(listRegionLabels().length).toBeLessThanOrEqual(120);

  await pressControls('Back', 'Gallery');
  expect(screen.getAllByText('In progress')).toHaveLength(1);
});

it('3. shows the same layout each time a drawing is reopened', async () => {
  const listRegionPositions = () =>
    screen.getAllByLabelText(/, number \d$/).map((region): unknown => region.props.style);
  const app = await launchApp();
  await completeCheckIn();
  const originalPositions = listRegionPositions();

  await pressControls('Back', 'Continue');
  expect(listRegionPositions()).toEqual(originalPositions);

  await restartApp(app);
  await pressControl('Continue');
  expect(listRegionPositions()).toEqual(originalPositions);
});

it('4. has two fills after three fills, two undos and one redo', async () => {
  await launchApp([buildDrawing()]);
  await pressControl('Continue');

  await fillCells(0, 1, 2);
  await pressControls('Undo', 'Undo', 'Redo');

  expect(listColouredRegionLabels()).toEqual(['Cell 0, red, number 1', 'Cell 1, red, number 2']);
});

it('5. keeps the fills and the redo history across a restart', async () => {
  const app = await launchApp([buildDrawing()]);
  await pressControl('Continue');
  await fillCells(0, 1, 2);
  await pressControls('Undo', 'Undo', 'Redo');

  await restartApp(app);
  await pressControl('Continue');

  expect(listColouredRegionLabels()).toEqual(['Cell 0, red, number 1', 'Cell 1, red, number 2']);
  expect(screen.getByLabelText('Redo')).toBeEnabled();
});

it('6. shows the number of a region until it has the matching colour', async () => {
  await launchApp([buildDrawing()]);

  await pressControls('Continue', 'Numbers');
  expect(screen.getByLabelText('Colour 1, red')).toHaveTextContent('1');
  expect(listCellColours(0)).toContain(pageColours.number);

  await fillCells(0);
  expect(listCellColours(0)).toEqual(['#FF0000']);
});

it('7. finishes a drawing with its sentence', async () => {
  await launchApp([buildDrawing()]);

  await pressControls('Continue', 'Done');
  expect(screen.getByText('A little rest is a fine thing to ask for.')).toBeOnTheScreen();

  await pressControl('Gallery');
  expect(screen.getByText('Finished')).toBeOnTheScreen();
});

it('8. exports no text when "Include sentence" is off', async () => {
  const { services } = await launchApp([buildDrawing({ progress: { numberedMode: true } })]);

  await pressControls('Continue', 'Done', 'Share', 'Include sentence', 'Share');

  const image = decodeImageBytes(services.sharedImages[0]);
  const lowerMargin = { x: 0, y: 1975, width: 2048, height: 73 };
  const centreCell = { x: 860, y: 860, width: 328, height: 328 };
  expect([image.width(), image.height()]).toEqual([2048, 2048]);
  expect(listColours(image, lowerMargin)).toEqual(['#FFFDF9']);
  expect(listColours(image, centreCell)).toEqual(['#FFFDF9']);
});

it('9. empties the gallery and the streak when the only piece is deleted', async () => {
  await launchApp([buildDrawing()]);
  await pressControl('Profile');

  await pressControls('Gallery', /^Rest, /, 'Delete', 'Let it go');
  expect(screen.getByText('Your pieces will appear here')).toBeOnTheScreen();

  await pressControl('Profile');
  expect(screen.getByLabelText('Current streak, 0 days')).toBeOnTheScreen();
});

it('10. shows a streak of 3 for check-ins on each of the past three days', async () => {
  await launchApp(
    ['2027-01-05', '2027-01-06', '2027-01-07'].map((localDate) => buildDrawing({ id: localDate, localDate })),
  );

  await pressControl('Profile');

  expect(screen.getByLabelText('Current streak, 3 days')).toBeOnTheScreen();
});

it('11. explains how to allow photo access when it is denied', async () => {
  const { services } = await launchApp();
  services.photoLibrary.isPermissionGranted = false;

  await pressControls('Gallery', 'From a photo');

  expect(screen.getByText(/open Settings and allow Tinge to access Photos/)).toBeOnTheScreen();
});

it('12. converts a photo offline without changing the streak', async () => {
  const { services } = await launchApp();
  services.photoLibrary.chosenPhoto = drawHighContrastPhoto();
  onlineManager.setOnline(false);

  await pressControls('Gallery', 'From a photo', 'Convert');
  expect(screen.getByTestId('colouring-canvas')).toBeOnTheScreen();

  await pressControls('Back', 'Profile');
  expect(screen.getByLabelText('Current streak, 0 days')).toBeOnTheScreen();
});
