import { waitUntilStable } from '@dev/browser/preview-page';
import { loadScenes, openScene } from '@dev/browser/scene';

import { findAxeViolations, findSmallTouchTargets } from './helpers/accessibility';
import { expect, test } from './helpers/fixtures';

for (const scene of loadScenes()) {
  test(`scene ${scene.name} is accessible`, async ({ page }) => {
    await openScene(page, scene);
    expect.soft(await findAxeViolations(page), 'axe violations').toEqual([]);
    expect.soft(await findSmallTouchTargets(page), 'small touch targets').toEqual([]);

    await page.emulateMedia({ colorScheme: 'dark' });
    await waitUntilStable(page);
    expect.soft(await findAxeViolations(page, 'color-contrast'), 'dark contrast').toEqual([]);
  });
}
