import { existsSync, mkdirSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { SOURCE_LANGUAGE } from '../../src/course/format.js';
import { remember } from '../../src/rules/remember.js';
import { starterLessonIds } from '../outline.js';
import { withBreakPoints } from '../translating/breakPoints.js';
import { extractMessages } from '../translating/messages.js';
import { TARGET_LANGUAGES, poFilesOf, readTranslations } from '../translating/poFiles.js';
import { sha256 } from './encode.js';
import { loadLessons } from './lessons.js';
import { packSections } from './pack.js';
import { unzipSections, zipSections } from './sections.js';
import { packTranslator } from './translatedPack.js';

export const MAX_BYTES = { english: 4_000_000, translated: 5_000_000 };

const ROOT = join(import.meta.dirname, '../..');
const BUILD_FOLDER = join(ROOT, 'content/build');
const SOURCE_FOLDERS = ['content', 'src/course', 'src/figures', 'src/rules'];
const INDEX = 'index.json';

const readJson = (file) => (existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {});
const hashOf = (files) =>
  sha256(files.map((file) => existsSync(file) && sha256(readFileSync(file))).join());

function sourceFiles() {
  const files = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true }).map((name) => join(ROOT, folder, name)),
  );
  return [...files.filter((file) => file.endsWith('.js')).sort(), join(ROOT, 'package-lock.json')];
}

function writePack(packsFolder, language, { bytes, version }) {
  const limit = language === SOURCE_LANGUAGE ? MAX_BYTES.english : MAX_BYTES.translated;
  if (bytes.length > limit) {
    throw new Error(`The ${language} pack is ${bytes.length} bytes, over ${limit}`);
  }
  const file = `${language}-${version}.zip`;
  writeFileSync(join(packsFolder, file), bytes);
  return { version, sizeBytes: bytes.length, sha256: sha256(bytes), file };
}

function writeIndex(packsFolder, index) {
  writeFileSync(join(packsFolder, INDEX), JSON.stringify(index));
  const wanted = [INDEX, ...Object.values(index).map(({ file }) => file)];
  for (const name of readdirSync(packsFolder)) {
    if (!wanted.includes(name)) rmSync(join(packsFolder, name));
  }
}

/**
 * Brings the starter, the English pack and the packs of `languages` up to date in `folder`.
 * Gives the packs' index, and the languages that had to be built.
 */
export async function buildCourse({
  languages = TARGET_LANGUAGES,
  folder = BUILD_FOLDER,
  translationsFolder,
  lessonIds,
} = {}) {
  const packsFolder = join(folder, 'packs');
  const starterFile = join(folder, 'starter.json');
  const stampsFile = join(folder, 'stamps.json');
  const index = readJson(join(packsFolder, INDEX));
  const stamps = readJson(stampsFile);
  const sources = hashOf(sourceFiles());
  const packFile = (language) => join(packsFolder, index[language].file);
  const translator = remember(() => packTranslator(readFileSync(packFile(SOURCE_LANGUAGE))));

  // Covers what was built as well as its sources, so a deleted pack is built again.
  function stampOf(language) {
    const own =
      language === SOURCE_LANGUAGE ? [starterFile] : poFilesOf(language, translationsFolder);
    const files = index[language] ? [...own, packFile(language)] : own;
    return sha256([sources, lessonIds, hashOf(files)].join());
  }

  async function englishPack() {
    const lessons = await loadLessons(lessonIds);
    const starter = packSections(lessons, { onlyIds: starterLessonIds });
    writeFileSync(starterFile, JSON.stringify(starter.sections));
    const { sections, version } = packSections(lessons);
    return { bytes: zipSections(sections), version };
  }

  function translatedPack(language) {
    const translations = [...readTranslations(language, translationsFolder)];
    if (translations.length === 0) return undefined;
    const marked = translations.map(([key, text]) => [key, withBreakPoints(text, language)]);
    return translator()(language, new Map(marked));
  }

  mkdirSync(packsFolder, { recursive: true });
  const stale = [SOURCE_LANGUAGE, ...languages].filter((tag) => stamps[tag] !== stampOf(tag));
  for (const language of stale) {
    const pack = language === SOURCE_LANGUAGE ? await englishPack() : translatedPack(language);
    if (pack) index[language] = writePack(packsFolder, language, pack);
    else delete index[language];
    stamps[language] = stampOf(language);
  }
  writeIndex(packsFolder, index);
  writeFileSync(stampsFile, JSON.stringify(stamps));
  return { index, built: stale.filter((language) => index[language]) };
}

/** What there is to translate, read from the English pack, which is built only if it is stale. */
export async function courseMessages() {
  const { index } = await buildCourse({ languages: [] });
  const pack = readFileSync(join(BUILD_FOLDER, 'packs', index[SOURCE_LANGUAGE].file));
  return extractMessages(unzipSections(pack));
}
