import type { Page } from '@playwright/test';

import { LONGEST_GAME_NAME } from '../browser/catalog-steps';
import { addGameAndPlayers, openPlay, pickGame, typeScores } from '../browser/play-steps';
import { pressButton } from '../browser/preview-page';
import type { Scene } from '../browser/scene';

async function startPlay(page: Page, gameName: string): Promise<void> {
  await pressButton(page, 'Record a play');
  await pickGame(page, gameName);
  await pressButton(page, 'Add Ann');
  await pressButton(page, 'Add Bo');
}

async function replayWithScores(page: Page, scores: string[]): Promise<void> {
  await pressButton(page, 'Play again');
  await typeScores(page, scores);
}

async function leaveRunningDraft(page: Page): Promise<void> {
  await pressButton(page, 'Play again');
  await pressButton(page, 'Start timer');
  await pressButton(page, /^Pause/);
  await pressButton(page, 'Close');
  await page.getByText('Unfinished play').waitFor();
}

async function showVoidedPlays(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'Show voided' }).click();
}

async function searchPlays(page: Page, searchText: string): Promise<void> {
  await pressButton(page, 'Search');
  await page.getByRole('textbox', { name: 'Search plays' }).fill(searchText);
}

/** The longest game name, 20 players with long nicknames, and very large scores. */
async function fillLargestPlay(page: Page): Promise<void> {
  const nicknames = Array.from(
    { length: 20 },
    (_, index) => `Player ${index + 1} with a nickname at the limit`,
  );
  await addGameAndPlayers(page, LONGEST_GAME_NAME, nicknames);
  for (const [index, nickname] of nicknames.entries()) {
    await page
      .getByRole('textbox', { name: `Score for ${nickname}` })
      .fill(String(250_000_000 - index ** 6));
  }
}

function pressButtons(...names: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) await pressButton(page, name);
  };
}

export const SCENES: Scene[] = [
  { name: 'plays-list', runSteps: pressButtons() },
  { name: 'plays-empty', query: { ledger: 'empty' }, runSteps: pressButtons() },
  { name: 'plays-voided', runSteps: showVoidedPlays },
  { name: 'plays-no-results', runSteps: (page) => searchPlays(page, '100%') },
  { name: 'plays-draft', runSteps: leaveRunningDraft },
  { name: 'play-form-new', runSteps: pressButtons('Record a play') },
  {
    name: 'play-form-errors',
    query: { ledger: 'empty' },
    runSteps: pressButtons('Record a play', 'Save'),
  },
  {
    name: 'play-form-scores',
    runSteps: (page) => replayWithScores(page, ['92', '85', '41+22+15']),
  },
  {
    name: 'play-form-tie',
    async runSteps(page: Page): Promise<void> {
      await replayWithScores(page, ['10', '10', '8']);
      await page.getByRole('checkbox', { name: 'Bo won' }).click();
      await pressButton(page, 'Save');
    },
  },
  { name: 'play-form-cooperative', runSteps: (page) => startPlay(page, 'Pandemic') },
  { name: 'play-form-scoring-sheet', runSteps: pressButtons('Play again', /Change scoring/) },
  {
    name: 'play-form-range-warning',
    async runSteps(page: Page): Promise<void> {
      await startPlay(page, 'Codenames');
      await pressButton(page, 'Remove Bo');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'play-form-draft-prompt',
    async runSteps(page: Page): Promise<void> {
      await leaveRunningDraft(page);
      await pressButton(page, 'Record a play');
    },
  },
  { name: 'play-form-largest', query: { ledger: 'empty' }, runSteps: fillLargestPlay },
  {
    name: 'play-detail-largest',
    query: { ledger: 'empty' },
    async runSteps(page: Page): Promise<void> {
      await fillLargestPlay(page);
      await pressButtons('Save', 'Save anyway')(page);
      await page.getByText('Original entry').waitFor();
    },
  },
  { name: 'play-detail', runSteps: pressButtons(/^Latest play/) },
  {
    name: 'play-detail-cooperative',
    async runSteps(page: Page): Promise<void> {
      await searchPlays(page, 'Pandemic');
      await openPlay(page, /^Pandemic/);
    },
  },
  {
    name: 'play-detail-voided',
    async runSteps(page: Page): Promise<void> {
      await showVoidedPlays(page);
      await openPlay(page, /^Catan Voided/);
    },
  },
  { name: 'play-void-dialog', runSteps: pressButtons(/^Latest play/, 'Void', 'Void play') },
  { name: 'play-revision', runSteps: pressButtons(/^Latest play/, /^Recorded/) },
  { name: 'play-correction', runSteps: pressButtons(/^Latest play/, 'Correct', 'Save') },
];
