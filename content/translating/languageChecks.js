import { languageOf } from '../../src/i18n/languages.js';
import { lowerCaseWordsIn, wordsIn } from './words.js';

const UNICODE_SCRIPTS = {
  Hans: ['Han'],
  Hant: ['Han'],
  Jpan: ['Han', 'Hiragana', 'Katakana'],
  Kore: ['Hangul'],
};
// Unicode has one script for both kinds of Chinese, so tell them apart by everyday characters.
const OTHER_CHINESE = {
  Hans: /[這個們數為來對線時則點邊兩減積圖題長圓樣]/,
  Hant: /[这个们数为来对线时则点边两减积图题长圆样]/,
};

// A lesson about the test's English keeps, in quotes, the phrases that it teaches.
const QUOTED = /[“„«「『"].*?[”“»」』"]/g;
const SAME_EVERYWHERE = /^(\p{L}{1,2}|\p{Lu}+|sin|cos|tan|log|min|max|mph|kWh)$/u;
const ONLY_ENGLISH = new Set(
  `the and that this these which what how many much with from each both are was were has have does
  not its you your they their than then when there into must only exactly every one two is of`.split(
    /\s+/,
  ),
);
const MAX_SHARED_LABEL_WORDS = 2;
const MAX_COPIED_RUN = 6;

const unquoted = (text) => text.replace(QUOTED, ' ');
const wordsToTranslate = (text) =>
  wordsIn(unquoted(text)).filter((word) => !SAME_EVERYWHERE.test(word));

const lettersOf = (scripts) => scripts.map((script) => `\\p{scx=${script}}`).join('');

/** Latin letters may stand in any language, for units and names of points, but not alone. */
export function scriptFaults(english, translation, language) {
  const { script, englishName } = languageOf(language);
  const own = lettersOf(UNICODE_SCRIPTS[script] ?? [script]);
  const foreign = new RegExp(`(?![${own}\\p{scx=Latin}\\p{sc=Common}π])\\p{L}`, 'u');
  const stray = foreign.exec(translation) ?? OTHER_CHINESE[script]?.exec(translation);
  if (stray) return [`has "${stray[0]}", which is not in the script of ${englishName}`];

  const needsOwn = [english, translation].every((text) => wordsToTranslate(text).length > 0);
  const hasOwn = new RegExp(`[${own}]`, 'u').test(translation);
  return needsOwn && !hasOwn ? [`is not in the script of ${englishName}`] : [];
}

function copiesARun(source, kept) {
  const sentence = ` ${source.join(' ')} `;
  return kept.slice(MAX_COPIED_RUN).some((_, start) => {
    const run = kept.slice(start, start + MAX_COPIED_RUN + 1);
    return sentence.includes(` ${run.join(' ')} `) && run.some((word) => ONLY_ENGLISH.has(word));
  });
}

/** A label such as "Total" or "Radius 4 cm" may truly be the same. A sentence never is. */
export function englishFaults(english, translation) {
  const source = lowerCaseWordsIn(unquoted(english));
  const kept = lowerCaseWordsIn(unquoted(translation));
  const telltales = new Set(kept.filter((word) => ONLY_ENGLISH.has(word) && source.includes(word)));

  const isCopy = lowerCaseWordsIn(english).join() === lowerCaseWordsIn(translation).join();
  const mayShare = english.endsWith('.') ? 0 : MAX_SHARED_LABEL_WORDS;
  const isEnglish = isCopy
    ? telltales.size > 0 || wordsToTranslate(english).length > mayShare
    : telltales.size > 1 || copiesARun(source, kept);
  return isEnglish ? ['is still English (a phrase kept on purpose goes in quotes)'] : [];
}
