import { screen } from '@testing-library/react-native';

import { pressControl, pressControls } from '../../test/app/actions';
import { launchApp } from '../../test/app/launchApp';
import { buildDrawing } from '../../test/builders';

it('invites a first check-in on a fresh install', async () => {
  await launchApp();

  expect(screen.getByText(/^Name a feeling/)).toBeOnTheScreen();
});

it("shows the feeling of each of this week's check-in days", async () => {
  await launchApp([buildDrawing({ localDate: '2027-01-06' })]);

  expect(screen.getByLabelText('Wednesday 6 January, Tired')).toBeOnTheScreen();
});

it('stops offering Continue once the drawing is finished', async () => {
  await launchApp([buildDrawing()]);

  await pressControls('Continue', 'Done', 'Home');

  expect(screen.queryByLabelText('Continue')).toBeNull();
});

it('opens a recent piece', async () => {
  await launchApp([buildDrawing({ progress: { finishedAt: '2027-01-08T13:00:00.000Z' } })]);

  await pressControl('Rest, Friday 8 January');

  expect(screen.getByLabelText('Reopen')).toBeOnTheScreen();
});
