import { compile, contains, lettersIn } from './compile.js';

const POSITIVE_SAMPLES = [1.37, 0.61, 2.23, 3.71, 0.83, 1.93, 5.39, 12.7, 41.3, 233.9];
const WIDE_SAMPLES = [...POSITIVE_SAMPLES, 1e6 + 0.3].flatMap((value) => [value, -value * 1.1]);
const ROUGHLY = 0.02;
const TRUNCATION = 0.005;

/** Equal but for floating-point error. Points are compared coordinate by coordinate. */
export function near(a, b) {
  if (Array.isArray(a) || Array.isArray(b)) {
    return a?.length === b?.length && a.every((value, index) => near(value, b[index]));
  }
  const size = a * b === 0 ? 1 : Math.max(Math.abs(a), Math.abs(b));
  return Number.isFinite(a - b) && Math.abs(a - b) <= 1e-10 * size;
}

/** Settings of the letters with no special relation between them. */
export function samplesFor(letters, { wide = false } = {}) {
  if (letters.length === 0) return [{}];
  const pool = wide ? WIDE_SAMPLES : POSITIVE_SAMPLES;
  const valueAt = (round, index) => pool[(round + 3 * index) % pool.length] * (1 + index / 71);
  return pool.map((_, round) =>
    Object.fromEntries(letters.map((letter, index) => [letter, valueAt(round, index)])),
  );
}

/** The place that a printed number was rounded to: 0.01 for 7.07, and 100 for 4,900. */
function lastPlace(tree) {
  if (tree.op === '\\%') return lastPlace(tree.args[0]) / 100;
  if (tree.op === 'negate' || tree.op === '°') return lastPlace(tree.args[0]);
  if (!tree.digits) return NaN;
  const decimals = /\.(\d+)/.exec(tree.digits)?.[1];
  return decimals ? 10 ** -decimals.length : 10 ** /(?<=\d)0*$/.exec(tree.digits)[0].length;
}

function isRoundingOf(exact, rounded, place) {
  const error = Math.abs(exact - rounded);
  const isCutShort = Math.abs(rounded) < Math.abs(exact) && error < TRUNCATION * Math.abs(exact);
  return error <= place * (isCutShort ? 1 : 0.5 + 1e-9);
}

function isRoughly(a, b, { left, right }) {
  if (lastPlace(right)) return isRoundingOf(a, b, lastPlace(right));
  const others = [b].flat();
  const isClose = (value, index) => Math.abs(value - others[index]) <= ROUGHLY * Math.abs(value);
  return lastPlace(left) ? isRoundingOf(b, a, lastPlace(left)) : [a].flat().every(isClose);
}

const trailsOff = (tree) => tree.digits?.endsWith('dots') || tree.args.some(trailsOff);

function isEqual(a, b, { left, right }) {
  const unfinished = [right, left].find(trailsOff);
  return unfinished ? Math.abs(a - b) < lastPlace(unfinished) : near(a, b);
}

const TESTS = {
  '=': isEqual,
  '\\approx': isRoughly,
  '\\ne': (a, b) => !near(a, b),
  '<': (a, b) => a < b && !near(a, b),
  '>': (a, b) => a > b && !near(a, b),
  '\\le': (a, b) => a < b || near(a, b),
  '\\ge': (a, b) => a > b || near(a, b),
};

const isDefined = (value) => [value].flat().every(Number.isFinite);

/** A link as a function of its letters' values: true, false, or undefined where a side is. */
export function compileLink(link, inRadians) {
  const sides = [link.left, link.right].map((side) => compile(side, inRadians));
  return (values) => {
    const [a, b] = sides.map((side) => side(values));
    return isDefined(a) && isDefined(b) ? TESTS[link.relation](a, b, link) : undefined;
  };
}

/**
 * Whether a link is true whatever its remaining letters are. As on the test, an equation's letters
 * are taken to be positive, unless it has absolute values.
 */
export function isAlwaysTrue(link) {
  const { left, relation, right } = link;
  const has = (op) => contains(left, op) || contains(right, op);
  const samples = samplesFor(lettersIn(left, right), { wide: relation !== '=' || has('abs') });
  const convertsAngles = relation === '=' && has('°') && has('\\pi');

  return (convertsAngles ? [false, true] : [false]).some((inRadians) => {
    const results = samples.map(compileLink(link, inRadians));
    return results.includes(true) && !results.includes(false);
  });
}
