import type { Page } from '@playwright/test';

import { pressButton } from '../browser/preview-page';
import type { Scene } from '../browser/scene';
import { openSummaries } from '../browser/statistics-steps';

/** Opens all-time Summaries and presses each of `buttonNames` in turn. */
function pressInSummaries(...buttonNames: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    await openSummaries(page, 'All');
    for (const name of buttonNames) await pressButton(page, name);
  };
}

export const SCENES: Scene[] = [
  { name: 'summaries-month', runSteps: openSummaries },
  { name: 'summaries-empty', query: { ledger: 'empty' }, runSteps: openSummaries },
  {
    name: 'summaries-milestones',
    async runSteps(page: Page): Promise<void> {
      await openSummaries(page, 'All');
      await page.getByRole('button', { name: /^Never played/ }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'summaries-table', runSteps: pressInSummaries('Full table') },
  { name: 'summaries-unplayed', runSteps: pressInSummaries(/^Never played/) },
  { name: 'game-detail-scored', runSteps: pressInSummaries('Full table', /^Wingspan, /) },
  { name: 'game-detail-cooperative', runSteps: pressInSummaries('Full table', /^Pandemic, /) },
  { name: 'game-detail-unplayed', runSteps: pressInSummaries(/^Never played/, /^Agricola/) },
  { name: 'player-detail', runSteps: pressInSummaries(/^Ann, /) },
];
