import type { Page } from '@playwright/test';

import { openTab, pressButton } from '../browser/preview-page';
import type { Scene } from '../browser/scene';

function createScene(name: string, ...buttonNames: (string | RegExp)[]): Scene {
  async function runSteps(page: Page): Promise<void> {
    await openTab(page, 'More');
    for (const buttonName of buttonNames) await pressButton(page, buttonName);
  }
  return { name, runSteps };
}

export const SCENES: Scene[] = [
  createScene('more'),
  createScene('more-appearance', /^Appearance/),
  createScene('more-about', /^About/),
  createScene('more-licenses', /^About/, 'Open-source licences'),
  createScene('more-license', /^About/, 'Open-source licences', /playfair-display/),
];
