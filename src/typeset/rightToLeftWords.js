import { LEFT_TO_RIGHT_RUN, RIGHT_TO_LEFT_MARK, directionOfText } from '../i18n/bidi.js';
import { splitWords } from './splitProse.js';

// Punctuation in a box of its own has no letter to take its direction from.
const marked = (text) =>
  text.trim() && directionOfText(text) === 'ltr' ? RIGHT_TO_LEFT_MARK + text : text;

/**
 * `splitWords` for a right-to-left paragraph. Latin words, numbers and formulas that stand together
 * become one word, whose `run` lists them in their own left-to-right order.
 */
export function splitRightToLeftWords(paragraph) {
  const runs = [];
  // Each run stands in as a formula, so that punctuation clings to it in the same way.
  const outline = paragraph.replace(LEFT_TO_RIGHT_RUN, (run) => `\\(${runs.push(run) - 1}\\)`);

  return splitWords(outline).map(({ before, tex: runIndex, after }) => {
    const word = { before: marked(before), tex: '', after: marked(after) };
    if (!runIndex) return word;
    const run = splitWords(runs[runIndex]);
    const isOneFormula = runs[runIndex] === `\\(${run[0].tex}\\)`;
    return isOneFormula ? { ...word, tex: run[0].tex } : { ...word, run };
  });
}
