import { fillField } from '@dev/browser/catalog-steps';
import { openSummaries, searchTonight } from '@dev/browser/statistics-steps';

import { expect, openPreview, openTab, pressButton, test } from './helpers/fixtures';

async function getWeeklyPlayCount(page) {
  await openSummaries(page, '7 days');
  await expect(page.getByText('Last 7 days', { exact: true })).toBeVisible();
  const label = await page.getByRole('group', { name: /^Plays: / }).getAttribute('aria-label');
  return Number(label.replace(/\D/g, ''));
}

async function expectWeeklyPlayCount(page, expectedCount) {
  await pressButton(page, 'Back');
  await pressButton(page, 'Summaries');
  await expect(page.getByRole('group', { name: /^Plays: / })).toHaveAccessibleName(
    `Plays: ${expectedCount}`,
  );
  await pressButton(page, 'Back');
}

test('acceptance 5: voiding a play lowers the 7-day count and restoring it returns the count', async ({
  page,
}) => {
  await openPreview(page, { ledger: 'sample' });
  const initialCount = await getWeeklyPlayCount(page);
  await pressButton(page, 'Back');
  await openTab(page, 'Plays');

  await pressButton(page, /^Latest play/);
  await pressButton(page, 'Void');
  await fillField(page, 'Reason', 'duplicate');
  await pressButton(page, 'Void play');
  await expectWeeklyPlayCount(page, initialCount - 1);

  await page.getByRole('checkbox', { name: 'Show voided' }).click();
  await page
    .getByRole('button', { name: /^Wingspan.*Voided/ })
    .first()
    .click();
  await pressButton(page, 'Restore');
  await pressButton(page, 'Restore play');
  await expectWeeklyPlayCount(page, initialCount);
});

test('acceptance 6: 4 players and 60 minutes list A then B, also after a reload', async ({
  page,
}) => {
  await openPreview(page, { ledger: 'empty' });
  await openTab(page, 'Games');
  const games = [
    ['C', '3', '5', '90'],
    ['B', '2', '6', '30'],
    ['A', '2', '4', '60'],
  ];
  for (const values of games) {
    await page
      .getByRole('button', { name: /^Add (your first|a) game$/ })
      .first()
      .click();
    for (const [index, name] of [
      'Name',
      'Min players',
      'Max players',
      'Typical minutes',
    ].entries()) {
      await fillField(page, name, values[index]);
    }
    await pressButton(page, 'Save');
    await expect(page.getByRole('button', { name: new RegExp(`^${values[0]},`) })).toBeVisible();
  }

  for (let searchCount = 0; searchCount < 2; searchCount += 1) {
    await searchTonight(page, '60');
    const buttons = page.getByRole('button', { name: /^Record a play of/ });
    await expect(buttons).toHaveCount(2);
    await expect(buttons.first()).toHaveAccessibleName('Record a play of A');
    await expect(buttons.last()).toHaveAccessibleName('Record a play of B');
    await openPreview(page);
  }
});
