import path from 'node:path';

import type { Page } from '@playwright/test';

import { openTab, pressButton } from './preview-page';

const IMAGE_PATH = path.resolve(__dirname, '../../assets/icon.png');

export async function openFeedback(page: Page): Promise<void> {
  await openTab(page, 'More');
  await pressButton(page, 'Feedback');
}

export async function writeFeedback(page: Page, message: string, email = ''): Promise<void> {
  await openFeedback(page);
  await page.getByRole('textbox', { name: 'Message' }).fill(message);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
}

export async function addScreenshot(page: Page): Promise<void> {
  const removeButtons = page.getByRole('button', { name: 'Remove screenshot' });
  const index = await removeButtons.count();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a screenshot');
  await (await fileChooser).setFiles(IMAGE_PATH);
  await removeButtons.nth(index).waitFor();
}

export async function sendFeedback(page: Page): Promise<void> {
  await pressButton(page, 'Review');
  await pressButton(page, 'Send');
}
