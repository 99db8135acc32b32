import {
  addScreenshot,
  openFeedback,
  sendFeedback,
  writeFeedback,
} from '@dev/browser/feedback-steps';

import { expect, openPreview, test } from './helpers/fixtures';

test('acceptance 11: with a full ledger and diagnostics off, only message and email are sent', async ({
  page,
}) => {
  await openPreview(page, { ledger: 'sample' });
  await writeFeedback(page, 'Hello', 'ann@example.com');
  await sendFeedback(page);

  await expect(page.getByRole('heading', { name: 'Feedback sent' })).toBeVisible();
  expect(await page.evaluate(() => window.feedbackRequestBodies)).toStrictEqual([
    { message: 'Hello', email: 'ann@example.com' },
  ]);
});

test('a draft that failed to send is sent after a restart, with its screenshot as a JPEG', async ({
  page,
}) => {
  await openPreview(page, { ledger: 'empty', feedback: 'error' });
  await writeFeedback(page, 'Hello');
  await page.getByRole('switch', { name: 'Attach screenshots' }).click();
  await addScreenshot(page);
  await sendFeedback(page);
  await expect(page.getByText("Couldn't send; try later")).toBeVisible();

  await openPreview(page);
  await openFeedback(page);
  await sendFeedback(page);

  await expect(page.getByRole('heading', { name: 'Feedback sent' })).toBeVisible();
  expect(await page.evaluate(() => window.feedbackRequestBodies)).toEqual([
    { message: 'Hello', screenshots: [expect.stringMatching(/^\/9j\//)] },
  ]);
});
