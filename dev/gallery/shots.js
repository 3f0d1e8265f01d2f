import { existsSync, mkdirSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { openPack } from '../../src/course/index.js';
import { partsOf } from './parts.js';
import { photograph } from './photograph.js';

const USAGE =
  'Usage: npm run gallery:shots -- <lesson or template ids> --out DIR [--figures] [--app DIR]';

const root = path.join(import.meta.dirname, '../..');
const packs = path.join(root, 'content/build/packs');

function readPack() {
  const index = path.join(packs, 'index.json');
  if (!existsSync(index)) throw new Error('There is no built course. Run npm run course:build.');
  return readFileSync(path.join(packs, JSON.parse(readFileSync(index)).en.file));
}

function clearSheets(folder) {
  mkdirSync(folder, { recursive: true });
  const sheets = readdirSync(folder).filter((name) => /^sheet-\d+\.png$/.test(name));
  for (const name of sheets) rmSync(path.join(folder, name));
}

async function main() {
  const { positionals: ids, values } = parseArgs({
    allowPositionals: true,
    options: {
      out: { type: 'string' },
      app: { type: 'string', default: path.join(root, 'dev/dist') },
      figures: { type: 'boolean', default: false },
    },
  });
  const { out, app, figures: figuresOnly } = values;
  if (ids.length === 0 || !out) throw new Error(USAGE);
  if (!existsSync(path.join(app, 'index.html'))) {
    throw new Error(`There is no web export in ${app}. Run node dev/exportWeb.js, or pass --app.`);
  }

  const pack = readPack();
  if (partsOf(openPack(pack), ids, { figuresOnly }).length === 0) {
    throw new Error('None of these has a figure.');
  }
  clearSheets(out);
  const problems = await photograph({ ids, figuresOnly, app, pack, out });
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

await main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
