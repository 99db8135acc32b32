import type { Page } from '@playwright/test';

import {
  choosePhoto,
  fillField,
  LONGEST_GAME_NAME,
  openEditor,
  searchTab,
} from '../browser/catalog-steps';
import { openTab, pressButton } from '../browser/preview-page';
import type { Scene } from '../browser/scene';

async function pressOnGamesTab(page: Page, buttonName: string | RegExp): Promise<void> {
  await openTab(page, 'Games');
  await pressButton(page, buttonName);
}

async function openGamePicker(page: Page): Promise<void> {
  await pressButton(page, 'Record a play');
  await pressButton(page, 'Find or add a game');
}

export const SCENES: Scene[] = [
  { name: 'games-list', runSteps: (page) => openTab(page, 'Games') },
  { name: 'games-grid', runSteps: (page) => pressOnGamesTab(page, 'Show as grid') },
  { name: 'games-sort', runSteps: (page) => pressOnGamesTab(page, /^Sort by/) },
  { name: 'games-no-matches', runSteps: (page) => searchTab(page, 'Games', 'Zendo') },
  { name: 'games-empty', query: { ledger: 'empty' }, runSteps: (page) => openTab(page, 'Games') },
  {
    name: 'games-long-name',
    async runSteps(page: Page): Promise<void> {
      await pressOnGamesTab(page, 'Add a game');
      await fillField(page, 'Name', LONGEST_GAME_NAME);
      await page.getByRole('radio', { name: 'Previously owned' }).click();
      await choosePhoto(page);
      await pressButton(page, 'Save');
      await page.getByRole('status').waitFor();
      await page.getByRole('status').waitFor({ state: 'hidden' });
      await fillField(page, 'Search games', 'mo');
    },
  },
  { name: 'games-picker', runSteps: openGamePicker },
  {
    name: 'games-picker-new-game',
    async runSteps(page: Page): Promise<void> {
      await openGamePicker(page);
      await fillField(page, 'Search games', 'Zendo');
      await pressButton(page, 'Add “Zendo”');
    },
  },
  { name: 'games-form-new', runSteps: (page) => pressOnGamesTab(page, 'Add a game') },
  {
    name: 'games-form-errors',
    async runSteps(page: Page): Promise<void> {
      await pressOnGamesTab(page, 'Add a game');
      await fillField(page, 'Min players', '5');
      await fillField(page, 'Typical minutes', '2000');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'games-form-camera-denied',
    query: { camera: 'denied' },
    async runSteps(page: Page): Promise<void> {
      await pressOnGamesTab(page, 'Add a game');
      await pressButton(page, 'Take photo');
    },
  },
  {
    name: 'games-form-photo',
    async runSteps(page: Page): Promise<void> {
      await openEditor(page, 'Games', 'Wingspan');
      await choosePhoto(page);
    },
  },
  {
    name: 'games-form-delete-refused',
    async runSteps(page: Page): Promise<void> {
      await openEditor(page, 'Games', 'Wingspan');
      await pressButton(page, 'Delete game');
    },
  },
];
