import { basename } from 'node:path';

import { wordsIn } from './words.js';

const MAX_LABEL_WORDS = 2;
const GETTEXT_SEPARATOR = '\u0004';

const isShortLabel = (english) =>
  !english.endsWith('.') && wordsIn(english).length <= MAX_LABEL_WORDS;

/**
 * A sentence is translated once for the whole course. A short label such as "Right" or "Degrees" can
 * mean something else in another lesson, so its gettext context is its lesson's id, or "glossary".
 */
export const contextOf = (english, section) =>
  isShortLabel(english) ? basename(section, '.zip') : '';

/** What a language's translations are looked up by. */
export const keyOf = ({ english, context }) =>
  context ? `${context}${GETTEXT_SEPARATOR}${english}` : english;
