import { getControl, tapButton, waitForText } from '../support/actions';

import type { Scenario } from './Scenario';

export const runJournalScenario: Scenario = async (page, visitState) => {
  await page.goto('/?journal=weeks');
  await waitForText(page, 'Still in progress');
  await visitState('home');
  await getControl(page, 'tab', 'Gallery').tap();
  await visitState('gallery');
  await page.getByRole('radio').nth(2).tap();
  await visitState('gallery-month');
  await getControl(page, 'tab', 'Profile').tap();
  await visitState('profile');

  await tapButton(page, 'Settings');
  await visitState('settings');
  await tapButton(page, 'Delete all data');
  await page.getByRole('textbox').fill('Delete');
  await visitState('settings-delete-dialog');
  await tapButton(page, 'Keep my journal');
  await tapButton(page, /^Default palette/);
  await visitState('settings-palette');

  await page.goto('/detail/sample-4');
  await waitForText(page, 'Note');
  await visitState('detail-long-note');
  await page.goto('/detail/sample-0');
  await waitForText(page, 'Note');
  await visitState('detail');
  await tapButton(page, 'Delete');
  await visitState('detail-delete-dialog');
};
