import { hash } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { INDEX_FILE, readPackIndex } from './packIndex.js';

/** A rename is atomic, so no reader sees half a file. */
async function writeWhole(path, contents) {
  const draft = `${path}.draft`;
  await writeFile(draft, contents, { flush: true });
  await rename(draft, path);
}

/**
 * Copies built packs to the served directory and only then points its index at them.
 * Earlier files stay, so downloads that are under way still finish. Gives the packs that changed.
 */
export async function publishPacks({ from, to }) {
  const built = await readPackIndex(from);
  if (Object.keys(built).length === 0) throw new Error(`${from} holds no built packs.`);
  const served = await readPackIndex(to);

  await mkdir(to, { recursive: true });
  for (const { file, sha256 } of Object.values(built)) {
    const bytes = await readFile(join(from, file));
    if (hash('sha256', bytes) !== sha256) throw new Error(`${file} does not match its hash.`);
    await writeWhole(join(to, file), bytes);
  }
  await writeWhole(join(to, INDEX_FILE), JSON.stringify({ ...served, ...built }, null, 2));

  return Object.entries(built)
    .filter(([language, { sha256 }]) => served[language]?.sha256 !== sha256)
    .map(([language, { version }]) => ({ language, version }));
}
