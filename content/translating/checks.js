import { englishFaults, scriptFaults } from './languageChecks.js';
import { numberFaults } from './numberChecks.js';
import { pasteFaults } from './pasteChecks.js';
import { missingFrom, placeholdersIn, withoutPlaceholders, wordsIn } from './words.js';

// Joiners and direction marks are spelling in several scripts, so they are not listed.
const MARKUP = /[\\{}<>*_`#[\]]|&\w+;|[\p{Cc}\u200b\u202a-\u202e\u2066-\u2069\ufffd]/u;
const MAX_WORDS_OF_A_SIGN = 2;

function placeholderFaults(english, translation) {
  const [wanted, found] = [english, translation].map(placeholdersIn);
  return [
    ...missingFrom(found, wanted).map((name) => `loses ${name}`),
    ...missingFrom(wanted, found).map((name) => `invents ${name}`),
  ];
}

function markupFaults(_english, translation) {
  const [markup] = withoutPlaceholders(translation).match(MARKUP) ?? [];
  return markup ? [`has markup or a hidden character: ${JSON.stringify(markup)}`] : [];
}

/** "3 of 5" may become "3/5", but a sentence cannot lose all of its words. */
function wordlessFaults(english, translation) {
  const isEmptied =
    wordsIn(translation).length === 0 && wordsIn(english).length > MAX_WORDS_OF_A_SIGN;
  return isEmptied ? ['has no words'] : [];
}

const CHECKS = [
  placeholderFaults,
  markupFaults,
  wordlessFaults,
  numberFaults,
  scriptFaults,
  englishFaults,
];

/** What is wrong with one translation. Each fault completes "The translation…". */
export const translationFaults = (english, translation, language) =>
  CHECKS.flatMap((check) => check(english, translation, language));

/** The messages that `translations` covers, each with its `translation`. */
export const translatedEntries = (messages, translations) =>
  messages
    .filter(({ key }) => translations.has(key))
    .map((message) => ({ ...message, translation: translations.get(message.key) }));

/** Every `{ entry, fault }` among a language's translated entries. */
export function languageFaults(entries, language) {
  const faultsOf = (entry) =>
    translationFaults(entry.english, entry.translation, language).map((fault) => ({
      entry,
      fault,
    }));
  return [...entries.flatMap(faultsOf), ...pasteFaults(entries)];
}
