import { mean, total } from './expression/realMath.js';
import { letter, node, number } from './expression/tree.js';
import { numberTex } from './numberText.js';
import { functionRow, valueOfRow } from './readRows.js';

const DIGITS = 6;
const NOISE = 1e-11;
const X = letter('x');

const dot = (a, b) => total(...a.map((value, index) => value * b[index]));

/**
 * Least squares by polynomials that are orthogonal over the data, which stays accurate when the x
 * values are years. Gives the coefficients of 1, x and x².
 */
function polynomialFit(xs, ys, degree) {
  const centre = mean(...xs);
  const us = xs.map((x) => x - centre);
  const squares = us.map((u) => u * u);
  const [skew, spread] = [dot(squares, us) / dot(us, us), mean(...squares)];
  const basis = [
    { at: xs.map(() => 1), terms: [1, 0, 0] },
    { at: us, terms: [-centre, 1, 0] },
    {
      at: us.map((u) => u * u - skew * u - spread),
      terms: [centre * (centre + skew) - spread, -2 * centre - skew, 1],
    },
  ].slice(0, degree + 1);

  const weights = basis.map(({ at }) => {
    const isNoise = Math.abs(dot(at, ys)) <= NOISE * Math.hypot(...at) * Math.hypot(...ys);
    return isNoise ? 0 : dot(at, ys) / dot(at, at);
  });
  return [0, 1, 2].map((power) => {
    const parts = basis.map(({ terms }, index) => terms[power] * weights[index]);
    const sum = total(...parts);
    return Math.abs(sum) <= NOISE * Math.hypot(...parts) ? 0 : sum;
  });
}

function polynomialTex([c, b, a]) {
  const term = (value, letters) => {
    const size = numberTex(Math.abs(value), DIGITS);
    return value ? `${value < 0 ? '-' : '+'}${size === '1' && letters ? '' : size}${letters}` : '';
  };
  return `${term(a, 'x^2')}${term(b, 'x')}${term(c, '')}`.replace(/^\+/, '') || '0';
}

const polynomial = (degree) => (xs, ys) => {
  const coefficients = polynomialFit(xs, ys, degree);
  const expression = coefficients
    .slice(0, degree + 1)
    .map(number)
    .reduceRight((higher, term) => node('add', node('multiply', higher, X), term));
  return { coefficients, expression, tex: polynomialTex(coefficients) };
};

/** A line through the logarithms, as school calculators fit it. */
function exponential(xs, ys) {
  const sign = Math.sign(ys[0]);
  if (!ys.every((y) => y * sign > 0)) return { error: { code: 'fitNeedsOneSign' } };
  const [start, rate] = polynomialFit(
    xs,
    ys.map((y) => Math.log(y * sign)),
    1,
  );
  const [a, b] = [sign * Math.exp(start), Math.exp(rate)];
  if (a === 0) return { error: { code: 'outOfRange' } };
  return {
    coefficients: [a, b],
    expression: node('multiply', number(a), node('pow', number(b), X)),
    tex: `${numberTex(a, DIGITS)}\\left(${numberTex(b, DIGITS)}\\right)^x`,
  };
}

const MODELS = {
  linear: { fewest: 2, solve: polynomial(1) },
  quadratic: { fewest: 3, solve: polynomial(2) },
  exponential: { fewest: 2, solve: exponential },
};

export const FIT_KINDS = Object.keys(MODELS);

/** The best curve of a kind through `[x, y]` points: `{ row, tex, rSquared }`, or `{ error }`. */
export function fitPoints(points, kind) {
  const { fewest, solve } = MODELS[kind];
  const [xs, ys] = [0, 1].map((axis) => points.map((point) => point[axis]));
  if (new Set(xs).size < fewest) return { error: { code: 'fitNeedsPoints', limit: fewest } };

  const { error, coefficients, expression, tex } = solve(xs, ys);
  if (error) return { error };
  if (!coefficients.every(Number.isFinite)) return { error: { code: 'outOfRange' } };

  const row = functionRow(expression);
  const misses = points.map(([x, y]) => y - valueOfRow(row, { values: { x } }));
  const offsets = ys.map((y) => total(y, -mean(...ys)));
  const variation = dot(offsets, offsets);
  return { row, tex: `y=${tex}`, rSquared: variation ? 1 - dot(misses, misses) / variation : 1 };
}
