import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { openPreview, waitUntilStable, type PreviewQuery } from './preview-page';

const SCENES_DIRECTORY = path.resolve(__dirname, '../scenes');

/** One state of one screen. Every scene is captured and checked for accessibility. */
export interface Scene {
  /** Unique, in kebab case, starting with the feature: `games-empty`. */
  name: string;
  /** Added to the default, `{ ledger: 'sample' }`. */
  query?: PreviewQuery;
  /** Leads from the first screen to the state, at every viewport size. */
  runSteps?(page: Page): Promise<unknown>;
}

/** Returns the `SCENES` export of every file in dev/scenes. */
export function loadScenes(): Scene[] {
  const loadModule: (filePath: string) => { SCENES: Scene[] } = createRequire(__filename);
  return readdirSync(SCENES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .flatMap((fileName) => loadModule(path.join(SCENES_DIRECTORY, fileName)).SCENES);
}

export async function openScene(page: Page, scene: Scene): Promise<void> {
  await openPreview(page, { ledger: 'sample', ...scene.query });
  await scene.runSteps?.(page);
  await waitUntilStable(page);
}
