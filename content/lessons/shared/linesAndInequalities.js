import {
  frac,
  gcd,
  holds,
  math,
  move,
  near,
  point,
  poly,
  range,
  row,
  solve,
  t,
  untrue,
} from '../../kit/index.js';

/** `Ax + By = C`, or the same with an inequality sign. */
export const standardForm = ([a, b, c], sign = '=') => math`${a}x + ${b}y ${sign} ${c}`;

export const yAlone = ([m, b], sign) => math`y ${sign} ${poly([m, b])}`;

/** Two different numbers with no common factor. */
export function coprimePair(draw, from, to) {
  const pair = draw.distinct(2, from, to);
  draw.require(gcd(...pair) === 1);
  return pair;
}

// For checks: these measure a line from its equation, in whatever form it is printed.
export const yAt = (equation, x, values) => solve(equation, { ...values, x })[0];
export const xAt = (equation, y, values) => solve(equation, { ...values, y })[0];
export const slopeOf = (equation, values) => yAt(equation, 1, values) - yAt(equation, 0, values);
export const fits = (statements, [x, y], values) => holds(statements, { ...values, x, y });

export const SIGNS = ['<', '>', '\\le', '\\ge'];
export const flipped = { '=': '=', '<': '>', '>': '<', '\\le': '\\ge', '\\ge': '\\le' };
export const otherEdge = { '<': '\\le', '>': '\\ge', '\\le': '<', '\\ge': '>' };
const typed = { '<': '<', '>': '>', '\\le': '<=', '\\ge': '>=' };

export const isStrict = (sign) => sign === '<' || sign === '>';
export const isGreater = (sign) => sign === '>' || sign === '\\ge';
export const signAfterDividing = (sign, divisor) => (divisor < 0 ? flipped[sign] : sign);

export function compares(left, sign, right) {
  if (near(left, right)) return !isStrict(sign);
  return isGreater(sign) ? left > right : left < right;
}

export const say = {
  getYAlone: t`Get \(y\) alone first.`,
  onXAxis: t`On the \(x\)-axis, \(y\) is 0.`,
  onYAxis: t`On the \(y\)-axis, \(x\) is 0.`,
  slopeIs: (slope) => t`The slope is \(${slope}\).`,
  negativeFlips: t`Dividing by a negative number flips the inequality sign.`,
  roundDown: (count) => t`The greatest integer that fits is \(${count}\).`,
  roundUp: (count) => t`The least integer that fits is \(${count}\).`,
};

export const mistake = {
  keepsDirection: t`That keeps the direction. ${say.negativeFlips}`,
  movesTermWithSign: t`That moves a term to the other side without changing its sign.`,
  roundsUp: t`That rounds up, which goes over the limit.`,
};

export const divideInequality = (divisor) =>
  divisor < 0 ? t`${move.divide(divisor)} ${say.negativeFlips}` : move.divide(divisor);

export const stepsToYAlone = ([a, b, c], sign = '=') => [
  [
    a < 0 ? move.add(math`${-a}x`) : move.subtract(math`${a}x`),
    math`${b}y ${sign} ${poly([-a, c])}`,
  ],
  [
    sign === '=' ? move.divide(b) : divideInequality(b),
    yAlone([frac(-a, b), frac(c, b)], signAfterDividing(sign, b)),
  ],
];

/** Solves an inequality whose sides are `ax + b` and `c`. */
export const stepsToSolve = ([a, b, c], sign, letter = 'x') => [
  [move.undoAdding(b), math`${a}${letter} ${sign} ${c - b}`],
  [divideInequality(a), math`${letter} ${signAfterDividing(sign, a)} ${frac(c - b, a)}`],
];

/** Ends a solution whose bound is a fraction, on the integer that `sign` allows. */
export function roundingStep(sign, bound) {
  const [below, above] = [Math.floor(bound), Math.ceil(bound)];
  const conclusion = isGreater(sign) ? say.roundUp(above) : say.roundDown(below);
  return t`${bound} is between \(${below}\) and \(${above}\). ${conclusion}`;
}

// A region is `{ line: [m, b], sign }`: the points whose y compares that way with mx + b.
export const regionFormula = ({ line, sign }) => yAlone(line, sign);

export const isInRegion = ([x, y], { line: [m, b], sign }) => compares(y, sign, m * x + b);

export function pointTest([x, y], region) {
  const [m, b] = region.line;
  const isTrue = isInRegion([x, y], region);
  const claim = isTrue ? math : untrue;
  const product = m === 1 ? x : math`${m}(${x})`;
  const filled = claim`${y} ${region.sign} ${product} + ${b}`;
  const result = claim`${y} ${region.sign} ${m * x + b}`;
  return isTrue
    ? t`${point(x, y)} gives ${filled}, or ${result}, which is true.`
    : t`${point(x, y)} gives ${filled}, or ${result}, which is false.`;
}

function describeRegion({ line: [m, b], sign }) {
  const run = Number(frac(m).d);
  const [first, second] = [point(0, b), point(run, frac(m).mul(run).add(b))];
  const edge = isStrict(sign)
    ? t`A dashed line passes through ${first} and ${second}.`
    : t`A solid line passes through ${first} and ${second}.`;
  return isGreater(sign)
    ? t`${edge} The shading is above it.`
    : t`${edge} The shading is under it.`;
}

export const regionGraph = (regions, parts) => ({
  kind: 'graph',
  description: regions.map(describeRegion).reduce((first, next) => t`${first} ${next}`),
  x: { range: [-6, 6], step: 1 },
  y: { range: [-6, 6], step: 1 },
  curves: regions.map(({ line: [m, b], sign }) => row`y ${typed[sign]} ${m}x + ${b}`),
  ...parts,
});

/** For checks: the inequalities that a graph shades, as the evaluator reads them. */
export const shadedBy = (figure) =>
  figure.curves.map((curve) => curve.replace('<=', '\\le').replace('>=', '\\ge'));

export const gridPoints = (reach) =>
  range(-reach, reach).flatMap((x) => range(-reach, reach).map((y) => [x, y]));
