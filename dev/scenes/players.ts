import type { Page } from '@playwright/test';

import { fillField, openEditor, searchTab } from '../browser/catalog-steps';
import { openTab, pressButton } from '../browser/preview-page';
import type { Scene } from '../browser/scene';

export const SCENES: Scene[] = [
  { name: 'players-list', runSteps: (page) => openTab(page, 'Players') },
  { name: 'players-no-matches', runSteps: (page) => searchTab(page, 'Players', 'Quinn') },
  {
    name: 'players-empty',
    query: { ledger: 'empty' },
    runSteps: (page) => openTab(page, 'Players'),
  },
  {
    name: 'players-form-duplicate',
    async runSteps(page: Page): Promise<void> {
      await openTab(page, 'Players');
      await pressButton(page, 'Add a player');
      await fillField(page, 'Nickname', 'ann');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'players-picker',
    async runSteps(page: Page): Promise<void> {
      await pressButton(page, 'Play again');
      await pressButton(page, 'All players');
      await fillField(page, 'Search or add a player', 'o');
    },
  },
  { name: 'players-form-edit', runSteps: (page) => openEditor(page, 'Players', 'Ann') },
];
