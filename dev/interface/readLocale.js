import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { ENGLISH } from '../../src/i18n/languages.js';

const LOCALES = path.resolve('src/i18n/locales');

const readJson = (...parts) => JSON.parse(readFileSync(path.join(LOCALES, ...parts), 'utf8'));

/** One language's interface strings, for tools and tests that run from the project's root. */
export function readLocale(tag) {
  if (tag !== ENGLISH) return readJson(`${tag}.json`);
  const files = readdirSync(path.join(LOCALES, tag)).filter((file) => file.endsWith('.json'));
  return Object.fromEntries(files.map((file) => [path.parse(file).name, readJson(tag, file)]));
}
