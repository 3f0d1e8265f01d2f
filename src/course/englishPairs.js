/** `[translation, English]` for each string that differs between two copies of course data. */
export function englishPairs(translated, english) {
  if (translated === english || !translated || !english) return [];
  if (typeof translated === 'string') {
    return wordsOf(translated) === wordsOf(english) ? [] : [[translated, english]];
  }
  return Object.entries(translated).flatMap(([key, part]) =>
    englishPairs(part, counterpartOf(part, key, english)),
  );
}

// A mistake comes back with its options in a new order, so they are paired by id.
const counterpartOf = (part, key, english) =>
  Array.isArray(english) && part?.id ? english.find(({ id }) => id === part.id) : english[key];

// Letters only, since the grouping of thousands differs even where nothing was translated.
const wordsOf = (text) => text.replace(/\P{L}/gu, '');
