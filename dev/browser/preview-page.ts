import type { Page } from '@playwright/test';

const LAUNCH_TIMEOUT_MS = 120_000;
const STABLE_INTERVAL_MS = 250;
const MAX_STABILITY_CHECKS = 40;

/** The preview's query parameters, such as `{ ledger: 'empty', camera: 'denied' }`. */
export type PreviewQuery = Record<string, string>;

/** Resolves once the first screen is shown. Without `query`, the stored ledger is kept. */
export async function openPreview(page: Page, query: PreviewQuery = {}): Promise<void> {
  await page.goto(`/?${new URLSearchParams(query)}`, { timeout: LAUNCH_TIMEOUT_MS });
  await page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

export function openTab(page: Page, tabName: string): Promise<void> {
  return page.getByRole('tab', { name: tabName, exact: true }).click();
}

/** A string must equal the whole accessible name. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Resolves once queries and animations have stopped changing the document. */
export async function waitUntilStable(page: Page): Promise<void> {
  await page
    .getByRole('progressbar', { name: 'Loading', exact: true })
    .first()
    .waitFor({ state: 'hidden' });
  let previousHtml = '';
  for (let checkCount = 0; checkCount < MAX_STABILITY_CHECKS; checkCount += 1) {
    const html = await page.locator('body').innerHTML();
    if (html === previousHtml) return;
    previousHtml = html;
    await page.waitForTimeout(STABLE_INTERVAL_MS);
  }
  throw new Error(`The page still changes after ${MAX_STABILITY_CHECKS * STABLE_INTERVAL_MS} ms`);
}

/** Approximates a phone's text size setting. Only text that follows that setting is sized in rem. */
export async function scaleText(page: Page, factor: number): Promise<void> {
  await page.addStyleTag({ content: `html { font-size: ${factor * 100}%; }` });
}
