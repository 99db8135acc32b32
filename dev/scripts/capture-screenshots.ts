import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Browser, type Page } from '@playwright/test';
import * as z from 'zod';

import { CONTEXT_OPTIONS, getLaunchOptions, VIEWPORTS } from '../browser/chromium';
import { scaleText, waitUntilStable } from '../browser/preview-page';
import { startPreviewServer } from '../browser/preview-server';
import { loadScenes, openScene, type Scene } from '../browser/scene';

type ViewportName = keyof typeof VIEWPORTS;

const VIEWPORT_NAMES = Object.keys(VIEWPORTS) as ViewportName[];
const THEMES = ['light', 'dark'] as const;
const STEP_TIMEOUT_MS = 60_000;

const USAGE = `Usage: npm run capture-screenshots -- OUTPUT_DIRECTORY [options]
  --scene PREFIX     Scenes whose name starts with PREFIX
  --viewport NAME    ${VIEWPORT_NAMES.join(', ')}
  --theme NAME       ${THEMES.join(', ')}
  --text-scale N     Enlarges all text N times
The first three options can be repeated, and default to all values.`;

const optionsSchema = z.object({
  outputDirectory: z.string('OUTPUT_DIRECTORY is missing'),
  scene: z.array(z.string()).default(['']),
  viewport: z.array(z.enum(VIEWPORT_NAMES)).default(VIEWPORT_NAMES),
  theme: z.array(z.enum(THEMES)).default([...THEMES]),
  'text-scale': z.coerce.number().positive().optional(),
});
type Options = z.infer<typeof optionsSchema>;

function parseOptions(): Options {
  const repeatable = { type: 'string', multiple: true } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      scene: repeatable,
      viewport: repeatable,
      theme: repeatable,
      'text-scale': { type: 'string' },
    },
  });
  const result = optionsSchema.safeParse({ ...values, outputDirectory: positionals[0] });
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  return result.data;
}

async function captureVariants(page: Page, pathPrefix: string, options: Options): Promise<void> {
  for (const viewportName of options.viewport) {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    for (const theme of options.theme) {
      await page.emulateMedia({ colorScheme: theme });
      await waitUntilStable(page);
      const filePath = `${pathPrefix}.${viewportName}.${theme}.png`;
      await page.screenshot({ path: filePath });
      console.log(filePath);
    }
  }
}

/** Opens the scene once and resizes it, as a rotation or a split screen does. */
async function captureScene(
  browser: Browser,
  baseURL: string,
  scene: Scene,
  options: Options,
): Promise<void> {
  const viewport = VIEWPORTS[options.viewport[0] ?? 'phone'];
  const page = await browser.newPage({ ...CONTEXT_OPTIONS, baseURL, viewport });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const pathPrefix = path.join(options.outputDirectory, scene.name);
  try {
    await openScene(page, scene);
    if (options['text-scale']) await scaleText(page, options['text-scale']);
    // A pointer left over a control would draw its hover state, which phones do not have.
    await page.mouse.move(0, 0);
    await captureVariants(page, pathPrefix, options);
  } catch (error) {
    process.exitCode = 1;
    console.error(`Scene ${scene.name} failed: ${error}`);
    await page.screenshot({ path: `${pathPrefix}.failed.png` });
  } finally {
    await page.close();
  }
}

async function captureScreenshots(): Promise<void> {
  const options = parseOptions();
  const scenes = loadScenes().filter(({ name }) =>
    options.scene.some((prefix) => name.startsWith(prefix)),
  );
  if (scenes.length === 0) throw new Error(`No scene starts with ${options.scene.join(' or ')}`);

  const server = await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  // The workers share one iterator, so each scene is captured once.
  const sceneQueue = scenes.values();
  const runWorker = async (): Promise<void> => {
    for (const scene of sceneQueue) await captureScene(browser, server.url, scene, options);
  };
  await Promise.all(Array.from({ length: availableParallelism() }, runWorker));
  await browser.close();
  server.stop();
}

captureScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
