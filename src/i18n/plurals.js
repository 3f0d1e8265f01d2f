import * as cardinals from 'make-plural/cardinals';

// Haitian Creole has no rule in the Unicode data: its nouns keep one form after any number.
const RULES = { ...cardinals, ht: () => 'other' };

/** A function from a count to its plural form in a language: 'one', 'few', 'other' and so on. */
export const pluralRuleOf = (tag) => RULES[tag.split('-')[0]];
