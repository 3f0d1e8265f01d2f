export const PLACEHOLDER = /\{\w+\}/g;

export const placeholdersIn = (text) => text.match(PLACEHOLDER) ?? [];
export const withoutPlaceholders = (text) => text.replace(PLACEHOLDER, ' ');
export const wordsIn = (text) => withoutPlaceholders(text).match(/\p{L}[\p{L}\p{M}’]*/gu) ?? [];
export const lowerCaseWordsIn = (text) => wordsIn(text.toLowerCase());

/** The distinct `items` that `others` lacks. */
export const missingFrom = (others, items) =>
  [...new Set(items)].filter((item) => !others.includes(item));
