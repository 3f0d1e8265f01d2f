import { courseMessages } from '../builder/build.js';
import { translatedEntries } from '../translating/checks.js';
import { TARGET_LANGUAGES, readTranslations } from '../translating/poFiles.js';
import { wordsIn } from '../translating/words.js';
import { languageArguments } from './languageArguments.js';

const languages = languageArguments(TARGET_LANGUAGES);
const messages = await courseMessages();
const words = messages.flatMap(({ english }) => wordsIn(english));

console.log(`The course has ${messages.length} entries and ${words.length} words.`);
for (const language of languages) {
  const done = translatedEntries(messages, readTranslations(language)).length;
  // Rounded down, so that 100% means every entry.
  const percent = (Math.floor((1000 * done) / messages.length) / 10).toFixed(1);
  console.log(`${language.padEnd(8)}${percent.padStart(6)}%  ${messages.length - done} left`);
}
