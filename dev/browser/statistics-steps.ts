import type { Page } from '@playwright/test';

import { openTab, pressButton } from './preview-page';

/** `periodLabel` names a segment, such as "7 days". */
export async function openSummaries(page: Page, periodLabel = '30 days'): Promise<void> {
  await openTab(page, 'More');
  await pressButton(page, 'Summaries');
  await page.getByRole('radio', { name: periodLabel, exact: true }).click();
}

export async function searchTonight(page: Page, minutesText: string): Promise<void> {
  await openTab(page, 'Tonight');
  await page.getByLabel('Available minutes').fill(minutesText);
}
