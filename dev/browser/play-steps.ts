import type { Page } from '@playwright/test';

import { pressButton } from './preview-page';

const KEY_NAMES: Record<string, string> = { '-': 'Minus', '+': 'Plus', '.': 'Decimal point' };

/** Types `text` on the score keypad. */
export async function typeScore(page: Page, text: string): Promise<void> {
  for (const character of text) await pressButton(page, KEY_NAMES[character] ?? character);
}

/** Types one score per player, starting with the one that the keypad is editing. */
export async function typeScores(page: Page, scores: string[]): Promise<void> {
  for (const [index, score] of scores.entries()) {
    if (index > 0) await pressButton(page, 'Next');
    await typeScore(page, score);
  }
}

/** Opens the first row of the Plays list whose name matches. */
export function openPlay(page: Page, rowName: RegExp): Promise<void> {
  return page.getByRole('button', { name: rowName }).first().click();
}

export async function pickGame(page: Page, gameName: string): Promise<void> {
  await pressButton(page, 'Find or add a game');
  await page.getByRole('textbox', { name: 'Search games' }).fill(gameName);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: `${gameName},` })
    .first()
    .click();
}

/** On an empty ledger, opens the form and adds a game and players without leaving it. */
export async function addGameAndPlayers(
  page: Page,
  gameName: string,
  nicknames: string[],
): Promise<void> {
  await pressButton(page, 'Record a play');
  await pressButton(page, 'Find or add a game');
  await page.getByRole('textbox', { name: 'Search games' }).fill(gameName);
  await pressButton(page, /^Add “/);
  await pressButton(page, 'Add game');
  await pressButton(page, 'Add players');
  for (const nickname of nicknames) {
    await page.getByRole('textbox', { name: 'Search or add a player' }).fill(nickname);
    await pressButton(page, /^Add “/);
    await page.getByRole('button', { name: `Remove ${nickname}`, includeHidden: true }).waitFor();
  }
  await pressButton(page, 'Done');
}
