import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { launchOptions } from '../../e2e/support/chromium.js';
import { COLUMN_WIDTH, SHEET } from './sheet.js';

// Nothing listens here: every request is answered from files.
const ORIGIN = 'http://localhost';
/** Long formulas wrap, and figures fade in, just after the first paint. */
const SETTLE_MS = 500;

function answer(route, { app, pack }) {
  const { pathname } = new URL(route.request().url());
  if (pathname === '/packs/en/latest') return route.fulfill({ json: { url: '/pack.zip' } });
  if (pathname === '/pack.zip') return route.fulfill({ body: pack });
  const file = path.join(app, pathname === '/' ? 'index.html' : decodeURIComponent(pathname));
  return route.fulfill(existsSync(file) ? { path: file } : { status: 404 });
}

const measureParts = (elements) =>
  elements.map((element) => ({
    title: element.firstChild.textContent,
    left: element.offsetLeft,
    bottom: element.offsetTop + element.offsetHeight,
  }));

/** The parts stand in one long row of columns. Each sheet is the next few columns of it. */
async function saveSheets(page, parts, out) {
  const fullWidth = parts.at(-1).left + COLUMN_WIDTH;
  for (let start = 0; start < fullWidth; start += SHEET.width) {
    const width = Math.min(SHEET.width, fullWidth - start);
    const onSheet = parts.filter(({ left }) => left >= start && left < start + width);
    const height = Math.max(...onSheet.map(({ bottom }) => bottom));
    const scrolled = await page.getByTestId('gallery-sheet').evaluate((sheet, left) => {
      sheet.scrollLeft = left;
      return sheet.scrollLeft;
    }, start);

    const file = path.resolve(out, `sheet-${start / SHEET.width + 1}.png`);
    await page.screenshot({ path: file, clip: { x: start - scrolled, y: 0, width, height } });
    console.log(file);
  }
}

/** Saves the gallery's contact sheets, and gives what went wrong on the page. */
export async function photograph({ ids, figuresOnly, app, pack, out }) {
  const problems = new Set();
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ viewport: SHEET, reducedMotion: 'reduce' });
    page.setDefaultTimeout(120_000);
    page.on('console', (message) => {
      if (message.type() === 'error') problems.add(message.text());
    });
    page.on('pageerror', (error) => problems.add(error.message));
    const crashed = new Promise((resolve) => page.once('pageerror', resolve));
    await page.route('**', (route) => answer(route, { app, pack }));

    const query = new URLSearchParams({ gallery: ids.join(), api: ORIGIN, sheet: '' });
    if (figuresOnly) query.set('figures', '');
    await page.goto(`${ORIGIN}/?${query}`);
    await Promise.race([
      page.getByTestId('gallery-sheet').or(page.getByRole('alert')).first().waitFor(),
      crashed,
    ]);
    await page.waitForTimeout(SETTLE_MS);

    const parts = await page.getByTestId('gallery-part').evaluateAll(measureParts);
    if (parts.length === 0) {
      return [...problems, `The gallery did not open. ${await page.innerText('body')}`];
    }
    for (const { title, bottom } of parts) {
      if (bottom > SHEET.height) problems.add(`"${title}" is taller than a sheet, and is cut off.`);
    }
    await saveSheets(page, parts, out);
    return [...problems];
  } finally {
    await browser.close();
  }
}
