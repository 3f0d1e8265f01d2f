import { MATH_MARKS, isStatement } from './bind.js';
import { plainValue, valueOf } from './index.js';

const NUMBER_IN_WORDS = /−?\$?(?:\d+(?:,\d{3})*(?:\.\d+)?|(?<!\w)\.\d+)/g;
const ONLY_A_NAME =
  /^(\\(triangle|angle) ?)?([a-zA-Z]|xy|[A-Z]+|\\(ell|theta)|\\overline\{[A-Z]+\})$/;

/** Formulas with letters, and notation such as `AB \parallel CD`, have no value. */
function constantIn(tex) {
  try {
    return [valueOf(tex.replace(/\\%$/, ''))];
  } catch {
    return [];
  }
}

/**
 * What a student can read in English prose, each kind in the order printed:
 * - `formulas`: all TeX, except bare names such as x, xy and ABC
 * - `equations`: the formulas that are equations or inequalities
 * - `numbers`: those among the words, and formulas that are a number. 15% is 15
 * - `points`: formulas such as (2, -3), as `[x, y]`
 */
export function read(text) {
  const pieces = text.split(MATH_MARKS);
  const formulas = pieces.filter((tex, index) => index % 2 === 1 && !ONLY_A_NAME.test(tex));
  const constants = pieces.flatMap((piece, index) =>
    index % 2 === 1 ? constantIn(piece) : (piece.match(NUMBER_IN_WORDS) ?? []).map(plainValue),
  );
  return {
    text,
    formulas,
    equations: formulas.filter(isStatement),
    numbers: constants.filter((value) => !Array.isArray(value)),
    points: constants.filter(Array.isArray),
  };
}
