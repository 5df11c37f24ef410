import type { FileChooser, Locator, Page } from '@playwright/test';

import type { FaultName } from '../../dev/faults';

type Role = Parameters<Page['getByRole']>[0];

/** The last match is the topmost one when a dialog or sheet is open. */
export function getControl(page: Page, role: Role, name: string | RegExp): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await getControl(page, 'button', name).tap();
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text, { exact: true }).filter({ visible: true }).last().waitFor();
}

export async function setFaults(page: Page, faultNames: FaultName[]): Promise<void> {
  await page.evaluate((names) => {
    tingeFaults.clear();
    names.forEach((name) => tingeFaults.add(name));
  }, faultNames);
}

/** Answers Tired, Head and Rest, and stops before "Make my picture". */
export async function answerCheckIn(page: Page): Promise<void> {
  await tapButton(page, 'Check in');
  await getControl(page, 'checkbox', 'Tired').tap();
  await tapButton(page, 'Next');
  await getControl(page, 'checkbox', 'Head').tap();
  await tapButton(page, 'Next');
  await getControl(page, 'radio', 'Rest').tap();
}

export async function startDrawing(page: Page): Promise<void> {
  await answerCheckIn(page);
  await tapButton(page, 'Make my picture');
  await getCanvas(page).waitFor();
}

export async function pickPhoto(page: Page, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, 'From a photo')]);
  await fileChooser.setFiles(file);
}

export function getCanvas(page: Page): Locator {
  return page.getByTestId('colouring-canvas');
}

export function getRegions(page: Page): Locator {
  return getCanvas(page).getByRole('button');
}

export function getColouredRegions(page: Page): Locator {
  return getCanvas(page).getByRole('button', { name: /^(?!.*not coloured)/ });
}

export function getSwatch(page: Page, swatchNumber: number): Locator {
  return getControl(page, 'radio', new RegExp(`^Colour ${swatchNumber},`));
}
