import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const folders = process.env.PATH.split(path.delimiter);
  const candidates = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const found = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const launchOptions = {
  executablePath: findChromium(),
  // With no graphics card, painting through emulated GL costs far more than painting directly.
  args: ['--disable-quic', '--disable-gpu-compositing', '--disable-gpu-rasterization'],
};

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US' };
export const SMALL_PHONE = { viewport: { width: 320, height: 568 } };
