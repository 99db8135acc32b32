import {
  createBackup,
  downloadBackup,
  getCheckpointName,
  openBackups,
  pickBackupFile,
  relaunchWithRestoreFlag,
} from '@dev/browser/backup-steps';
import { typeScores } from '@dev/browser/play-steps';
import { createBackupText } from '@dev/sample-ledger/create-backup-text';
import { generateLedger } from '@dev/sample-ledger/generate-ledger';

import { expect, openPreview, openTab, pressButton, test } from './helpers/fixtures';

function createBackupOfPlays(playCount) {
  const size = { playCount, gameCount: 3, playerCount: 6 };
  return createBackupText(generateLedger({ ...size, seed: playCount, now: new Date() }));
}

async function replaceLedger(page, playCount) {
  await pickBackupFile(page, await createBackupOfPlays(playCount));
  await page.getByRole('radio', { name: /^Replace/ }).click();
  await pressButton(page, 'Confirm replace');
  await expect(page.getByText(`Your ledger now has ${playCount} plays.`)).toBeVisible();
}

async function replaceThreePlaysWithFive(page) {
  await openPreview(page, { ledger: 'empty' });
  await openBackups(page);
  await replaceLedger(page, 3);
  await pressButton(page, 'Close');
  await replaceLedger(page, 5);
}

test('acceptance 8: a backup with one edited byte is damaged, and Restore is disabled', async ({
  page,
}) => {
  await openPreview(page, { ledger: 'sample' });
  await openBackups(page);
  await createBackup(page);
  await pickBackupFile(page, (await downloadBackup(page)).replace('Wingspan', 'Wingspam'));
  await expect(page.getByText('Backup is damaged or not from this app.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Restore', exact: true })).toBeDisabled();
});

test('acceptance 9: a replace gives 5 plays, and its undo gives 3 again', async ({ page }) => {
  await replaceThreePlaysWithFive(page);
  await pressButton(page, 'Undo (roll back)');
  await expect(page.getByText('Your ledger now has 3 plays.')).toBeVisible();

  await openPreview(page);
  await openBackups(page);
  await createBackup(page);
  expect(JSON.parse(await downloadBackup(page)).counts.plays).toBe(3);
});

test('acceptance 10: a game, a player, a play and a backup are added offline', async ({
  page,
  context,
}) => {
  await openPreview(page, { ledger: 'empty' });
  await context.setOffline(true);

  await pressButton(page, 'Record a play');
  await pressButton(page, 'Find or add a game');
  await page.getByRole('textbox', { name: 'Search games' }).fill('Onirim');
  await pressButton(page, 'Add “Onirim”');
  await pressButton(page, 'Add game');
  await pressButton(page, 'Add players');
  for (const nickname of ['Éva', 'Kit']) {
    await page.getByRole('textbox', { name: 'Search or add a player' }).fill(nickname);
    await pressButton(page, `Add “${nickname}”`);
    await expect(page.getByRole('checkbox', { name: nickname })).toBeChecked();
  }
  await pressButton(page, 'Done');
  await page.getByRole('textbox', { name: 'Score for Éva' }).click();
  await typeScores(page, ['7', '5']);
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await openBackups(page);
  await createBackup(page);

  await expect(page.getByText('1 play · 1 game · 2 players')).toBeVisible();
});

test('after an interrupted restore, the launch offers its checkpoint', async ({ page }) => {
  await openPreview(page, { ledger: 'sample' });
  await openBackups(page);
  await replaceLedger(page, 5);
  await pressButton(page, 'Done');
  await relaunchWithRestoreFlag(page, await getCheckpointName(page));
  await expect(page.getByText(/It had already completed/)).toBeVisible();

  await pressButton(page, 'Go back to the checkpoint');

  await openTab(page, 'More');
  await expect(page.getByRole('group', { name: 'Games: 48' })).toBeVisible();
});
