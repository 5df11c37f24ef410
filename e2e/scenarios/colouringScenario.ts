import { getCanvas, getControl, getSwatch, setFaults, startDrawing, tapButton, waitForText } from '../support/actions';

import type { Scenario } from './Scenario';

export const runColouringScenario: Scenario = async (page, visitState) => {
  await page.goto('/?journal=weeks');
  await startDrawing(page);
  await visitState('colouring-new');
  await page.goto('/colouring/sample-1');
  await getSwatch(page, 3).tap();
  await visitState('colouring');
  await getControl(page, 'switch', 'Numbers').tap();
  await visitState('colouring-numbers');
  await tapButton(page, 'Zoom');
  await visitState('colouring-zoomed');
  await tapButton(page, 'Fit');
  await getControl(page, 'switch', 'Numbers').tap();

  await tapButton(page, 'Palette');
  await visitState('palette-suggested');
  await getControl(page, 'radio', 'Custom').tap();
  await tapButton(page, 'Save as a palette');
  await page.getByRole('textbox').fill('Rainy afternoon by the harbour');
  await visitState('palette-name-dialog');
  await tapButton(page, 'Save');
  await visitState('palette-custom');
  await tapButton(page, /^Rename or delete/);
  await tapButton(page, 'Delete palette');
  await visitState('palette-edit-dialog');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Close');

  await setFaults(page, ['disk-full']);
  await getControl(page, 'switch', 'Eraser').tap();
  await tapButton(page, 'Undo');
  await waitForText(page, 'Not enough space to save');
  await visitState('colouring-disk-full');
  await tapButton(page, 'Back');
  await visitState('home-unsaved');

  await page.goto('/colouring/sample-0');
  await getCanvas(page).waitFor();
  await tapButton(page, 'Done');
  await waitForText(page, 'You made this.');
  await visitState('finished');
  await tapButton(page, 'Share');
  await visitState('share');
  await setFaults(page, ['write-error']);
  await getControl(page, 'switch', 'Include sentence').tap();
  await tapButton(page, 'Share');
  await page.getByRole('alert').waitFor();
  await visitState('share-error');
};
