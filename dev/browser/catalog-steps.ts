import path from 'node:path';

import type { Page } from '@playwright/test';

import { openTab, pressButton } from './preview-page';

const PHOTO_PATH = path.resolve(__dirname, '../../assets/icon.png');

export const LONGEST_GAME_NAME =
  'A Most Extraordinarily Long Campaign Across the Seven Kingdoms: Collector’s Edition With All Extras!';

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function searchTab(
  page: Page,
  tabName: 'Games' | 'Players',
  search: string,
): Promise<void> {
  await openTab(page, tabName);
  await fillField(page, `Search ${tabName.toLowerCase()}`, search);
}

/** Opens the edit screen of the game or player called `name`, through its detail screen. */
export async function openEditor(
  page: Page,
  tabName: 'Games' | 'Players',
  name: string,
): Promise<void> {
  await searchTab(page, tabName, name);
  await pressButton(page, new RegExp(`^${name},`));
  await pressButton(page, /^Edit/);
}

export async function choosePhoto(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose photo');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
}
