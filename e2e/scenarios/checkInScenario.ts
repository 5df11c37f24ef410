import { getControl, setFaults, tapButton, waitForText } from '../support/actions';

import type { Scenario } from './Scenario';

export const runCheckInScenario: Scenario = async (page, visitState) => {
  await page.goto('/');
  await getControl(page, 'button', 'Check in').waitFor();
  await visitState('home-first-launch');
  await getControl(page, 'tab', 'Gallery').tap();
  await visitState('gallery-empty');
  await getControl(page, 'tab', 'Profile').tap();
  await visitState('profile-empty');
  await getControl(page, 'tab', 'Home').tap();

  await tapButton(page, 'Check in');
  await visitState('check-in-start');
  await getControl(page, 'checkbox', 'Hopeful').tap();
  await getControl(page, 'checkbox', 'Worried').tap();
  await visitState('check-in-feeling');
  await getControl(page, 'checkbox', 'Content').tap();
  await getControl(page, 'checkbox', 'Low').tap();
  await page.getByRole('textbox').fill('Big meeting tomorrow and I keep rehearsing it. Tea helped a bit. 🍵');
  await visitState('check-in-feeling-limit');
  await tapButton(page, 'Close');
  await visitState('check-in-leave-dialog');
  await tapButton(page, 'Keep going');

  await tapButton(page, 'Next');
  await getControl(page, 'checkbox', 'Head').tap();
  await getControl(page, 'checkbox', 'Chest').tap();
  await visitState('check-in-body');
  await tapButton(page, 'Next');
  await getControl(page, 'radio', 'Rest').tap();
  await visitState('check-in-need');

  await setFaults(page, ['write-error']);
  await tapButton(page, 'Make my picture');
  await waitForText(page, "Couldn't draw this one — try again");
  await visitState('generating-error');
  await setFaults(page, ['disk-full']);
  await tapButton(page, 'Retry');
  await waitForText(page, 'Not enough space to save');
  await visitState('generating-disk-full');
  await tapButton(page, 'Close');
  await visitState('home-pending-check-in');
  await tapButton(page, 'Discard');
  await visitState('home-discard-dialog');
  await tapButton(page, 'Keep it');
  await setFaults(page, ['write-hang']);
  await tapButton(page, 'Finish it');
  await visitState('generating');
};
