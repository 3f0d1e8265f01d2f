import { courseMessages } from '../builder/build.js';
import { mergePoFiles, startedLanguages } from '../translating/poFiles.js';
import { languageArguments } from './languageArguments.js';

const languages = languageArguments(startedLanguages());
const messages = await courseMessages();

for (const language of languages) {
  mergePoFiles(language, messages);
  console.log(`Wrote ${messages.length} entries to content/translations/${language}.`);
}
if (languages.length === 0) console.log('Name a language to start: npm run course:extract es');
