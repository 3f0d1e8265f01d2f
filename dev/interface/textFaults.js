const UNICODE_SCRIPTS = {
  Hans: ['Hani'],
  Hant: ['Hani'],
  Jpan: ['Hani', 'Hira', 'Kana'],
  Kore: ['Hang'],
};
const PLACEHOLDER = /%\{\w+\}/g;
const MATH = /\\\(.*?\\\)/g;
// Names, symbols and key captions that any language may keep in Latin letters.
const INTERNATIONAL =
  /Gentle Slope|College Board|\b(Google|SAT|XP|DEG|RAD|ABC|Ans|Enter|Backspace|English|kB|MB|min|max)\b/g;
const SENTENCE_WORDS = 4;

const matchesOf = (text, pattern) => [...new Set(text.match(pattern))];
const without = (list, others) => list.filter((item) => !others.includes(item));
const wordingOf = (text) =>
  text.replace(PLACEHOLDER, ' ').replace(MATH, ' ').replace(INTERNATIONAL, ' ');

function letterOf(script) {
  const classes = (UNICODE_SCRIPTS[script] ?? [script]).map((name) => `\\p{scx=${name}}`);
  return new RegExp(`[${classes.join('')}]`, 'u');
}

function differences(pattern, text, english, optional = []) {
  const [found, wanted] = [matchesOf(text, pattern), matchesOf(english, pattern)];
  return [
    ...without(wanted, [...found, ...optional]).map((lost) => `has lost ${lost}`),
    ...without(found, wanted).map((extra) => `has ${extra}, which the English does not`),
  ];
}

function scriptFaults(text, english, { script, englishName }) {
  const ownLetter = letterOf(script);
  const letters = matchesOf(wordingOf(text), /\p{L}/gu);
  const shared = /[\p{sc=Latn}\p{sc=Grek}\p{sc=Common}]/u;
  const strays = letters.filter((letter) => !ownLetter.test(letter) && !shared.test(letter));
  if (strays.length > 0) return [`has letters that are not ${englishName}: ${strays.join(' ')}`];

  const englishWords = matchesOf(wordingOf(english), /[a-z]{3,}/gi).length;
  const isUntranslated =
    script === 'Latn'
      ? text === english && englishWords >= SENTENCE_WORDS
      : englishWords > 0 && letters.length > 3 && !letters.some((letter) => ownLetter.test(letter));
  return isUntranslated ? [`is not written in ${englishName}: “${text}”`] : [];
}

/** What is wrong with one translated string. `optional` placeholders may be left out. */
export function textFaults(text, english, language, optional) {
  if (typeof text !== 'string' || text.trim() === '') return [`is missing. English: “${english}”`];
  return [
    ...differences(PLACEHOLDER, text, english, optional),
    ...differences(MATH, text, english),
    ...scriptFaults(text, english, language),
  ];
}
