import { lowerCaseWordsIn } from './words.js';

const MIN_SENTENCE_WORDS = 4;
const MIN_SHARED_WORDS = 0.3;
const MAX_WORDINGS = 8;
const STEM_LENGTH = 4;

const FILLERS = 'a an the is are of to in it that this so and for what which'.split(' ');
const OPPOSITES = `add subtract, adds subtracts, multiply divide, multiplies divides, left right,
  positive negative, greater less, more less, greatest least, most least, up down, above below,
  increases decreases, increasing decreasing, maximum minimum, true false, must could, mean median,
  sine cosine, radius diameter, parallel perpendicular, area perimeter, horizontal vertical`
  .split(',')
  .map((pair) => pair.trim().split(' '));

function areOpposites(first, second) {
  const onlyIn = (words, others, word) => words.includes(word) && !others.includes(word);
  const differBy = (a, b) => onlyIn(first, second, a) && onlyIn(second, first, b);
  return OPPOSITES.some(([a, b]) => differBy(a, b) || differBy(b, a));
}

const stemsOf = (words) =>
  new Set(
    words.filter((word) => !FILLERS.includes(word)).map((word) => word.slice(0, STEM_LENGTH)),
  );

/** Two wordings of one thought, such as "Find x" and "What is x?", may share a translation. */
function differInMeaning(...sentences) {
  const words = sentences.map(lowerCaseWordsIn);
  if (areOpposites(...words)) return true;
  const [fewer, more] = words.map(stemsOf).sort((a, b) => a.size - b.size);
  const shared = [...fewer].filter((stem) => more.has(stem)).length;
  return more.size >= MIN_SENTENCE_WORDS && shared / more.size < MIN_SHARED_WORDS;
}

/** `{ entry, fault }` for each entry that repeats the translation of an earlier, different sentence. */
export function pasteFaults(entries) {
  const sourcesByTranslation = new Map();

  return entries.flatMap((entry) => {
    const { english, translation } = entry;
    const earlier = sourcesByTranslation.get(translation) ?? [];
    if (earlier.includes(english)) return [];
    sourcesByTranslation.set(translation, [...earlier, english]);

    const isOverused = earlier.length >= MAX_WORDINGS;
    const other = earlier.find((sentence) => isOverused || differInMeaning(sentence, english));
    return other ? [{ entry, fault: `is also the translation of "${other}"` }] : [];
  });
}
