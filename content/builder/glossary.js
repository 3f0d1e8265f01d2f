import { MATH_MARKS } from '../evaluator/bind.js';
import { glossary } from '../glossary.js';
import { Message, Prose } from '../kit/values.js';
import { inEnglish } from './encode.js';

const LETTERS_BEFORE_HYPHEN = /\\\(([a-z]+)\\\)(?=-)/g;

const matchers = glossary.map(({ term, pattern }) => ({
  term,
  wholeWords: new RegExp(String.raw`\b(?:${pattern.source})\b`, 'im'),
}));

/** The glossary's terms that English prose uses, in the order a reader meets them. */
export function termsIn(prose) {
  const words = prose.replace(LETTERS_BEFORE_HYPHEN, '$1').replace(MATH_MARKS, '0');
  return matchers
    .map(({ term, wholeWords }) => ({ term, position: words.search(wholeWords) }))
    .filter(({ position }) => position >= 0)
    .sort((a, b) => a.position - b.position)
    .map(({ term }) => term);
}

export const termsOf = ({ prompt, options }) =>
  termsIn(inEnglish([prompt, ...options.map((option) => option.text)]).join('\n'));

/** The glossary as it is packed: `term` stays English, and the rest is translated. */
export const glossaryEntries = glossary.map(({ term, meaning }) => ({
  term,
  translation: new Prose([new Message(term, {})]),
  meaning,
}));
