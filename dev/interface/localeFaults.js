import { languageOf } from '../../src/i18n/languages.js';
import { pluralRuleOf } from '../../src/i18n/plurals.js';
import { textFaults } from './textFaults.js';

const COUNT = '%{count}';
const COUNTS = Array.from({ length: 1001 }, (_, count) => count);

const isGroup = (node) => typeof node === 'object' && node !== null;
const isPlural = (node) => isGroup(node) && 'one' in node && 'other' in node;

/** The plural forms that a language's strings need, each with the counts that take it. */
export function pluralFormsOf(tag) {
  const forms = {};
  for (const count of COUNTS) (forms[pluralRuleOf(tag)(count)] ??= []).push(count);
  return { ...forms, other: forms.other ?? [0.5, 1.5] };
}

/** Everything wrong with a language's interface strings, as sentences that start with the key. */
export function localeFaults(tag, strings, englishStrings) {
  const language = languageOf(tag);
  const forms = pluralFormsOf(tag);
  const at = (keys, faults) => faults.map((fault) => `${keys.join('.')} ${fault}`);

  function pluralFaults(node, english, keys) {
    if (!isGroup(node)) {
      const names = Object.keys(forms).join(', ');
      return at(keys, [`needs the plural forms { ${names} }. English: “${english}”`]);
    }
    return Object.entries(forms).flatMap(([form, counts]) => {
      // A form for a single count may say it in words, as Arabic's dual does.
      const optional = counts.length === 1 ? [COUNT] : [];
      return at([...keys, form], textFaults(node[form], english, language, optional));
    });
  }

  function faultsIn(node, english, keys) {
    if (isPlural(english)) return pluralFaults(node, english.other, keys);
    if (!isGroup(english)) {
      if (isGroup(node) && english.includes(COUNT)) return pluralFaults(node, english, keys);
      return at(keys, textFaults(node, english, language));
    }
    const group = isGroup(node) ? node : {};
    const extras = Object.keys(group).filter((key) => !(key in english));
    return [
      ...Object.keys(english).flatMap((key) => faultsIn(group[key], english[key], [...keys, key])),
      ...extras.flatMap((key) => at([...keys, key], ['is not in the English'])),
    ];
  }

  return faultsIn(strings, englishStrings, []);
}
