// Draws the icon and splash PNG files from logo.svg: node apps/mobile/assets/render.mjs
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

const CSS_BY_FILE_NAME = {
  // The stores apply their own corner mask and reject transparency.
  'icon.png': 'body { background: #3CC8F0 }',
  // Android shows only the central 61% of an adaptive icon's foreground for certain.
  'adaptive-icon.png': 'rect { display: none } svg { scale: 0.72 }',
  // Android draws a notification's icon from its alpha channel alone.
  'notification-icon.png':
    'rect { display: none } svg { scale: 1.45; filter: brightness(0) invert(1) }',
  'splash-icon.png': '',
};

const logo = await readFile(join(import.meta.dirname, 'logo.svg'), 'utf8');
const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
});
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

for (const [fileName, css] of Object.entries(CSS_BY_FILE_NAME)) {
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${logo}`);
  await page.screenshot({ path: join(import.meta.dirname, fileName), omitBackground: true });
}
await browser.close();
