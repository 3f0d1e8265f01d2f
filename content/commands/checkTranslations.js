import { courseMessages } from '../builder/build.js';
import { languageFaults, translatedEntries } from '../translating/checks.js';
import { readTranslations, startedLanguages } from '../translating/poFiles.js';
import { languageArguments } from './languageArguments.js';

const languages = languageArguments(startedLanguages());
const messages = await courseMessages();

for (const language of languages) {
  const entries = translatedEntries(messages, readTranslations(language));
  const faults = languageFaults(entries, language);
  for (const { entry, fault } of faults) {
    const heading = `${language}/${entry.file}.po: the translation ${fault}`;
    console.log([heading, entry.english, entry.translation].join('\n  '));
  }
  console.log(`${language}: checked ${entries.length} translations. Faults: ${faults.length}`);
  if (faults.length > 0) process.exitCode = 1;
}
