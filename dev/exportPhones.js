import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_ROOT, runExpo } from './expoCli.js';

const PLATFORMS = ['ios', 'android'];
const NOT_FOR_RELEASE = /^\/(dev|test|e2e|bench|server|content(?!\/build\/starter))\//;

const readExported = async (file) =>
  JSON.parse(await readFile(path.join(PROJECT_ROOT, 'dist', file)));

await runExpo(['export', '--source-maps', ...PLATFORMS.flatMap((name) => ['--platform', name])]);

const { fileMetadata } = await readExported('metadata.json');
for (const platform of PLATFORMS) {
  const { sources } = await readExported(`${fileMetadata[platform].bundle}.map`);
  if (!sources.includes('/app/App.jsx')) {
    throw new Error(`The ${platform} source map does not name files as this check expects.`);
  }
  const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
