// Renders the icons in assets/ from mark.svg. Run `node dev/renderIcons.js` after changing it.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { launchOptions } from '../e2e/support/chromium.js';
import { colors } from '../src/theme/index.js';

const ASSETS = join(import.meta.dirname, '../assets');

// Android crops an adaptive icon to its middle, and supplies the background named in app.json.
const ICONS = [
  { file: 'icon.png', size: 1024, markShare: 0.94 },
  { file: 'adaptive-icon.png', size: 1024, markShare: 0.6, background: 'transparent' },
  { file: 'splash-icon.png', size: 512, markShare: 0.94, corners: '26%' },
  { file: 'favicon.png', size: 48, markShare: 1, corners: '26%' },
];

const mark = await readFile(join(ASSETS, 'mark.svg'), 'utf8');
const browser = await chromium.launch(launchOptions);

for (const { file, size, markShare, background = colors.rustBright, corners = 0 } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; display: grid; place-items: center; }
      div { background: ${background}; border-radius: ${corners}; }
      svg { width: ${size * markShare}px; }
    </style>
    <div>${mark}</div>`);
  await page.screenshot({ path: join(ASSETS, file), omitBackground: true });
}

await browser.close();
