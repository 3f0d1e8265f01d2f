import { existsSync, mkdirSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { po } from 'gettext-parser';

import { ENGLISH, LANGUAGES } from '../../src/i18n/languages.js';
import { keyOf } from './keys.js';
import { missingFrom } from './words.js';

const TRANSLATIONS_FOLDER = join(import.meta.dirname, '../translations');

export const TARGET_LANGUAGES = LANGUAGES.map(({ tag }) => tag).filter((tag) => tag !== ENGLISH);

export function poFilesOf(language, root = TRANSLATIONS_FOLDER) {
  const folder = join(root, language);
  const names = existsSync(folder) ? readdirSync(folder).sort() : [];
  return names.filter((name) => name.endsWith('.po')).map((name) => join(folder, name));
}

export const startedLanguages = () => TARGET_LANGUAGES.filter((tag) => poFilesOf(tag).length > 0);

function entriesIn(file) {
  try {
    const { translations } = po.parse(readFileSync(file, 'utf8'), { validation: true });
    return Object.values(translations).flatMap(Object.values);
  } catch (cause) {
    throw new Error(`${file}: ${cause.message}`, { cause });
  }
}

const filledEntries = (language, root) =>
  poFilesOf(language, root)
    .flatMap(entriesIn)
    .filter(({ msgid, msgstr }) => msgid && msgstr[0]?.trim())
    .map((entry) => [keyOf({ english: entry.msgid, context: entry.msgctxt }), entry]);

/** A Map from message key to translation. As in gettext, a fuzzy entry counts as untranslated. */
export function readTranslations(language, root) {
  const finished = filledEntries(language, root).filter(
    ([, { comments }]) => !comments?.flag?.includes('fuzzy'),
  );
  return new Map(finished.map(([key, { msgstr }]) => [key, msgstr[0]]));
}

function noteOn({ place, role, examples }) {
  const values = Object.entries(examples).map(([name, value]) => `{${name}} ${value}`);
  return [`${place}, ${role}`, ...values].join(' | ');
}

function compile(language, entries) {
  const headers = {
    'Project-Id-Version': 'Gentle Slope',
    Language: language,
    'MIME-Version': '1.0',
    'Content-Type': 'text/plain; charset=utf-8',
    'Content-Transfer-Encoding': '8bit',
  };
  // One group keeps the entries in course order. Each still carries its own msgctxt.
  const translations = { '': Object.fromEntries(entries) };
  return po.compile({ charset: 'utf-8', headers, translations }, { foldLength: 0 });
}

/**
 * Writes a language's PO files to hold exactly `messages`. Their translations, flags and translator's
 * comments are kept, except where the Map `changes` gives a new translation.
 */
export function mergePoFiles(language, messages, { changes, root = TRANSLATIONS_FOLDER } = {}) {
  const stored = new Map(filledEntries(language, root));
  changes?.forEach((translation, key) => stored.set(key, { msgstr: [translation] }));

  const files = new Map();
  for (const message of messages) {
    const { msgstr = [''], comments } = stored.get(message.key) ?? {};
    const path = join(root, language, `${message.file}.po`);
    if (!files.has(path)) files.set(path, new Map());
    files.get(path).set(message.key, {
      msgctxt: message.context,
      msgid: message.english,
      msgstr,
      comments: { ...comments, extracted: noteOn(message) },
    });
  }

  mkdirSync(join(root, language), { recursive: true });
  files.forEach((entries, path) => writeFileSync(path, compile(language, entries)));
  for (const path of missingFrom([...files.keys()], poFilesOf(language, root))) rmSync(path);
}
