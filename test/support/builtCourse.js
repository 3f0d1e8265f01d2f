import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openPack } from '../../src/course/index.js';

const readBuilt = (name) => readFileSync(path.resolve('content/build/packs', name));

export const builtLanguages = () => Object.keys(JSON.parse(readBuilt('index.json')));

/** A pack from `npm run course:build`: `{ version, sizeBytes, sha256, file, bytes }`. */
export function builtPack(language = 'en') {
  const entry = JSON.parse(readBuilt('index.json'))[language];
  return { ...entry, bytes: new Uint8Array(readBuilt(entry.file)) };
}

export const course = openPack(builtPack().bytes);
