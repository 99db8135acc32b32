import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';

import { chooseImportFile, openExport, openImport } from '@dev/browser/transfer-steps';

import { expect, openPreview, pressButton, test } from './helpers/fixtures';

test.use({ timezoneId: 'Europe/Berlin' });

async function importFile(page, file) {
  await openPreview(page, { ledger: 'empty' });
  await openImport(page);
  await chooseImportFile(page, file);
  await pressButton(page, 'Confirm import');
  await expect(page.getByText('Import finished')).toBeVisible();
}

test('acceptance 7: the exported CSV quotes a location and ends lines with CRLF', async ({
  page,
}) => {
  const location = 'Jo\'s, "den"';
  const text = JSON.stringify({
    games: [{ id: 1, name: 'Azul' }],
    players: [{ id: 1, name: 'Éva' }],
    locations: [{ id: 1, name: location }],
    plays: [
      {
        gameRefId: 1,
        locationRefId: 1,
        playDate: '2024-07-09 20:15:00',
        playerScores: [{ playerRefId: 1, score: '12', winner: true }],
      },
    ],
  });
  await importFile(page, { name: 'play.bgsplay', text });
  await pressButton(page, 'Done');

  await openExport(page);
  await page.getByRole('radio', { name: /^CSV/ }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export 1 play'),
  ]);

  const csv = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toMatch(/^boxlid-plays-[\d-]+\.csv$/);
  expect(csv).toMatch(/,notes\r\n.*,"Jo's, ""den""",Éva,12,true,,\r\n$/);
  expect(parse(csv, { bom: true, columns: true })).toMatchObject([
    { location, played_at: '2024-07-09T20:15:00+02:00' },
  ]);
});

test('an import survives a relaunch, and the same file then has nothing new', async ({ page }) => {
  await importFile(page, 'bg-stats-export.json');

  await openPreview(page);
  await expect(page.getByText('Ann · 60').first()).toBeVisible();
  await openImport(page);
  await chooseImportFile(page, 'bg-stats-export.json');
  await expect(page.getByText('This file has nothing new to import.')).toBeVisible();
});

test('the preview of 3,000 games lists them without mounting every row', async ({ page }) => {
  const rows = Array.from({ length: 3000 }, (_, index) => `Title ${index},${index + 1},1`);
  await openPreview(page, { ledger: 'empty' });
  await openImport(page);
  await chooseImportFile(page, {
    name: 'collection.csv',
    text: ['objectname,objectid,own', ...rows].join('\n'),
  });

  await pressButton(page, /^3,000 games set to highest score wins/);

  await expect(page.getByText('Title 0', { exact: true })).toBeVisible();
  expect(await page.getByText(/^Title \d+$/).count()).toBeLessThan(100);
});
