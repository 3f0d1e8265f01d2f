import { existsSync, mkdirSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { SOURCE_LANGUAGE } from '../../src/course/format.js';
import { sha256 } from '../builder/encode.js';
import { loadLessons } from '../builder/lessons.js';
import { packSections, zipSections } from '../builder/pack.js';
import { starterLessonIds } from '../outline.js';

const MAX_ENGLISH_PACK_BYTES = 4_000_000;
const SOURCE_FOLDERS = ['content', 'src/course', 'src/figures', 'src/rules'];

const root = join(import.meta.dirname, '../..');
const buildFolder = join(root, 'content/build');
const packsFolder = join(buildFolder, 'packs');
const stampFile = join(buildFolder, 'stamp');

/** Covers what was built as well as its sources, so a deleted pack is built again. */
function currentStamp() {
  const files = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true, withFileTypes: true }),
  )
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter((file) => file !== stampFile);
  const inputs = [...files.sort(), join(root, 'package-lock.json')];
  return sha256(inputs.map((file) => file + sha256(readFileSync(file))).join());
}

function writePack(lessons, language) {
  const { sections, version } = packSections(lessons, { language });
  const bytes = zipSections(sections);
  const file = `${language}-${version}.zip`;
  writeFileSync(join(packsFolder, file), bytes);
  return { version, sizeBytes: bytes.length, sha256: sha256(bytes), file };
}

async function build() {
  const lessons = await loadLessons();
  rmSync(packsFolder, { recursive: true, force: true });
  mkdirSync(packsFolder, { recursive: true });

  const english = writePack(lessons, SOURCE_LANGUAGE);
  if (english.sizeBytes > MAX_ENGLISH_PACK_BYTES) {
    throw new Error(
      `The English pack is ${english.sizeBytes} bytes, over ${MAX_ENGLISH_PACK_BYTES}`,
    );
  }
  const starter = packSections(lessons, { onlyIds: starterLessonIds }).sections;
  writeFileSync(join(packsFolder, 'index.json'), JSON.stringify({ [SOURCE_LANGUAGE]: english }));
  writeFileSync(join(buildFolder, 'starter.json'), JSON.stringify(starter));
  writeFileSync(stampFile, currentStamp());
  console.log(
    `Built ${english.file}: ${lessons.length} lessons, ${Math.ceil(english.sizeBytes / 1000)} kB.`,
  );
}

if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === currentStamp()) {
  console.log('The course is up to date.');
} else {
  await build();
}
