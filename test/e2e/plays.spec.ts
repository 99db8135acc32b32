import { addGameAndPlayers, openPlay, typeScores } from '@dev/browser/play-steps';

import { expect, openPreview, openTab, pressButton, test } from './helpers/fixtures';

/** Counts every tap on the page, other than on the keypad's digits. */
async function countTaps(page, runSteps) {
  await page.evaluate(() => {
    window.tapCount = 0;
    const countTap = ({ target }) => (window.tapCount += /^\d$/.test(target.textContent) ? 0 : 1);
    document.addEventListener('pointerdown', countTap, true);
  });
  await runSteps();
  await expect(page.getByRole('button', { name: 'Jo, winner, 1st, score 78' })).toBeVisible();
  return page.evaluate(() => window.tapCount);
}

/** On an empty ledger, adds the game and both players without leaving the form. */
async function recordFirstPlay(page, scores) {
  await openPreview(page, { ledger: 'empty' });
  await addGameAndPlayers(page, 'Azul', ['Ann', 'Bo']);
  await page.getByRole('textbox', { name: 'Score for Ann' }).click();
  await typeScores(page, scores);
  await page.getByRole('textbox', { name: 'Minutes' }).fill('15');
  await pressButton(page, 'Save');
  await expect(page.getByText('Original entry')).toBeVisible();
}

test('a four-player scored play with a recent game and group takes 7 taps', async ({ page }) => {
  await openPreview(page, { ledger: 'sample' });
  const tapCount = await countTaps(page, async () => {
    for (const name of ['Record a play', 'Wingspan', 'Ann, Bo, Jo, Zoe'])
      await pressButton(page, name);
    await typeScores(page, ['70', '61', '78', '55']);
    await pressButton(page, 'Save');
  });
  expect(tapCount).toBe(7);
});

test('a four-player replay takes 5 taps', async ({ page }) => {
  await openPreview(page, { ledger: 'sample' });
  const tapCount = await countTaps(page, async () => {
    await pressButton(page, 'Play again');
    await typeScores(page, ['70', '61', '78', '55']);
    await pressButton(page, 'Save');
  });
  expect(tapCount).toBe(5);
});

test('acceptance 2: tied high scores mark both players as winners', async ({ page }) => {
  await recordFirstPlay(page, ['10', '10']);
  await expect(page.getByRole('button', { name: /, winner, 1st, score 10$/ })).toHaveCount(2);
});

test('acceptance 3: a rename keeps the nickname in the old play', async ({ page }) => {
  await recordFirstPlay(page, ['10', '8']);
  await pressButton(page, 'Back');
  await openTab(page, 'Players');
  await pressButton(page, /^Bo,/);
  await pressButton(page, 'Edit player');
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Bob');
  await pressButton(page, 'Save');
  await openPlay(page, /^Azul Ann/);
  await expect(page.getByRole('button', { name: 'Bo, 2nd, score 8' })).toBeVisible();
  await pressButton(page, 'Play again');
  await expect(page.getByRole('textbox', { name: 'Score for Bob' })).toBeVisible();
});

test('acceptance 4: a correction keeps the first version, also after a reload', async ({
  page,
}) => {
  await recordFirstPlay(page, ['10', '8']);
  await pressButton(page, 'Correct');
  await page.getByRole('textbox', { name: 'Minutes' }).fill('75');
  await page.getByRole('textbox', { name: 'Reason for the correction' }).fill('typo');
  await pressButton(page, 'Save');
  await expect(page.getByText('Duration 15 min → 1 h 15 min')).toBeVisible();

  await openPreview(page);
  await pressButton(page, /^Latest play/);
  await expect(page.getByRole('button', { name: /^Corrected/ })).toBeVisible();
  await pressButton(page, /^Recorded/);
  await expect(page.getByRole('button', { name: /^Azul .* · 15 min$/ })).toBeVisible();
});

test('the draft survives rotation and a reload', async ({ page }) => {
  await openPreview(page, { ledger: 'sample' });
  await pressButton(page, 'Play again');
  await typeScores(page, ['-12.5']);
  await page.setViewportSize({ width: 844, height: 390 });
  await pressButton(page, 'Close');
  await expect(page.getByText('Unfinished play')).toBeVisible();

  await openPreview(page);
  await pressButton(page, 'Resume');
  await expect(page.getByRole('textbox', { name: 'Score for Ann' })).toHaveValue('-12.5');
});

test('a failed validation scrolls to the first error', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, { ledger: 'sample' });
  for (const name of [/^Latest play/, 'Correct', 'Save']) await pressButton(page, name);
  await expect(page.getByText('Give a short reason.')).toBeInViewport();
});

test('scrolling loads further pages of the list', async ({ page }) => {
  await openPreview(page, { ledger: 'sample' });
  const halfYearAgo = new Date(Date.now() - 183 * 86_400_000);
  const month = halfYearAgo.toLocaleString('en-GB', { month: 'long', year: 'numeric' });
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(page.getByRole('heading', { name: month })).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

for (const timezoneId of ['Europe/Lisbon', 'Pacific/Auckland', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    for (const time of ['00:10', '23:50']) {
      test(`a date picked at ${time} shows as that day`, async ({ page }) => {
        await openPreview(page, { ledger: 'sample' });
        await pressButton(page, 'Play again');
        await typeScores(page, ['4', '3', '2', '1']);
        await pressButton(page, /^When/);
        await page.getByLabel('Date and time', { exact: true }).last().fill(`2024-07-14T${time}`);
        await pressButton(page, 'Done');
        await pressButton(page, 'Save');
        await expect(
          page.getByRole('button', { name: `Wingspan 14 Jul 2024, ${time}` }),
        ).toBeVisible();
      });
    }
  });
}
