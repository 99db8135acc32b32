import type { Page } from '@playwright/test';

import {
  addScreenshot,
  openFeedback,
  sendFeedback,
  writeFeedback,
} from '../browser/feedback-steps';
import { pressButton } from '../browser/preview-page';
import type { Scene } from '../browser/scene';

const MESSAGE = 'Could Tonight also suggest the games that we have not played for the longest?';

async function fillEveryField(page: Page): Promise<void> {
  await writeFeedback(page, MESSAGE, 'ann@example.com');
  await page.getByRole('switch', { name: 'Include diagnostics' }).click();
  await page.getByRole('switch', { name: 'Attach screenshots' }).click();
  await addScreenshot(page);
  await addScreenshot(page);
}

async function writeAndSend(page: Page): Promise<void> {
  await writeFeedback(page, MESSAGE);
  await sendFeedback(page);
}

export const SCENES: Scene[] = [
  { name: 'feedback-empty', runSteps: openFeedback },
  { name: 'feedback-filled', runSteps: fillEveryField },
  {
    name: 'feedback-invalid',
    query: { storage: 'full' },
    async runSteps(page: Page): Promise<void> {
      await writeFeedback(page, '', 'ann@');
      await pressButton(page, 'Review');
    },
  },
  {
    name: 'feedback-review',
    async runSteps(page: Page): Promise<void> {
      await fillEveryField(page);
      await pressButton(page, 'Review');
    },
  },
  { name: 'feedback-sending', query: { feedback: 'timeout' }, runSteps: writeAndSend },
  { name: 'feedback-failed', query: { feedback: 'error' }, runSteps: writeAndSend },
  { name: 'feedback-sent', runSteps: writeAndSend },
];
