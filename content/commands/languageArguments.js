import { TARGET_LANGUAGES } from '../translating/poFiles.js';

/** The language tags on the command line or, with none, `otherwise`. */
export function languageArguments(otherwise) {
  const tags = process.argv.slice(2);
  const unknown = tags.find((tag) => !TARGET_LANGUAGES.includes(tag));
  if (unknown) {
    console.error(`"${unknown}" is not one of ${TARGET_LANGUAGES.join(', ')}`);
    process.exit(1);
  }
  return tags.length > 0 ? tags : otherwise;
}
