// The tools of a lesson file. docs/lessons.md explains them.
export { countSolutions, equivalent, holds, solve, valueOf } from '../evaluator/index.js';
export { solveSystem } from '../evaluator/lines.js';
export { read } from '../evaluator/read.js';
export { near } from '../evaluator/relations.js';
export { range } from './draw.js';
export { asWritten, definition, math, row, untrue } from './formula.js';
export { ascending, frac, gcd, isIncreasing, lcm, mean, median, round, sum } from './numbers.js';
export { ask, move, slip, state } from './phrasebook.js';
export {
  fixed,
  list,
  money,
  paren,
  percent,
  point,
  poly,
  signed,
  sqrt,
  term,
  terms,
  timesPi,
  verbatim,
} from './print.js';
export { t } from './prose.js';
export { gridIn, matchPairs, mcq, multiSelect, numericChoice, orderSteps } from './templates.js';
