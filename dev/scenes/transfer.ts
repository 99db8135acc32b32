import type { Page } from '@playwright/test';

import { pressButton } from '../browser/preview-page';
import type { Scene } from '../browser/scene';
import { chooseImportFile, openExport, openImport } from '../browser/transfer-steps';
import { createBggCollection } from '../sample-imports/create-bgg-collection';
import { generateLedger, LARGE_LEDGER_SIZE } from '../sample-ledger/generate-ledger';

async function previewFixture(page: Page, fixtureName: string): Promise<void> {
  await openImport(page);
  await chooseImportFile(page, fixtureName);
  await page.getByRole('button', { name: 'Confirm import' }).waitFor();
}

export const SCENES: Scene[] = [
  { name: 'export-text', runSteps: openExport },
  {
    name: 'export-csv',
    async runSteps(page: Page): Promise<void> {
      await openExport(page);
      await page.getByRole('radio', { name: /^CSV/ }).click();
    },
  },
  { name: 'export-empty', query: { ledger: 'empty' }, runSteps: openExport },
  {
    name: 'export-failed',
    query: { storage: 'full' },
    async runSteps(page: Page): Promise<void> {
      await openExport(page);
      await pressButton(page, /^Export \d/);
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'import-guide', runSteps: openImport },
  { name: 'import-preview', runSteps: (page) => previewFixture(page, 'bg-stats-export.json') },
  {
    name: 'import-collection',
    query: { ledger: 'empty' },
    runSteps: (page) => previewFixture(page, 'bgg-collection.csv'),
  },
  {
    name: 'import-findings',
    async runSteps(page: Page): Promise<void> {
      await previewFixture(page, 'bg-stats-export.json');
      await pressButton(page, /games matched by name/);
    },
  },
  {
    name: 'import-findings-long',
    async runSteps(page: Page): Promise<void> {
      const { games } = generateLedger({
        ...LARGE_LEDGER_SIZE,
        playCount: 1,
        seed: 1,
        now: new Date(),
      });
      await openImport(page);
      await chooseImportFile(page, { name: 'collection.csv', text: createBggCollection(games) });
      await pressButton(page, /games set to highest score wins/);
    },
  },
  {
    name: 'import-result',
    query: { ledger: 'empty' },
    async runSteps(page: Page): Promise<void> {
      await previewFixture(page, 'bg-stats-export.json');
      await pressButton(page, 'Confirm import');
      await page.getByText('Import finished').waitFor();
    },
  },
  {
    name: 'import-refused',
    async runSteps(page: Page): Promise<void> {
      await openImport(page);
      await chooseImportFile(page, { name: 'shopping list.txt', text: 'Sleeves' });
      await page.getByText('Can’t import this file').waitFor();
    },
  },
];
