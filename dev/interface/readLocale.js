import { readFileSync } from 'node:fs';

/** One language's interface strings, for tools and tests that run from the project's root. */
export const readLocale = (tag) => JSON.parse(readFileSync(`src/i18n/locales/${tag}.json`));
