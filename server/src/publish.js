import { fileURLToPath } from 'node:url';
import { publishPacks } from './packs/publishPacks.js';
import { readPacksDirectory } from './settings.js';

const builtPacks = fileURLToPath(new URL('../../content/build/packs', import.meta.url));

try {
  const directory = readPacksDirectory(process.env);
  const changed = await publishPacks({ from: builtPacks, to: directory });
  for (const { language, version } of changed) console.log(`Published ${language} ${version}`);
  console.log(`${directory} is up to date.`);
} catch (error) {
  console.error(`Nothing was published.\n${error.message}`);
  process.exitCode = 1;
}
