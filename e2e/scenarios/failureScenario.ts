import { waitForText } from '../support/actions';

import type { Scenario } from './Scenario';

const URLS_BY_STATE = {
  'home-loading': '/?fault=read-hang',
  'home-error': '/?fault=read-error',
  crash: '/?fault=crash',
  'startup-error': '/?fault=open-error',
  'gallery-loading': '/gallery?fault=read-hang',
  'gallery-error': '/gallery?fault=read-error',
  'gallery-damaged': '/gallery?fault=damaged-files',
  'profile-loading': '/profile?fault=read-hang',
  'profile-error': '/profile?fault=read-error',
  'settings-error': '/settings?fault=read-error',
  'drawing-loading': '/colouring/sample-0?fault=read-hang',
  'drawing-damaged': '/detail/sample-0?fault=damaged-files',
  'drawing-not-found': '/detail/unknown',
  'page-not-found': '/unknown',
};

export const runFailureScenario: Scenario = async (page, visitState) => {
  await page.goto('/?journal=weeks');
  await waitForText(page, 'Still in progress');

  for (const [stateName, url] of Object.entries(URLS_BY_STATE)) {
    await page.goto(url);
    await page.getByRole('heading').or(page.getByRole('progressbar')).first().waitFor();
    await visitState(stateName);
  }
};
