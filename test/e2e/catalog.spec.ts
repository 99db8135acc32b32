import { choosePhoto, fillField, openEditor } from '@dev/browser/catalog-steps';

import { expect, openPreview, openTab, pressButton, test } from './helpers/fixtures';

test('acceptance 1: an added game is listed, and the empty Plays tab offers recording', async ({
  page,
}) => {
  await openPreview(page, { ledger: 'empty' });
  await openTab(page, 'Games');
  await pressButton(page, 'Add your first game');
  await fillField(page, 'Name', 'Azul');
  await fillField(page, 'Min players', '2');
  await fillField(page, 'Max players', '4');
  await fillField(page, 'Typical minutes', '60');
  await pressButton(page, 'Save');

  const gameRows = page.getByRole('button', { name: /players, \d+ minutes/ });
  await expect(gameRows).toHaveAccessibleName(/^Azul, 2–4 players, 60 minutes/);
  await openTab(page, 'Plays');
  await expect(page.getByRole('heading', { name: 'No plays yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Record a play' })).toBeVisible();
});

test('acceptance 12: deleting a game with plays is refused, and Archive is offered', async ({
  page,
}) => {
  await openPreview(page, { ledger: 'sample' });
  await openEditor(page, 'Games', 'Wingspan');
  await pressButton(page, 'Delete game');
  await expect(page.getByText('Wingspan can’t be deleted')).toBeVisible();
  await pressButton(page, 'Archive');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Wingspan,.*Archived/ })).toBeVisible();
});

test('a saved photo is displayed after a relaunch', async ({ page }) => {
  await openPreview(page, { ledger: 'empty' });
  await openTab(page, 'Games');
  await pressButton(page, 'Add your first game');
  await fillField(page, 'Name', 'Azul');
  await choosePhoto(page);
  await pressButton(page, 'Save');
  await page.getByText('Azul added').waitFor();

  await openPreview(page);
  await openTab(page, 'Games');
  const photo = page.getByRole('button', { name: /^Azul,/ }).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 1024);
});
