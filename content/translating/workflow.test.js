import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';

import { openPack } from '../../src/course/index.js';
import { buildCourse } from '../builder/build.js';
import { loadLessons } from '../builder/lessons.js';
import { courseOf, packSections } from '../builder/pack.js';
import { sampleWordProblems } from '../builder/readable.js';
import { t } from '../kit/index.js';
import { withBreakPoints } from './breakPoints.js';
import { extractMessages } from './messages.js';
import { TARGET_LANGUAGES, mergePoFiles, poFilesOf, readTranslations } from './poFiles.js';

const lessonIds = ['signed-numbers', 'exponent-rules'];
const lessons = await loadLessons(lessonIds);
const messagesOf = (some) => extractMessages(packSections(some).sections);
const withReview = (...texts) =>
  lessons.map((lesson) => ({ ...lesson, review: texts.map((text) => ({ text })) }));

const messages = messagesOf(lessons);
const QUESTION = 'What is the value of {math}?';

let root;
beforeEach(() => (root = mkdtempSync(join(tmpdir(), 'translations-'))));
afterEach(() => rmSync(root, { recursive: true }));

const translate = (language, translation) =>
  mergePoFiles(language, messages, { root, changes: new Map([[QUESTION, translation]]) });
const poText = (language) =>
  poFilesOf(language, root)
    .map((file) => readFileSync(file, 'utf8'))
    .join('');
const build = () => buildCourse({ folder: root, translationsFolder: root, lessonIds });
const opened = ({ file }) => openPack(readFileSync(join(root, 'packs', file)));
const questionsIn = (course) => course.templates().flatMap(({ id }) => course.variants(id));

test('every string of the pack is extracted, and a sentence only once', () => {
  const tables = Object.values(packSections(lessons).sections).map((one) => one['strings.json']);
  const strings = tables.filter(Boolean).flatMap(Object.values);
  assert.deepEqual(new Set(messages.map(({ english }) => english)), new Set(strings));

  mergePoFiles('es', messagesOf(withReview(t`Pay $5 for it.`)), { root });
  assert.equal(poText('es').split('Pay {money} for it.').length, 2);
  assert.match(
    readFileSync(join(root, 'es/shared.po'), 'utf8'),
    /#\. signed-numbers, review \| \{money\} \$5\nmsgid "Pay \{money\} for it\."\nmsgstr ""/,
  );
});

test('a short label can be translated differently in two lessons', () => {
  const labelled = withReview(t`Right`);
  const extracted = messagesOf(labelled);
  const wanted = ['Derecha', 'Correcto'];
  const labels = extracted.filter(({ english }) => english === 'Right');
  const changes = new Map(labels.map(({ key }, index) => [key, wanted[index]]));
  mergePoFiles('es', extracted, { root, changes });

  const course = courseOf(labelled, { language: 'es', translations: readTranslations('es', root) });
  assert.deepEqual(
    lessonIds.map((id) => course.lesson(id).review[0].text),
    wanted,
  );
});

test('merging keeps translations and drops what has left the course', () => {
  const changes = new Map([
    [QUESTION, '¿Cuánto vale "{math}"?'],
    ['This will go.', 'Esto se irá.'],
  ]);
  mergePoFiles('es', messagesOf(withReview(t`This will go.`)), { root, changes });
  assert.deepEqual(readTranslations('es', root), changes);

  mergePoFiles('es', messagesOf(lessons.slice(0, 1)), { root });
  assert.deepEqual([...readTranslations('es', root)], [[QUESTION, changes.get(QUESTION)]]);
  assert.deepEqual(readdirSync(join(root, 'es')), ['algebra.po', 'glossary.po']);
});

test('a fuzzy translation survives a merge with its comment, but is not used', () => {
  mergePoFiles('es', messages, { root });
  const draft = `# Not sure\n#, fuzzy\nmsgid "${QUESTION}"\nmsgstr "Halla {math}."\n`;
  writeFileSync(join(root, 'es/shared.po'), draft);
  mergePoFiles('es', messages, { root });
  assert.match(poText('es'), /# Not sure\n.*\n#, fuzzy\n.*\nmsgstr "Halla/);
  assert.equal(readTranslations('es', root).size, 0);
});

test('ids and keys are the same in all 30 packs', async () => {
  for (const language of TARGET_LANGUAGES) translate(language, `${language}: {math}`);
  const { index } = await build();
  const keysIn = (course) =>
    questionsIn(course).map(({ id, options, answer }) => [
      id,
      options.map((one) => one.id),
      answer,
    ]);

  assert.equal(Object.keys(index).length, 30);
  for (const language of TARGET_LANGUAGES) {
    const course = opened(index[language]);
    assert.equal(course.language, language);
    assert.deepEqual(keysIn(course), keysIn(opened(index.en)));
  }
});

test('only a changed language is built, and one with no translations has no pack', async () => {
  translate('es', 'Halla {math}.');
  translate('fr', 'Calcule {math}.');
  mergePoFiles('de', messages, { root });
  const first = await build();
  assert.deepEqual(first.built, ['en', 'es', 'fr']);
  assert.deepEqual((await build()).built, []);

  rmSync(join(root, 'packs', first.index.fr.file));
  assert.deepEqual(await build(), { index: first.index, built: ['fr'] });

  translate('es', 'Calcula {math}.');
  rmSync(join(root, 'fr'), { recursive: true });
  const { index, built } = await build();
  assert.deepEqual(built, ['es']);
  assert.notEqual(index.es.version, first.index.es.version);
  assert.deepEqual(readdirSync(join(root, 'packs')), [index.en.file, index.es.file, 'index.json']);
});

test('break points are in the pack, and not in what is exported', async () => {
  translate('ja', '{math}の値は？');
  const exported = courseOf(lessons, {
    language: 'ja',
    translations: readTranslations('ja', root),
  });
  const packed = opened((await build()).index.ja);
  const [plain, marked] = [exported, packed].map((course) => JSON.stringify(questionsIn(course)));
  assert.match(marked, /\)\u200bの\u200b値\u200bは？/);
  assert.equal(marked.replaceAll('\u200b', ''), plain);
});

test('a line may break between words, but not inside a placeholder or before a full stop', () => {
  const cases = [
    ['zh-Hans', '当|{math}|时，|求|（{math2}）|和|2.5。'],
    ['ja', '{number}|を|足|す。'],
    ['th', 'หา|ค่า|ของ|{math} ช้าๆ'],
    ['ko', '{math}의 값을 구하세요.'],
  ];
  for (const [language, marked] of cases) {
    const result = withBreakPoints(marked.replaceAll('|', ''), language);
    assert.equal(result.replaceAll('\u200b', '|'), marked);
  }
});

test('a sample holds word problems only, and follows its seed', () => {
  const templates = Array.from({ length: 60 }, (_, id) => ({ id, story: id % 2 === 0 }));
  const sample = (seed) => sampleWordProblems({ templates: () => templates }, 5, seed);
  assert.equal(new Set(sample('a').filter((id) => templates[id].story)).size, 5);
  assert.deepEqual(sample('a'), sample('a'));
  assert.notDeepEqual(sample('a'), sample('b'));
});
