import { LANGUAGES } from './languages.js';

// Spaces, punctuation, invisible marks, Latin accents, and Arabic vowel signs and stretching.
const IGNORED = /[\s\p{P}\p{Cf}\u02bb\u02bc\u0300-\u036f\u0640\u064b-\u065f]/gu;
// Letters that look alike, of which a keyboard may have only one.
const TWINS = { ı: 'i', ł: 'l', đ: 'd', ي: 'ی', ى: 'ی', ك: 'ک', ہ: 'ه' };

/** Text as loosely as people type it: two forms of one word fold to the same string. */
export function folded(text) {
  const bare = text.normalize('NFKD').toLowerCase().replace(IGNORED, '');
  return Array.from(bare, (letter) => TWINS[letter] ?? letter).join('');
}

export function searchLanguages(query) {
  return LANGUAGES.filter(({ ownName, englishName }) =>
    [ownName, englishName].some((name) => folded(name).includes(folded(query))),
  );
}
