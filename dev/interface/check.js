// npm run interface:check -- [TAG…]: checks interface translations against the English.
import { ENGLISH, LANGUAGES, languageOf } from '../../src/i18n/languages.js';
import { localeFaults, pluralFormsOf } from './localeFaults.js';
import { readLocale } from './readLocale.js';

const FAULTS_SHOWN = 80;
const ALL_TAGS = LANGUAGES.map(({ tag }) => tag).filter((tag) => tag !== ENGLISH);

function faultsOf(tag) {
  try {
    return localeFaults(tag, readLocale(tag), readLocale(ENGLISH));
  } catch (error) {
    return [`${tag}.json can’t be read: ${error.message}`];
  }
}

function describeForms(tag) {
  const describe = ([form, counts]) => `${form} (${counts.slice(0, 4).join(', ')})`;
  return Object.entries(pluralFormsOf(tag)).map(describe).join(', ');
}

function check(tag) {
  if (!languageOf(tag)) {
    console.log(`There is no language “${tag}”. Use one of: ${ALL_TAGS.join(' ')}`);
    return false;
  }
  const faults = faultsOf(tag);
  if (faults.length === 0) {
    console.log(`${tag}: complete`);
    return true;
  }
  console.log(`${tag}: ${faults.length} to fix. Plural forms: ${describeForms(tag)}`);
  for (const fault of faults.slice(0, FAULTS_SHOWN)) console.log(`  ${fault}`);
  if (faults.length > FAULTS_SHOWN) console.log(`  …and ${faults.length - FAULTS_SHOWN} more`);
  return false;
}

const asked = process.argv.slice(2);
const results = (asked.length > 0 ? asked : ALL_TAGS).map(check);
process.exitCode = results.every(Boolean) ? 0 : 1;
