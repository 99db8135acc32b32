import path from 'node:path';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../browser/chromium';
import { ICON_IMAGES } from '../icons/draw-icons';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets');

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const { name, edgePixels, svg } of ICON_IMAGES) {
      await page.setViewportSize({ width: edgePixels, height: edgePixels });
      await page.setContent(`<body style="margin: 0">${svg}</body>`);
      const imagePath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
      await page.screenshot({ path: imagePath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
